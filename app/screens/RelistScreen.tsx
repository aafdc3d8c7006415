import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function RelistScreen(_props: StackProps<'Relist'>): ReactElement {
  return <Screen />;
}
