import type { Listing } from '@outgrown/rules/api/listings';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../components/EmptyState';
import { NotLoaded } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useLayout } from '../contexts/layout';
import { makeStyles } from '../contexts/theme';
import { useBrowseWith } from '../hooks/useChoices';
import { useListing } from '../hooks/useListing';
import { useMyId } from '../hooks/useSession';
import { useSizeAlerts } from '../hooks/useSizeAlerts';
import type { StackProps } from '../navigation/routes';
import { ApiError } from '../utils/ApiError';
import { space } from '../utils/theme';
import { BuyBar } from './listing/BuyBar';
import { OwnerBar } from './listing/OwnerBar';
import { PairActions } from './listing/PairActions';
import { PairFacts } from './listing/PairFacts';
import { PairHeadline } from './listing/PairHeadline';
import { PairPhotos } from './listing/PairPhotos';
import { MoreInSize } from './pairs/MoreInSize';

const WIDEST = 1080;

export function ListingScreen({ route, navigation }: StackProps<'Listing'>): ReactElement {
  const { t } = useTranslation(['pair', 'common']);
  const styles = useStyles();
  const { wide } = useLayout();
  const browseWith = useBrowseWith();
  const query = useListing(route.params.id);
  const status = query.error instanceof ApiError ? query.error.status : null;
  // The cache may still hold a pair that has since been removed.
  const gone = status === 404 || status === 410;
  const listing = gone ? undefined : query.data;
  const own = useMyId() === listing?.seller_id;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: listing?.title ?? t('common:screens.Listing'),
      headerRight: () => listing && <PairActions listing={listing} own={own} />,
    });
  }, [navigation, listing, own, t]);

  if (!listing) {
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
      footer={own ? <OwnerBar listing={listing} /> : <BuyBar listing={listing} />}
      contentStyle={wide ? styles.widePage : styles.narrowPage}
    >
      <PairDetail listing={listing} own={own} />
      <MoreInSize pair={listing} />
    </Screen>
  );
}

/** The photos lie above the words on a phone, and beside them on a wide screen. */
function PairDetail({ listing, own }: { listing: Listing; own: boolean }): ReactElement {
  const styles = useStyles();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const savedSizes = useSizeAlerts().data;
  const room = layout.width - insets.left - insets.right;
  const width = layout.wide ? Math.round((Math.min(room, WIDEST) - 3 * space.md) / 2) : room;
  const height = layout.wide ? width : Math.round(Math.min(width * 0.9, layout.height * 0.45));

  return (
    <View style={[styles.stack, layout.wide && styles.beside]}>
      <View style={layout.wide ? styles.framed : styles.edgeToEdge}>
        <PairPhotos key={listing.photo_ids.join()} listing={listing} width={width} height={height} />
      </View>
      <View style={[styles.stack, layout.wide && styles.fill]}>
        <PairHeadline listing={listing} savedSizes={own ? [] : (savedSizes ?? [])} />
        <PairFacts listing={listing} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  narrowPage: { maxWidth: '100%', paddingTop: 0 },
  widePage: { maxWidth: WIDEST },
  stack: { gap: space.sm + space.xs },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  edgeToEdge: { marginHorizontal: -space.md },
  framed: { borderRadius: radius.lg, overflow: 'hidden' },
  fill: { flex: 1 },
}));
