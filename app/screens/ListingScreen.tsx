import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function ListingScreen(_props: StackProps<'Listing'>): ReactElement {
  return <Screen />;
}
