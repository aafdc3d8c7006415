import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function NegotiationScreen(_props: StackProps<'Negotiation'>): ReactElement {
  return <Screen />;
}
