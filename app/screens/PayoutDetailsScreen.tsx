import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function PayoutDetailsScreen(_props: StackProps<'PayoutDetails'>): ReactElement {
  return <Screen />;
}
