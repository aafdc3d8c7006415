import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

const clockTime = (at: Date): string =>
  at.toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' }).toLowerCase().replace(/\s/, '\u00A0');

/** "4:10 pm", "4:10 pm yesterday" or "Jan 6, 4:10 pm", in the device's zone. What is still to come also says "today" or its weekday. */
export function momentText(iso: string, now: number): string {
  const at = new Date(iso);
  const time = clockTime(at);
  const days = differenceInCalendarDays(at, now);
  // `now` moves a minute at a time, so what has only just happened can lie a little ahead of it.
  if (days === 0) return at.getTime() - now > 2 * 60_000 ? t('moment.today', { time, ns: 'inbox' }) : time;
  if (Math.abs(days) === 1) return t(days > 0 ? 'moment.tomorrow' : 'moment.yesterday', { time, ns: 'inbox' });
  const year = at.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  const date = at.toLocaleDateString('en-US', { weekday: days > 0 ? 'short' : undefined, month: 'short', day: 'numeric', year });
  return t('moment.dated', { ns: 'inbox', time, date: date.replace(/ (?=\d)/, '\u00A0') });
}

/** "23h 59m left", and seconds too in the last hour. Rounded down, so that it never promises more time than there is. */
export function timeLeftText(milliseconds: number): string {
  if (milliseconds < 1000) return t('timeLeft.none', { ns: 'offers' });
  const total = Math.floor(milliseconds / 1000);
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  return t(hours > 0 ? 'timeLeft.hours' : 'timeLeft.minutes', { ns: 'offers', hours, minutes, seconds });
}
