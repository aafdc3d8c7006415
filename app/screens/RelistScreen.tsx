import type { ReactElement } from 'react';
import type { StackProps } from '../navigation/routes';
import { GuardedListingForm } from './sell/GuardedListingForm';
import { OwnListing } from './sell/OwnListing';

export function RelistScreen({ route, navigation }: StackProps<'Relist'>): ReactElement {
  return (
    <OwnListing id={route.params.id} status="removed">
      {listing => <GuardedListingForm source={listing} onSaved={({ id }) => navigation.replace('Listing', { id })} />}
    </OwnListing>
  );
}
