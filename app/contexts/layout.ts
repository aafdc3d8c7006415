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
  /** Columns in a grid of pairs. */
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
  return { width, height, wide: passed > 0, columns: 2 + passed, textScale, largeText: textScale > 1.4 };
}

export const AboveTabBar = createContext(false);

/** The room to leave for the home bar, which the tab bar already leaves where there is one. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(AboveTabBar) ? 0 : bottom;
}
