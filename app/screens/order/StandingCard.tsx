import type { Order } from '@outgrown/rules/api/orders';
import type { Side } from '@outgrown/rules/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { OrderPill } from '../../components/OrderPill';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { orderFacts, orderNumber } from '../../utils/orderWords';

/** For this long, the order also serves as Checkout's thank-you page. */
const JUST_PAID_MS = 5 * 60_000;

/** Where an order stands for this side, and what happens next. */
export function StandingCard({ order, side, now }: { order: Order; side: Side; now: number }): ReactElement {
  const { t } = useTranslation('orders');
  const { status } = order;
  const facts = orderFacts(order, now);
  const justPaid = side === 'buyer' && status === 'paid' && now - Date.parse(order.created_at) < JUST_PAID_MS;
  const number = (
    <Text variant="small" color="quiet" selectable>
      {orderNumber(order)}
    </Text>
  );

  return (
    <>
      {justPaid && <Banner tone="success" title={t('justPaid.title')} message={t('justPaid.message')} />}
      <Card>
        <SplitRow end={number}>
          <OrderPill status={status} />
        </SplitRow>
        <Text variant="title" role="heading" aria-level={2}>
          {t(`standing.${side}.${status}.title`, facts)}
        </Text>
        <Text color="quiet" aria-live="polite">
          {t(`standing.${side}.${status}.body`, facts)}
        </Text>
      </Card>
    </>
  );
}
