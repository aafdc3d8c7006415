import type { SupportClaim } from '@outgrown/rules/api/claims';
import { totalOf } from '@outgrown/rules/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ClaimCard } from '../../components/ClaimCard';
import { Header } from '../../components/Header';
import { ListingAsBought } from '../../components/ListingAsBought';
import { OrderTimeline } from '../../components/OrderTimeline';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TrackingLine } from '../../components/TrackingLine';
import { useNow } from '../../hooks/useNow';
import { useSupportClaim } from '../../hooks/useSupportClaims';
import { orderNumber } from '../../utils/orderWords';
import { DecisionCard } from './DecisionCard';

function OrderFacts({ claim: { order, destination } }: { claim: SupportClaim }): ReactElement {
  const { t } = useTranslation(['support', 'orders']);
  const now = useNow(60_000);
  return (
    <Card title={orderNumber(order)}>
      <View>
        <Text>{t('review.buyer', { name: order.buyer.display_name })}</Text>
        <Text>{t('review.seller', { name: order.seller.display_name })}</Text>
        {!!destination && <Text>{t('review.destination', { place: destination })}</Text>}
      </View>
      <OrderTimeline order={order} now={now} />
      {!order.delivered_at && <Banner tone="warning" message={t('review.neverDelivered')} />}
      <TrackingLine carrier={order.carrier} tracking={order.tracking} />
      <AmountRow label={t('orders:money.card')} cents={order.charged_cents} />
      <AmountRow label={t('orders:money.credit')} cents={order.credit_used_cents} />
      <AmountRow total label={t('orders:money.total')} cents={totalOf(order)} />
    </Card>
  );
}

export function ClaimReviewScreen({ id, onBack }: { id: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation(['support', 'orders']);
  const query = useSupportClaim(id);
  return (
    <Screen header={<Header title={t('review.title')} onBack={onBack} />}>
      <QueryView query={query}>
        {claim => (
          <>
            <ClaimCard claim={claim} />
            <Card title={t('orders:listing.title')}>
              <ListingAsBought listing={claim.order.listing} />
            </Card>
            <OrderFacts claim={claim} />
            {claim.status !== 'open' ? (
              <Banner message={t('review.decided', { outcome: t(`orders:claim.status.${claim.status}`) })} />
            ) : claim.own_order ? (
              <Banner tone="warning" message={t('review.ownOrder')} />
            ) : (
              <DecisionCard claim={claim} onDecided={onBack} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
