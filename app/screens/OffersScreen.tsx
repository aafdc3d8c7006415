import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { TabProps } from '../navigation/routes';

export function OffersScreen(_props: TabProps<'Offers'>): ReactElement {
  return <Screen />;
}
