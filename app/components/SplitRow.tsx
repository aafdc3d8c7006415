import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';

/** Words that take the room, and something short at the row's end. */
export function SplitRow({ end, children }: PropsWithChildren<{ end: ReactNode }>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>{children}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  end: { maxWidth: '60%' },
});
