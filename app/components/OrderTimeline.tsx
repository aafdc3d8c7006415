import type { Order } from '@outgrown/rules/api/orders';
import type { OrderStatus } from '@outgrown/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { momentText } from '../utils/moments';
import { Icon } from './Icon';
import { Text } from './Text';

const USUAL_WAY: OrderStatus[] = ['paid', 'shipped', 'delivered', 'completed'];

/** What has happened and, while the order is on its usual way, what is still to come. */
export function OrderTimeline({ order, now }: { order: Pick<Order, 'status' | 'timeline'>; now: number }): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const ahead = USUAL_WAY.includes(order.status) ? USUAL_WAY.slice(USUAL_WAY.indexOf(order.status) + 1) : [];
  const steps = [...order.timeline, ...ahead.map(status => ({ status, at: null }))];

  return (
    <View role="list" aria-label={t('timeline')}>
      {steps.map(({ status, at }, index) => (
        <View key={status} role="listitem" style={styles.step}>
          <View style={styles.rail}>
            <Icon name={at ? 'check-circle' : 'radio-button-unchecked'} size={22} color={at ? 'primary' : 'fieldBorder'} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.words}>
            <Text bold={!!at} color={at ? 'text' : 'quiet'}>
              {t(`step.${status}`)}
            </Text>
            <Text variant="small" color="quiet">
              {at ? momentText(at, now) : t('step.ahead')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  step: { flexDirection: 'row', gap: space.sm + space.xs },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, minHeight: space.sm + space.xs, backgroundColor: colors.line },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: space.sm },
}));
