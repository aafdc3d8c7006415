import { useClockStore } from '../stores/clockStore';

/** A Date header is cut to whole seconds and takes a while to arrive, so a smaller difference says nothing. */
const NOISE_MS = 3000;

/** The time by the server's clock, which decides every deadline. */
export const serverNow = (): number => Date.now() + useClockStore.getState().aheadMs;

/** Takes the Date header of a reply that has just arrived. */
export function noteServerTime(date: unknown): void {
  const time = Date.parse(String(date));
  if (Math.abs(time - serverNow()) > NOISE_MS) useClockStore.setState({ aheadMs: time - Date.now() });
}
