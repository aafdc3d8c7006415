import { Platform } from 'react-native';
import { type } from './theme';

/** The layouts hold up to this, which is also the most that Android offers. */
export const LARGEST_TEXT = 2;

/** A phone enlarges text by itself. react-native-web writes pixels, which ignore the size chosen in the browser's settings. */
export const browserTextScale = Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** A variant's size in this browser, enlarged `most` times at most. */
export function textSize(variant: keyof typeof type, most = LARGEST_TEXT): { fontSize: number; lineHeight: number } {
  const scale = Math.max(1, Math.min(browserTextScale, most));
  return { fontSize: type[variant].fontSize * scale, lineHeight: type[variant].lineHeight * scale };
}
