import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { TabProps } from '../navigation/routes';

export function SellScreen(_props: TabProps<'Sell'>): ReactElement {
  return <Screen />;
}
