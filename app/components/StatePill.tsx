import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/theme';
import { radius, space, type Tone } from '../utils/theme';
import { Text } from './Text';

export function StatePill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { ink, wash } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: wash }]}>
      <View style={[styles.dot, { backgroundColor: ink }]} />
      <Text variant="caption" bold style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs + 2,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
