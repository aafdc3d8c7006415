import type { ReactElement } from 'react';
import type { StackProps } from '../navigation/routes';
import { GuardedListingForm } from './sell/GuardedListingForm';
import { OwnListing } from './sell/OwnListing';

export function EditListingScreen({ route, navigation }: StackProps<'EditListing'>): ReactElement {
  return (
    <OwnListing id={route.params.id} status="active">
      {listing => <GuardedListingForm source={listing} inPlace onSaved={() => navigation.goBack()} />}
    </OwnListing>
  );
}
