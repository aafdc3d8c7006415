import type { PairCard } from '@outgrown/rules/api/listings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { useMyListings } from '../hooks/useMyListings';
import type { StackProps } from '../navigation/routes';
import { MyPairCard } from './sell/MyPairCard';
import { RemoveListingSheet } from './sell/RemoveListingSheet';

export function MyListingsScreen({ navigation }: StackProps<'MyListings'>): ReactElement {
  const { t } = useTranslation('sell');
  const listings = useMyListings();
  const [removing, setRemoving] = useState<PairCard>();
  const sell = { label: t('mine.sell'), onPress: () => navigation.popTo('Tabs', { screen: 'Sell' }) };

  return (
    <Screen scroll={false}>
      <PagedList
        query={listings}
        renderItem={pair => <MyPairCard pair={pair} onRemove={() => setRemoving(pair)} />}
        empty={<EmptyState icon="storefront" title={t('mine.emptyTitle')} hint={t('mine.emptyHint')} action={sell} />}
      />
      {removing && <RemoveListingSheet listing={removing} onClose={() => setRemoving(undefined)} />}
    </Screen>
  );
}
