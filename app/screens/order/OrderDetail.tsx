import type { Order } from '@outgrown/rules/api/orders';
import { canTake, isFinal } from '@outgrown/rules/orders';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardActions } from '../../components/CardActions';
import { ClaimCard } from '../../components/ClaimCard';
import { ListingAsBought } from '../../components/ListingAsBought';
import { OrderedPair } from '../../components/OrderedPair';
import { OrderPill } from '../../components/OrderPill';
import { OrderTimeline } from '../../components/OrderTimeline';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useMyId } from '../../hooks/useSession';
import { orderFacts, otherParty, sideIn } from '../../utils/orderWords';
import { ConfirmStep } from './ConfirmStep';
import { DeliveryCard } from './DeliveryCard';
import { MoneyCard } from './MoneyCard';
import { RatingCard } from './RatingCard';
import { TrackingSheet } from './TrackingSheet';

type Opened = 'tracking' | 'listing' | 'cancel' | 'receive' | 'complete';

export function OrderDetail({ order, onRefresh }: { order: Order; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const now = useNow(60_000);
  const side = sideIn(order, useMyId());
  const [opened, setOpened] = useState<Opened>();
  const close = (): void => setOpened(undefined);
  const { status } = order;
  const facts = orderFacts(order, now);

  const choices: (ButtonProps | false)[] = [
    canTake('ship', status, side) && { label: t('actions.ship'), icon: 'local-shipping', onPress: () => setOpened('tracking') },
    canTake('cancel', status, side) && { label: t('actions.cancel'), variant: 'dangerText', onPress: () => setOpened('cancel') },
    canTake('receive', status, side) && { label: t('actions.receive'), onPress: () => setOpened('receive') },
    canTake('complete', status, side) && { label: t('actions.complete'), variant: 'pay', onPress: () => setOpened('complete') },
    canTake('claim', status, side) && {
      label: t('actions.claim'),
      variant: 'text',
      onPress: () => navigation.navigate('Claim', { orderId: order.id }),
    },
    status === 'completed' &&
      order.needs_payout_account && { label: t('actions.addPayout'), onPress: () => navigation.navigate('PayoutDetails') },
    // After a refund for a pair that was sent, the seller no longer has it.
    side === 'seller' &&
      isFinal(status) &&
      !order.carrier && { label: t('actions.relist'), onPress: () => navigation.navigate('Relist', { id: order.listing_id }) },
  ];
  const buttons = choices.flatMap(choice => (choice ? [<Button key={choice.label} {...choice} />] : []));

  return (
    <Screen onRefresh={onRefresh} footer={buttons.length > 0 && buttons}>
      {side === 'seller' && order.test_payment && status === 'paid' && (
        <Banner tone="warning" title={t('testMoney.title')} message={t('testMoney.order')} />
      )}
      <Card>
        <OrderPill status={status} />
        <Text variant="title" role="heading" aria-level={2}>
          {t(`standing.${side}.${status}.title`, facts)}
        </Text>
        <Text color="quiet">{t(`standing.${side}.${status}.body`, facts)}</Text>
      </Card>
      {order.claim && <ClaimCard claim={order.claim} />}
      {status === 'completed' && <RatingCard order={order} side={side} />}
      <Card>
        <SplitRow
          end={
            <Text variant="small" color="quiet" selectable>
              {t('number', { number: order.id.slice(0, 8) })}
            </Text>
          }
        >
          <Text variant="small" bold>
            {otherParty(order, side)}
          </Text>
        </SplitRow>
        <OrderedPair order={order} />
        <CardActions>
          <Button variant="text" compact label={t('listing.open')} onPress={() => setOpened('listing')} />
        </CardActions>
      </Card>
      <DeliveryCard order={order} onCorrect={canTake('correct_tracking', status, side) ? () => setOpened('tracking') : undefined} />
      <Card title={t('timeline')}>
        <OrderTimeline order={order} now={now} />
      </Card>
      <MoneyCard order={order} side={side} />

      <Sheet visible={opened === 'listing'} title={t('listing.title')} onClose={close}>
        <ListingAsBought listing={order.listing} />
      </Sheet>
      {opened === 'tracking' && <TrackingSheet order={order} onClose={close} />}
      {(opened === 'cancel' || opened === 'receive' || opened === 'complete') && (
        <ConfirmStep orderId={order.id} step={opened} facts={facts} onClose={close} />
      )}
    </Screen>
  );
}
