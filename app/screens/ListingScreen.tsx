import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useLayout } from '../contexts/layout';
import { useBrowseWith } from '../hooks/useChoices';
import { useListing, useSeenCard } from '../hooks/useListing';
import { useMyId } from '../hooks/useSession';
import type { StackProps } from '../navigation/routes';
import { ApiError } from '../utils/ApiError';
import { BuyBar } from './listing/BuyBar';
import { OwnerBar } from './listing/OwnerBar';
import { PairActions } from './listing/PairActions';
import { PairDetail, WIDEST } from './listing/PairDetail';
import { PairFacts } from './listing/PairFacts';
import { MoreInSize } from './pairs/MoreInSize';

export function ListingScreen({ route, navigation }: StackProps<'Listing'>): ReactElement {
  const { t } = useTranslation(['pair', 'common']);
  const { wide } = useLayout();
  const browseWith = useBrowseWith();
  const query = useListing(route.params.id);
  const status = query.error instanceof ApiError ? query.error.status : null;
  // The cache may still hold a pair that has since been removed.
  const gone = status === 404 || status === 410;
  const listing = gone ? undefined : query.data;
  const card = useSeenCard(route.params.id);
  const pair = gone ? undefined : (listing ?? card);
  const own = useMyId() === pair?.seller_id;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: pair?.title ?? t('common:screens.Listing'),
      headerRight: () => listing && <PairActions listing={listing} own={own} />,
    });
  }, [navigation, listing, pair?.title, own, t]);

  if (!pair) {
    const hint = status === 410 ? t('detail.goneHint') : t('detail.missingHint');
    const action = { label: t('detail.browse'), onPress: () => browseWith() };
    return (
      <Screen>
        {gone ? <EmptyState icon="search-off" title={t('status.removed')} hint={hint} action={action} /> : <NotLoaded query={query} />}
      </Screen>
    );
  }

  return (
    <Screen
      onRefresh={query.refetch}
      footer={listing && (own ? <OwnerBar listing={listing} /> : <BuyBar listing={listing} />)}
      contentStyle={wide ? styles.widePage : styles.narrowPage}
    >
      <PairDetail pair={pair} photoIds={listing?.photo_ids ?? (pair.cover_id ? [pair.cover_id] : [])} own={own}>
        {listing ? <PairFacts listing={listing} /> : <NotLoaded query={query} />}
      </PairDetail>
      {listing && <MoreInSize pair={listing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ narrowPage: { maxWidth: '100%', paddingTop: 0 }, widePage: { maxWidth: WIDEST } });
