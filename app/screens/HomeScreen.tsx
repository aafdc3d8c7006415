import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { TabProps } from '../navigation/routes';

export function HomeScreen(_props: TabProps<'Home'>): ReactElement {
  return <Screen />;
}
