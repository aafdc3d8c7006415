import type { PairCard } from '@outgrown/rules/api/listings';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { TILE_PHOTO_RATIO } from '../../components/PairTile';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';
import type { Paged } from '../../utils/loadable';
import { usePairTile, type TileEvents } from './usePairTile';

const SKELETON_ROWS = 3;

interface PairGridProps extends TileEvents {
  query: Paged<PairCard>;
  empty: ReactElement;
  /** Scrolls away with the grid. */
  header?: ReactElement;
  ref?: Ref<FlashListRef<PairCard>>;
}

export function PairGrid({ query, empty, header, ref, ...events }: PairGridProps): ReactElement {
  const styles = useStyles();
  const { columns } = useLayout();
  const tile = usePairTile(events);
  const cell = useCallback((pair: PairCard) => <View style={styles.cell}>{tile(pair)}</View>, [styles, tile]);
  const firstLoad = !query.data && query.isFetching;

  return (
    <PagedList
      query={query}
      renderItem={cell}
      empty={empty}
      ListHeaderComponent={header}
      grid={{
        ref,
        numColumns: columns,
        // On the web any scroll counts as a drag, even the jump to the top for new results while someone types.
        keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
        onEndReachedThreshold: 2,
        contentContainerStyle: styles.grid,
        ...(firstLoad && { ListEmptyComponent: <Skeletons columns={columns} /> }),
      }}
    />
  );
}

function Skeletons({ columns }: { columns: number }): ReactElement {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  return (
    <View role="progressbar" accessible aria-label={t('loading')} style={styles.skeletons}>
      {Array.from({ length: columns * SKELETON_ROWS }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <View style={styles.skeleton}>
            <View style={styles.photo} />
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grid: { paddingTop: space.xs, paddingHorizontal: space.sm },
  cell: { flexGrow: 1, padding: space.xs },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  skeleton: {
    gap: space.sm + space.xs,
    paddingBottom: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  photo: { aspectRatio: TILE_PHOTO_RATIO, backgroundColor: colors.well },
  line: { height: 14, marginHorizontal: space.sm + 2, borderRadius: radius.sm, backgroundColor: colors.well },
  short: { width: '45%' },
}));
