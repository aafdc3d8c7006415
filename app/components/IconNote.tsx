import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A quiet aside. */
export function IconNote({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} />
      <Text variant="small" color="quiet" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.sm }, words: { flex: 1 } });
