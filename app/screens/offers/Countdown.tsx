import { OFFER_HOURS, REMINDER_HOURS } from '@outgrown/rules/offers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { timeLeftText } from '../../utils/moments';
import { space } from '../../utils/theme';

const HOUR = 3_600_000;

/** Only informs: the server's clock decides, so no button waits on this one. */
export function Countdown({ until }: { until: string }): ReactElement {
  // The clock here can trail the server's by a few seconds, and a new offer must not show more time than it ever has.
  const left = Math.min(Date.parse(until) - useNow(1000), OFFER_HOURS * HOUR - 1);
  const urgent = left < REMINDER_HOURS * HOUR;
  const color = urgent ? 'error' : 'quiet';
  return (
    <View role="timer" style={styles.row}>
      <Icon name="schedule" size={16} color={color} />
      <Text variant="small" color={color} bold={urgent} style={styles.digits}>
        {timeLeftText(left)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  digits: { fontVariant: ['tabular-nums'] },
});
