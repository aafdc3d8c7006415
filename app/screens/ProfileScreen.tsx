import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { TabProps } from '../navigation/routes';

export function ProfileScreen(_props: TabProps<'Profile'>): ReactElement {
  return <Screen />;
}
