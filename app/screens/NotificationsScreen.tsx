import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function NotificationsScreen(_props: StackProps<'Notifications'>): ReactElement {
  return <Screen />;
}
