import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import type { RecentSearches } from '../../hooks/useRecentSearches';
import { byMostPairs } from '../../utils/brandSuggestions';
import { space } from '../../utils/theme';
import type { Browsing } from '../browse/useBrowsing';
import { ChipSection } from './ChipSection';

const POPULAR_BRANDS = 6;

interface SearchStartersProps extends Browsing {
  searches: RecentSearches;
  onSearch: (text: string) => void;
}

/** Before anything is typed: what was searched for lately, and the brands with the most pairs. */
export function SearchStarters({ choices, change, results, searches, onSearch }: SearchStartersProps): ReactElement {
  const { t } = useTranslation('browse');
  const counts = results.counts?.brand;
  const popular = choices.brand.length === 0 ? byMostPairs(counts).slice(0, POPULAR_BRANDS) : [];

  return (
    <>
      {searches.recent.length === 0 ? (
        <Text variant="small" color="quiet" style={styles.tip}>
          {t('search.tip')}
        </Text>
      ) : (
        <ChipSection title={t('search.recent')}>
          {searches.recent.map(search => (
            <Chip key={search} icon="history" label={search} onPress={() => onSearch(search)} />
          ))}
          <Button label={t('clear')} aria-label={t('search.forget')} variant="text" compact onPress={searches.forget} />
        </ChipSection>
      )}
      {popular.length > 0 && (
        <ChipSection title={t('search.popular')}>
          {popular.map(brand => (
            <Chip key={brand} label={brand} count={counts?.[brand]} onPress={() => change({ brand: [brand] })} />
          ))}
        </ChipSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tip: { paddingHorizontal: space.sm + space.xs, paddingTop: space.sm } });
