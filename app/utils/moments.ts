import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

const clockTime = (at: Date): string =>
  at.toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' }).toLowerCase().replace(/\s/, '\u00A0');

/** "4:10 pm", "4:10 pm tomorrow", "4:10 pm yesterday" or "Jan 6, 4:10 pm", by the device's own clock and zone. */
export function momentText(iso: string, now: number): string {
  const at = new Date(iso);
  const time = clockTime(at);
  const days = differenceInCalendarDays(at, now);
  if (days === 0) return time;
  if (Math.abs(days) === 1) return t(days > 0 ? 'moment.tomorrow' : 'moment.yesterday', { time, ns: 'inbox' });
  const year = at.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return t('moment.dated', { ns: 'inbox', time, date: at.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year }) });
}

/** "23h 59m left", and seconds too in the last hour. Rounded down, so that it never promises more time than there is. */
export function timeLeftText(milliseconds: number): string {
  if (milliseconds < 1000) return t('timeLeft.none', { ns: 'offers' });
  const total = Math.floor(milliseconds / 1000);
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  return t(hours > 0 ? 'timeLeft.hours' : 'timeLeft.minutes', { ns: 'offers', hours, minutes, seconds });
}
