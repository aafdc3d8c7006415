import { PRICE_STEPS } from '@outgrown/rules/filters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoneyField } from '../../components/MoneyField';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { usePriceCounts } from '../../hooks/usePriceCounts';
import type { PriceRangeForm } from '../../hooks/usePriceRange';
import type { Choices } from '../../utils/choices';
import { priceRangeLabel } from '../../utils/choiceWords';
import { pairCount } from '../../utils/pairWords';
import { space } from '../../utils/theme';

const ENDS = ['min', 'max'] as const;

export function PriceOptions({ price, chosen }: { price: PriceRangeForm; chosen: Choices }): ReactElement {
  const { t } = useTranslation('browse');
  const counts = usePriceCounts(chosen);
  return (
    <>
      <View>
        {PRICE_STEPS.map(max_price_cents => {
          const selected = chosen.min_price_cents === undefined && chosen.max_price_cents === max_price_cents;
          return (
            <OptionRow
              key={max_price_cents}
              role="checkbox"
              label={priceRangeLabel({ max_price_cents })}
              detail={counts && pairCount(counts[max_price_cents] ?? 0)}
              selected={selected}
              onPress={() => price.choose(selected ? {} : { max_price_cents })}
            />
          );
        })}
      </View>
      <View style={styles.ends}>
        {ENDS.map(end => (
          <MoneyField
            key={end}
            label={t(`price.${end}`)}
            value={price.typed[end]}
            error={price.problems[end]}
            onChangeText={text => price.type(end, text)}
            onSubmitEditing={price.apply}
            style={styles.end}
          />
        ))}
      </View>
      <Text variant="small" color="quiet">
        {t('price.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ ends: { flexDirection: 'row', gap: space.md }, end: { flex: 1 } });
