import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BREAKPOINTS = [768, 1024, 1440] as const;

export interface Layout {
  width: number;
  height: number;
  /** A tablet or a desktop window. */
  wide: boolean;
  /** Columns in a grid of pairs. */
  columns: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const passed = BREAKPOINTS.filter(breakpoint => width >= breakpoint).length;
  return { width, height, wide: passed > 0, columns: 2 + passed };
}

export const AboveTabBar = createContext(false);

/** The room to leave for the home bar, which the tab bar already leaves where there is one. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(AboveTabBar) ? 0 : bottom;
}
