import { useLiveEvents } from '../../hooks/useLiveEvents';

/** Mounted once, inside the signed-in navigator. */
export function LiveUpdates(): null {
  useLiveEvents();
  return null;
}
