import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../contexts/layout';
import { space } from '../utils/theme';

/** Words that take the room, and something short at the row's end, which drops below them when large text leaves no room. */
export function SplitRow({ end, children }: PropsWithChildren<{ end: ReactNode }>): ReactElement {
  const { largeText } = useLayout();
  return (
    <View style={[styles.row, largeText && styles.wrapping]}>
      <View style={largeText ? styles.largeWords : styles.words}>{children}</View>
      <View style={largeText ? styles.largeEnd : styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  end: { maxWidth: '60%' },
  wrapping: { flexWrap: 'wrap' },
  largeWords: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  largeEnd: { maxWidth: '100%' },
});
