import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function SavedPairsScreen(_props: StackProps<'SavedPairs'>): ReactElement {
  return <Screen />;
}
