import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../contexts/announcement';
import { space } from '../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" id={id} style={styles.row}>
      <Icon name="error-outline" size={18} color="error" />
      <Text variant="small" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.xs }, message: { flex: 1 } });
