import { brandKey } from '@outgrown/rules/brands';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { byMostPairs, LISTED_BRANDS, suggestBrands } from '../../utils/brandSuggestions';
import { pairCount } from '../../utils/pairWords';
import type { Browsing } from './useBrowsing';

const MOST_ROWS = 30;

export function BrandOptions({ choices, change, results }: Browsing): ReactElement {
  const { t } = useTranslation(['browse', 'pair']);
  const [typed, setTyped] = useState('');
  const counts = results.counts?.brand;
  const chosen = new Set(choices.brand.map(brandKey));

  // A listed brand with no pairs is offered once typed, so that an alert can be set for it.
  const found = useMemo(() => {
    const all = [...byMostPairs(counts), ...choices.brand, ...(typed.trim() ? LISTED_BRANDS : [])];
    const distinct = new Map<string, string>();
    for (const brand of suggestBrands(typed, all)) if (!distinct.has(brandKey(brand))) distinct.set(brandKey(brand), brand);
    return [...distinct];
  }, [counts, choices.brand, typed]);
  const rows = found.filter(([key], index) => index < MOST_ROWS || chosen.has(key));

  const toggle = (key: string, brand: string): void =>
    change({ brand: chosen.has(key) ? choices.brand.filter(other => brandKey(other) !== key) : [...choices.brand, brand] });

  return (
    <>
      <TextField label={t('pair:brandPicker.find')} autoCorrect={false} value={typed} onChangeText={setTyped} />
      <View>
        {rows.map(([key, brand]) => (
          <OptionRow
            key={key}
            role="checkbox"
            label={brand}
            detail={counts && pairCount(Object.hasOwn(counts, brand) ? (counts[brand] ?? 0) : 0)}
            selected={chosen.has(key)}
            onPress={() => toggle(key, brand)}
          />
        ))}
      </View>
      {(found.length === 0 || found.length > rows.length) && (
        <Text variant="small" color="quiet">
          {found.length === 0 ? t('brands.none') : t('brands.more', { count: found.length - rows.length })}
        </Text>
      )}
    </>
  );
}
