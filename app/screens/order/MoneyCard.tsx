import type { Order } from '@outgrown/rules/api/orders';
import { isFinal, settlementOf, totalOf } from '@outgrown/rules/orders';
import type { Side } from '@outgrown/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function MoneyCard({ order, side }: { order: Order; side: Side }): ReactElement {
  const { t } = useTranslation('orders');
  const settled = isFinal(order.status) ? settlementOf(order, order.status) : undefined;
  const transfer = order.transfer_status ?? 'owed';
  const earning = side === 'seller' && order.status !== 'claimed' && settled?.to_seller_cents !== 0;
  const parts: [label: string, cents: number | undefined][] =
    side === 'seller'
      ? [[t(`money.payout.${transfer}`), settled?.to_seller_cents]]
      : [
          [t('money.credit'), order.credit_used_cents],
          [t('money.card'), order.charged_cents],
          [t(`money.toCard.${transfer}`), settled?.to_card_cents],
          [t('money.toCredit'), settled?.to_credit_cents],
        ];

  return (
    <Card title={t('money.title')}>
      <AmountRow label={t('money.item')} cents={order.item_cents} />
      <AmountRow label={t('money.shipping')} cents={order.shipping_cents} />
      {earning && <AmountRow label={t('money.fee')} cents={0} />}
      <AmountRow total label={t(earning ? 'money.youGet' : 'money.total')} cents={totalOf(order)} />
      {parts.map(([label, cents]) => !!cents && <AmountRow key={label} label={label} cents={cents} />)}
      {earning && order.needs_payout_account && (
        <Text variant="small" color="quiet">
          {t('money.needsAccount')}
        </Text>
      )}
    </Card>
  );
}
