import type { Order } from '@outgrown/rules/api/orders';
import { canTake, isFinal } from '@outgrown/rules/orders';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ClaimCard } from '../../components/ClaimCard';
import { OrderTimeline } from '../../components/OrderTimeline';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useMyId } from '../../hooks/useSession';
import { orderFacts, sideIn } from '../../utils/orderWords';
import { LookElsewhere } from '../offers/LookElsewhere';
import { ConfirmStep } from './ConfirmStep';
import { DeliveryCard } from './DeliveryCard';
import { MoneyCard } from './MoneyCard';
import { PairBought } from './PairBought';
import { RatingCard } from './RatingCard';
import { StandingCard } from './StandingCard';
import { TrackingSheet } from './TrackingSheet';

type Opened = 'tracking' | 'cancel' | 'receive' | 'complete';

export function OrderDetail({ order, onRefresh }: { order: Order; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const now = useNow(60_000);
  const side = sideIn(order, useMyId());
  const [opened, setOpened] = useState<Opened>();
  const close = (): void => setOpened(undefined);
  const { status } = order;
  const fellThrough = isFinal(status) && status !== 'completed';

  // What a step leads to, such as the rating, is told at the top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [status]);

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
      fellThrough &&
      !order.carrier && { label: t('actions.relist'), onPress: () => navigation.navigate('Relist', { id: order.listing_id }) },
  ];
  const buttons = choices.flatMap(choice => (choice ? [<Button key={choice.label} {...choice} />] : []));
  const footer = side === 'buyer' && fellThrough ? <LookElsewhere size={order.listing} /> : buttons.length > 0 && buttons;

  return (
    <Screen scrollRef={scroll} onRefresh={onRefresh} footer={footer}>
      {side === 'seller' && order.test_payment && status === 'paid' && (
        <Banner tone="warning" title={t('testMoney.title')} message={t('testMoney.order')} />
      )}
      <StandingCard order={order} side={side} now={now} />
      {order.claim && <ClaimCard claim={order.claim} />}
      {status === 'completed' && <RatingCard order={order} side={side} />}
      <PairBought order={order} side={side} />
      <DeliveryCard order={order} side={side} onCorrect={() => setOpened('tracking')} />
      <Card title={t('timeline')}>
        <OrderTimeline order={order} now={now} />
      </Card>
      <MoneyCard order={order} side={side} />

      {opened === 'tracking' && <TrackingSheet order={order} onClose={close} />}
      {opened && opened !== 'tracking' && <ConfirmStep orderId={order.id} step={opened} facts={orderFacts(order, now)} onClose={close} />}
    </Screen>
  );
}
