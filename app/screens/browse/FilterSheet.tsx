import { CONDITIONS, SHOE_TYPES, WIDTHS } from '@outgrown/rules/listing';
import type { SizeSystem } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { usePriceRange } from '../../hooks/usePriceRange';
import { chosenCount, cleared, toggled, type FilterName } from '../../utils/choices';
import { conditionMeaning, conditionName, pairCount, shoeTypeName, widthName } from '../../utils/pairWords';
import { space } from '../../utils/theme';
import { BrandOptions } from './BrandOptions';
import type { Browsing } from './useBrowsing';
import { PriceOptions } from './PriceOptions';
import { SizeOptions } from './SizeOptions';

type FixedFilter = 'condition' | 'shoe_type' | 'width';

const FIXED_OPTIONS: Record<FixedFilter, () => { value: string; label: string; hint?: string }[]> = {
  condition: () => CONDITIONS.map(value => ({ value, label: conditionName(value), hint: conditionMeaning(value) })),
  shoe_type: () => SHOE_TYPES.map(value => ({ value, label: shoeTypeName(value) })),
  width: () => WIDTHS.map(value => ({ value, label: widthName(value) })),
};

interface FilterSheetProps extends Browsing {
  filter: FilterName;
  group?: SizeSystem;
  onClose: () => void;
}

/** One filter's choices. Each applies as it is tapped, so the button only closes the sheet. */
export function FilterSheet({ filter, group, onClose, ...browsing }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('browse');
  const { choices, change, results } = browsing;
  const price = usePriceRange(choices, change);
  const total = results.outdated || (filter === 'price' && price.unapplied) ? undefined : results.counts?.total;

  const clear = (): void => (filter === 'price' ? price.choose({}) : change(cleared(filter)));
  const show = (): void => {
    if (filter !== 'price' || price.apply()) onClose();
  };

  return (
    <Sheet
      visible
      title={filter === 'size' ? t('shopBySize') : t(`filter.${filter}`)}
      onClose={onClose}
      side={filter === 'size'}
      scroll={filter !== 'size'}
      tall={filter === 'brand'}
      footer={
        <View style={styles.footer}>
          <Button label={t('clear')} variant="text" disabled={chosenCount(choices, filter) === 0} onPress={clear} />
          <Button label={total === undefined ? t('show') : t('showCount', { count: total })} onPress={show} style={styles.show} />
        </View>
      }
    >
      {filter === 'size' && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <SizeOptions {...browsing} group={group} />
        </ScrollView>
      )}
      {filter === 'brand' && <BrandOptions {...browsing} />}
      {filter === 'price' && <PriceOptions price={price} chosen={choices} />}
      {(filter === 'condition' || filter === 'shoe_type' || filter === 'width') && <FixedOptions {...browsing} filter={filter} />}
    </Sheet>
  );
}

function FixedOptions({ filter, choices, change, results }: Browsing & { filter: FixedFilter }): ReactElement {
  const chosen: string[] = choices[filter];
  const counts: Partial<Record<string, number>> | undefined = results.counts?.[filter];
  return (
    <View>
      {FIXED_OPTIONS[filter]().map(({ value, ...words }) => (
        <OptionRow
          key={value}
          role="checkbox"
          {...words}
          detail={counts && pairCount(counts[value] ?? 0)}
          selected={chosen.includes(value)}
          onPress={() => change({ [filter]: toggled(chosen, value) })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { flexDirection: 'row', gap: space.sm }, show: { flex: 1 } });
