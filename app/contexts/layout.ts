import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { browserTextScale, LARGEST_TEXT } from '../utils/textSize';

const BREAKPOINTS = [768, 1024, 1440] as const;

export interface Layout {
  width: number;
  height: number;
  /** A tablet or a desktop window. */
  wide: boolean;
  /** Columns in a grid of pairs. Large text halves them, so that a card has room for a whole word. */
  columns: number;
  /** How many times its usual size text is drawn. */
  textScale: number;
  /** Text is so large that what usually sits side by side on a phone should stack. */
  largeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const passed = BREAKPOINTS.filter(breakpoint => width >= breakpoint).length;
  const textScale = Math.min(fontScale * browserTextScale, LARGEST_TEXT);
  const largeText = textScale > 1.4;
  return { width, height, wide: passed > 0, columns: Math.ceil((2 + passed) / (largeText ? 2 : 1)), textScale, largeText };
}

export const AboveTabBar = createContext(false);

/** The room to leave for the home bar, which the tab bar already leaves where there is one. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(AboveTabBar) ? 0 : bottom;
}
