import type { Listing } from '@outgrown/rules/api/listings';
import { LISTING_STATUSES } from '@outgrown/rules/states';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../components/Chip';
import { ChipStrip } from '../components/ChipStrip';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { makeStyles } from '../contexts/theme';
import { useMyListings } from '../hooks/useMyListings';
import { useOpenTab } from '../hooks/useOpenTab';
import { MyPairCard } from './sell/MyPairCard';
import { RemoveListingSheet } from './sell/RemoveListingSheet';

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const [status, setStatus] = useState<Listing['status']>();
  const listings = useMyListings(status);
  const [removing, setRemoving] = useState<Listing>();
  const openTab = useOpenTab();
  const sell = { label: t('mine.sell'), onPress: () => openTab({ screen: 'Sell' }) };
  const empty = status ? (
    <EmptyState icon="storefront" title={t(`mine.noneTitle.${status}`)} action={sell} />
  ) : (
    <EmptyState icon="storefront" title={t('mine.emptyTitle')} hint={t('mine.emptyHint')} action={sell} />
  );

  return (
    <Screen scroll={false}>
      {(status || listings.data?.length !== 0) && (
        <View style={styles.bar}>
          <ChipStrip role="radiogroup" aria-label={t('mine.show')} style={styles.chips}>
            {[undefined, ...LISTING_STATUSES].map(option => (
              <Chip
                key={option ?? 'all'}
                role="radio"
                label={option ? t(`mine.status.${option}`) : t('mine.all')}
                selected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      <PagedList
        key={status}
        query={listings}
        renderItem={pair => <MyPairCard pair={pair} onRemove={() => setRemoving(pair)} />}
        empty={empty}
      />
      {removing && <RemoveListingSheet listing={removing} onClose={() => setRemoving(undefined)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  chips: { alignSelf: 'center', width: '100%', maxWidth: size.readable },
}));
