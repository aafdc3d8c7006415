import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function CheckoutScreen(_props: StackProps<'Checkout'>): ReactElement {
  return <Screen />;
}
