import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { TabProps } from '../navigation/routes';

export function SearchScreen(_props: TabProps<'Search'>): ReactElement {
  return <Screen />;
}
