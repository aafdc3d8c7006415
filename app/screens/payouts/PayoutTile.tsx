import type { Payout } from '@outgrown/rules/api/orders';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SplitRow } from '../../components/SplitRow';
import { StatePill } from '../../components/StatePill';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { momentText } from '../../utils/moments';

export function PayoutTile({ payout, onPress }: { payout: Payout; onPress: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  const now = useNow(60_000);
  return (
    <Card onPress={onPress}>
      <SplitRow end={<StatePill label={t(`payouts.status.${payout.status}`)} tone={payout.status === 'sent' ? 'success' : 'warning'} />}>
        <Text color="primary" bold>
          {dollars(payout.amount_cents, true)}
        </Text>
        <Text numberOfLines={2}>{payout.title}</Text>
        <Text variant="caption" color="quiet">
          {momentText(payout.created_at, now)}
        </Text>
      </SplitRow>
    </Card>
  );
}
