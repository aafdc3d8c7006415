import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { MoneyField } from '../../components/MoneyField';
import { Text } from '../../components/Text';
import type { PriceRangeForm } from '../../hooks/usePriceRange';
import { priceRangeLabel, type PriceRange } from '../../utils/choiceWords';
import { space } from '../../utils/theme';

const USUAL_LIMITS = [1000, 1500, 2000, 3000, 5000];
const ENDS = ['min', 'max'] as const;

export function PriceOptions({ price, chosen }: { price: PriceRangeForm; chosen: PriceRange }): ReactElement {
  const { t } = useTranslation('browse');
  return (
    <>
      <ChipRow>
        {USUAL_LIMITS.map(max_price_cents => {
          const selected = chosen.min_price_cents === undefined && chosen.max_price_cents === max_price_cents;
          return (
            <Chip
              key={max_price_cents}
              label={priceRangeLabel({ max_price_cents })}
              selected={selected}
              onPress={() => price.choose(selected ? {} : { max_price_cents })}
            />
          );
        })}
      </ChipRow>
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
