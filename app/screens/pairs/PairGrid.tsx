import type { PairCard } from '@outgrown/rules/api/listings';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type Ref, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { TILE_PHOTO_RATIO } from '../../components/PairTile';
import { PlainView } from '../../components/Plain';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';
import type { Paged } from '../../utils/loadable';
import { gridParts } from './gridParts';
import { usePairTile, type TileEvents } from './usePairTile';

const SKELETON_ROWS = 3;

type PairRow = PairCard[];
type GridHandle = Pick<FlashListRef<PairRow>, 'scrollToOffset' | 'scrollToTop'>;

/** FlashList is given whole rows. With `numColumns` it levels each new row by drawing and measuring it a second time. */
const inRows = (pairs: PairCard[], columns: number): PairRow[] =>
  Array.from({ length: Math.ceil(pairs.length / columns) }, (_, row) => pairs.slice(row * columns, (row + 1) * columns));

interface PairGridProps extends TileEvents {
  query: Paged<PairCard>;
  empty: ReactElement;
  /** Scrolls away with the grid. */
  header?: ReactElement;
  ref?: RefObject<GridHandle | null>;
}

export function PairGrid({ query, empty, header, ref, ...events }: PairGridProps): ReactElement {
  const styles = useStyles();
  const { columns } = useLayout();
  const tile = usePairTile(events);
  const rows = useMemo(() => query.data && inRows(query.data, columns), [query.data, columns]);
  const width = useMemo(() => ({ width: `${100 / columns}%` as const }), [columns]);
  const row = useCallback(
    (pairs: PairRow) => (
      <PlainView style={styles.row}>
        {pairs.map((pair, column) => (
          <PlainView key={column} style={[styles.cell, width]}>
            {tile(pair)}
          </PlainView>
        ))}
      </PlainView>
    ),
    [styles, width, tile]
  );
  const firstLoad = !query.data && query.isFetching;

  return (
    <PagedList
      query={{ ...query, data: rows }}
      renderItem={row}
      empty={empty}
      ListHeaderComponent={header}
      grid={{
        ref: ref as Ref<FlashListRef<PairRow>>,
        ...gridParts,
        // In screens. The short first page waits for a scroll, and later ones ask early enough for a fast one.
        onEndReachedThreshold: Math.min((rows?.length ?? 0) / 8, 5),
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
  row: { flexDirection: 'row' },
  cell: { padding: space.xs },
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
