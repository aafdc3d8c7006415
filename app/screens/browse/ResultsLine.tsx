import { SORTS } from '@outgrown/rules/filters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/theme';
import { pairCount } from '../../utils/pairWords';
import { space } from '../../utils/theme';
import type { Browsing } from './useBrowsing';

/** How many pairs match, and their order. */
export function ResultsLine({ choices, change, results }: Browsing): ReactElement | null {
  const { t } = useTranslation('browse');
  const { colors } = useTheme();
  const [sorting, setSorting] = useState(false);
  const total = results.counts?.total;
  const sort = t(`sort.${choices.sort}`);
  if (total === 0) return null;

  return (
    <View style={styles.line}>
      <View role="status" style={styles.total}>
        <Text bold color={results.outdated ? 'quiet' : 'text'}>
          {total !== undefined && pairCount(total)}
        </Text>
        {results.outdated && results.isFetching && <ActivityIndicator aria-label={t('loading')} color={colors.primary} />}
      </View>
      <Button label={sort} aria-label={t('sortedBy', { sort })} icon="swap-vert" variant="text" compact onPress={() => setSorting(true)} />
      <Sheet visible={sorting} title={t('sortBy')} onClose={() => setSorting(false)}>
        <View role="radiogroup" aria-label={t('sortBy')}>
          {SORTS.map(option => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`sort.${option}`)}
              hint={option === 'newest' ? undefined : t('sortHint')}
              selected={option === choices.sort}
              onPress={() => {
                setSorting(false);
                change({ sort: option });
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm + space.xs },
  total: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
