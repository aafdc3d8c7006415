import { canTake, ORDER_DAYS } from '@outgrown/rules/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useOrder } from '../hooks/useOrder';
import { useMyId } from '../hooks/useSession';
import type { StackProps } from '../navigation/routes';
import { sideIn } from '../utils/orderWords';
import { ClaimForm } from './claim/ClaimForm';

export function ClaimScreen({ navigation, route }: StackProps<'Claim'>): ReactElement {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.orderId);
  const order = query.data;
  const myId = useMyId();
  const toOrder = (): void => navigation.popTo('Order', { id: route.params.orderId });

  // Once the form is up it stays, so that an order that moves on meanwhile takes no typed words with it.
  const [started, setStarted] = useState(false);
  if (!started && order && canTake('claim', order.status, sideIn(order, myId))) setStarted(true);
  if (started && order) return <ClaimForm order={order} onSent={toOrder} />;

  return (
    <Screen>
      {order ? (
        <EmptyState
          icon="verified-user"
          title={t('form.closed.title')}
          hint={t('form.closed.hint', { days: ORDER_DAYS.toClaim })}
          action={{ label: t('form.closed.action'), onPress: toOrder }}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
