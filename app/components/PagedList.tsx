import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useBottomInset, useLayout } from '../contexts/layout';
import { usePullToRefresh } from '../contexts/pullToRefresh';
import type { Paged } from '../utils/loadable';
import { size, space } from '../utils/theme';
import { Banner } from './Banner';
import { Loading } from './Loading';
import { NotLoaded } from './QueryView';

interface PagedListProps<Item> {
  query: Paged<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  keyExtractor?: (item: Item, index: number) => string;
  ListHeaderComponent?: ReactElement | null;
  /** Rows run edge to edge, with no gaps. */
  bare?: boolean;
  /** Makes it a grid: edge to edge, with recycled cells that space themselves. */
  grid?: Partial<FlashListProps<Item>> & { ref?: Ref<FlashListRef<Item>> };
}

const Gap = (): ReactElement => <View style={styles.gap} />;
const idOf = (item: object, index: number): string => String('id' in item ? item.id : index);
// Left on, FlashList scrolls to keep the old first row in place, which hides what has just arrived.
const NEWEST_IN_VIEW = { disabled: true };

/** A list with its loading, error and empty states, pull to refresh, and more pages as the end comes near. */
export function PagedList<Item extends object>({ query, renderItem, empty, bare, grid, ...list }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { width } = useLayout();
  const paddingBottom = useBottomInset() + space.md;
  const pull = usePullToRefresh(query.refetch);
  const renderRow = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);
  const readable = { paddingTop: space.md, paddingHorizontal: space.md + Math.max(0, (width - size.readable) / 2) };

  const retryMore = [{ label: t('retry'), onPress: query.loadMore }];
  const failure = query.moreFailed ? (
    <Banner tone="error" message={t('errors.moreFailed')} actions={retryMore} style={styles.more} />
  ) : null;

  const paged = {
    data: query.data,
    renderItem: renderRow,
    keyExtractor: idOf,
    ListEmptyComponent: query.data ? empty : <NotLoaded query={query} />,
    ListFooterComponent: query.loadingMore ? <Loading /> : failure,
    onEndReached: query.loadMore,
    onEndReachedThreshold: 1,
    ...pull,
    keyboardShouldPersistTaps: 'handled' as const,
    // A browser would take any scroll for a drag, even the one back to the top as a search is typed.
    keyboardDismissMode: Platform.OS === 'web' ? undefined : ('on-drag' as const),
    ...list,
  };

  // Rows arrive live at the top. Recycled cells would leave them out of order for the keyboard and screen readers.
  if (!grid)
    return (
      <FlatList {...paged} ItemSeparatorComponent={bare ? undefined : Gap} contentContainerStyle={[{ paddingBottom }, !bare && readable]} />
    );
  const padding = StyleSheet.flatten([{ paddingBottom }, grid.contentContainerStyle]);
  return <FlashList {...paged} maintainVisibleContentPosition={NEWEST_IN_VIEW} {...grid} contentContainerStyle={padding} />;
}

const styles = StyleSheet.create({ gap: { height: space.sm + space.xs }, more: { marginTop: space.md } });
