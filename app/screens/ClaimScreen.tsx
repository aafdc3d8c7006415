import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function ClaimScreen(_props: StackProps<'Claim'>): ReactElement {
  return <Screen />;
}
