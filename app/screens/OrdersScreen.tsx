import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function OrdersScreen(_props: StackProps<'Orders'>): ReactElement {
  return <Screen />;
}
