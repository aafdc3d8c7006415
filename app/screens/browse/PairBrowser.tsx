import type { PairCard } from '@outgrown/rules/api/listings';
import type { SizeSystem } from '@outgrown/rules/sizes';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';
import type { FilterName } from '../../utils/choices';
import { PairGrid } from '../pairs/PairGrid';
import type { Browsing } from './useBrowsing';
import { ChosenChips } from './ChosenChips';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { NoMatch } from './NoMatch';
import { ResultsLine } from './ResultsLine';
import { SizeOptions } from './SizeOptions';

type OpenLadder = (group?: SizeSystem) => void;

interface PairBrowserProps {
  browsing: Browsing;
  header: (openLadder: OpenLadder) => ReactNode;
  /** Above the results, scrolling with them. */
  lead: (openLadder: OpenLadder) => ReactNode;
  onOpened?: () => void;
}

/** The filters and the grid, under a screen's own header. */
export function PairBrowser({ browsing, header, lead, onOpened }: PairBrowserProps): ReactElement {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const { wide } = useLayout();
  const [sheet, setSheet] = useState<{ filter: FilterName; group?: SizeSystem }>();
  const openLadder: OpenLadder = group => setSheet({ filter: 'size', group });
  const grid = useRef<FlashListRef<PairCard>>(null);
  const { results } = browsing;

  useScrollToTop(grid);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [results.request]);

  return (
    <Screen header={header(openLadder)} scroll={false} contentStyle={styles.panes}>
      {wide && (
        <ScrollView role="region" aria-label={t('sizes')} keyboardShouldPersistTaps="handled" style={styles.ladder}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.ladderTitle}>
            {t('shopBySize')}
          </Text>
          <SizeOptions {...browsing} />
        </ScrollView>
      )}
      <View style={styles.results}>
        <FilterBar choices={browsing.choices} onOpen={filter => setSheet({ filter })} />
        <PairGrid
          ref={grid}
          query={results}
          onOpened={onOpened}
          empty={<NoMatch {...browsing} />}
          header={
            <View style={styles.lead}>
              {lead(openLadder)}
              <ChosenChips {...browsing} />
              <ResultsLine {...browsing} />
            </View>
          }
        />
      </View>
      {sheet && <FilterSheet {...browsing} {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  panes: { flexDirection: 'row' },
  ladder: { flexGrow: 0, width: 288, borderRightWidth: 1, borderRightColor: colors.line, backgroundColor: colors.card },
  ladderTitle: { paddingHorizontal: space.md, paddingVertical: space.sm + 6, borderBottomWidth: 1, borderBottomColor: colors.line },
  results: { flex: 1 },
  // Undoes the grid's padding, so that a line of chips slides from edge to edge.
  lead: { marginHorizontal: -space.sm },
}));
