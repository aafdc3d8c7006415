import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function MyListingsScreen(_props: StackProps<'MyListings'>): ReactElement {
  return <Screen />;
}
