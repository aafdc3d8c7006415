import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function OrderScreen(_props: StackProps<'Order'>): ReactElement {
  return <Screen />;
}
