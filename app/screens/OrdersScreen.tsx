import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SegmentedTabs } from '../components/SegmentedTabs';
import { useOrderList, useSalesToShip } from '../hooks/useOrderList';
import { useOpenTab } from '../hooks/useOpenTab';
import type { StackProps } from '../navigation/routes';
import { OrderTile } from './orders/OrderTile';

const ROLES = ['buying', 'selling'] as const;

export function OrdersScreen({ navigation, route }: StackProps<'Orders'>): ReactElement {
  const { t } = useTranslation('orders');
  const orders = { buying: useOrderList('buying'), selling: useOrderList('selling') };
  const onlySells = orders.buying.data?.length === 0 && !!orders.selling.data?.length;
  const role = ROLES.find(chosen => chosen === route.params?.role) ?? (onlySells ? 'selling' : 'buying');
  const selling = role === 'selling';
  const openTab = useOpenTab();
  const toShip = useSalesToShip();
  const start = { label: t(`empty.${role}.action`), onPress: () => openTab({ screen: selling ? 'Sell' : 'Home' }) };

  return (
    <Screen scroll={false}>
      <SegmentedTabs
        options={ROLES.map(value => ({ value, label: t(`tabs.${value}`), count: value === 'selling' ? toShip : 0 }))}
        value={role}
        onChange={value => navigation.setParams({ role: value })}
      />
      <PagedList
        key={role}
        query={orders[role]}
        empty={<EmptyState icon="receipt-long" title={t(`empty.${role}.title`)} hint={t(`empty.${role}.hint`)} action={start} />}
        renderItem={order => (
          <OrderTile order={order} side={selling ? 'seller' : 'buyer'} onPress={() => navigation.navigate('Order', { id: order.id })} />
        )}
      />
    </Screen>
  );
}
