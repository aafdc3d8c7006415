import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function AddressesScreen(_props: StackProps<'Addresses'>): ReactElement {
  return <Screen />;
}
