import { brandKey } from '@outgrown/rules/brands';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { brandsBegunIn, byMostPairs, LISTED_BRANDS } from '../../utils/brandSuggestions';
import type { Browsing } from '../browse/useBrowsing';
import { ChipSection } from './ChipSection';

const MOST = 4;

/** Offers the brands that are being typed. Taking one moves it from the text to the brand filter. */
export function BrandsBegun({
  choices,
  change,
  results,
  text,
  onSearch,
}: Browsing & { text: string; onSearch: (text: string) => void }): ReactElement | null {
  const { t } = useTranslation('browse');
  const taken = [...choices.brand, ...results.understood.flatMap(chip => (chip.kind === 'brand' ? chip.brand : []))].map(brandKey);
  const alreadyRead = results.understood.some(chip => chip.kind !== 'spelling' && text.trim().endsWith(chip.words));
  const { brands, rest } = brandsBegunIn(text, [...byMostPairs(results.counts?.brand), ...LISTED_BRANDS]);
  const offered = brands.filter(brand => !taken.includes(brandKey(brand))).slice(0, MOST);
  if (alreadyRead || offered.length === 0) return null;

  const take = (brand: string): void => {
    change({ brand: [...choices.brand, brand] });
    onSearch(rest);
  };

  return (
    <ChipSection title={t('search.brands')}>
      {offered.map(brand => (
        <Chip key={brand} icon="sell" label={brand} onPress={() => take(brand)} />
      ))}
    </ChipSection>
  );
}
