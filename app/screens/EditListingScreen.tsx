import type { ReactElement } from 'react';
import type { StackProps } from '../navigation/routes';
import { GuardedListingForm } from './sell/GuardedListingForm';
import { OwnListing } from './sell/OwnListing';

export function EditListingScreen({ route, navigation }: StackProps<'EditListing'>): ReactElement {
  // After a reload only the tabs lie underneath, and they would not show that anything was saved.
  const leave = (): void =>
    navigation.getState().routes.at(-2)?.name === 'Tabs' ? navigation.replace('Listing', route.params) : navigation.goBack();

  return (
    <OwnListing id={route.params.id} status="active">
      {listing => <GuardedListingForm source={listing} inPlace onSaved={leave} />}
    </OwnListing>
  );
}
