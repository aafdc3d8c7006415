import type { ReactElement } from 'react';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useInSight } from '../hooks/useInSight';
import { useOrder } from '../hooks/useOrder';
import type { StackProps } from '../navigation/routes';
import { OrderDetail } from './order/OrderDetail';

export function OrderScreen({ route }: StackProps<'Order'>): ReactElement {
  const order = useOrder(route.params.id);
  useInSight([route.params.id]);
  if (order.data) return <OrderDetail key={order.data.id} order={order.data} onRefresh={order.refetch} />;
  return (
    <Screen>
      <NotLoaded query={order} />
    </Screen>
  );
}
