import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function SizeAlertsScreen(_props: StackProps<'SizeAlerts'>): ReactElement {
  return <Screen />;
}
