import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { StackProps } from '../navigation/routes';

export function EditListingScreen(_props: StackProps<'EditListing'>): ReactElement {
  return <Screen />;
}
