import type { Listing } from '@outgrown/rules/api/listings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFreshListing } from '../../hooks/useMyListings';

interface OwnListingProps {
  id: string;
  status: 'active' | 'removed';
  children: (listing: Listing) => ReactElement;
}

/** Draws `children` once it is known that this user's pair is in `status`. */
export function OwnListing({ id, status, children }: OwnListingProps): ReactElement {
  const { t } = useTranslation(['sell', 'common']);
  const navigation = useNavigation();
  const query = useFreshListing(id);
  const listing = query.data;
  if (listing?.status === status) return children(listing);

  const action = { label: t('common:screens.MyListings'), onPress: () => navigation.navigate('MyListings') };
  return (
    <Screen>
      {listing ? (
        <EmptyState icon="lock-outline" title={t(`locked.${status}.title`)} hint={t(`locked.${status}.hint`)} action={action} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
