import type { OrderSummary } from '@outgrown/rules/api/orders';
import { canTake, isFinal } from '@outgrown/rules/orders';
import type { Side } from '@outgrown/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OrderedPair } from '../../components/OrderedPair';
import { OrderPill } from '../../components/OrderPill';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { momentText } from '../../utils/moments';
import { orderFacts, otherParty } from '../../utils/orderWords';

const OWED_STEPS = ['ship', 'receive', 'complete'] as const;

export function OrderTile({ order, side, onPress }: { order: OrderSummary; side: Side; onPress: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  const now = useNow(60_000);
  const yourMove = OWED_STEPS.some(step => canTake(step, order.status, side));
  return (
    <Card onPress={onPress}>
      <SplitRow end={<OrderPill status={order.status} />}>
        <Text variant="small" bold numberOfLines={1}>
          {otherParty(order, side)}
        </Text>
        <Text variant="caption" color="quiet">
          {momentText(order.created_at, now)}
        </Text>
      </SplitRow>
      <OrderedPair order={order} />
      {!isFinal(order.status) && (
        <SplitRow end={<Icon name="chevron-right" size={20} />}>
          <Text variant="small" color={yourMove ? 'primary' : 'quiet'} bold={yourMove}>
            {t(`next.${side}.${order.status}`, orderFacts(order, now))}
          </Text>
        </SplitRow>
      )}
    </Card>
  );
}
