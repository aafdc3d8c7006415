import type { SearchChip } from '@outgrown/rules/api/browse';
import { rungOf, sizeKey, type Size } from '@outgrown/rules/sizes';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import type { PairResults } from '../../hooks/usePairResults';
import { priceRangeLabel } from '../../utils/choiceWords';
import { conditionName, groupName, pairCount, sizeLabel, sizePhrase, widthName } from '../../utils/pairWords';
import { space } from '../../utils/theme';
import { ChipSection } from './ChipSection';

const MOST_NAMED = 3;
const MOST_ASKED = 6;

/** As "8-9c" gives: a stretch of the ladder, all of it meant. */
const isRange = (sizes: Size[]): boolean =>
  sizes.length > 2 && sizes.every((size, at) => rungOf(size)!.step === rungOf(sizes[0]!)!.step + at);

function sizesLabel(sizes: Size[], words: string, t: TFunction<'browse'>): string {
  if (isRange(sizes)) return t('search.range', { from: sizeLabel(sizes[0]!), to: sizePhrase(sizes.at(-1)!) });
  if (sizes.length === 0 || sizes.length > MOST_NAMED) return words;
  return sizes.map((size, index) => (index === 0 ? sizeLabel(size) : sizePhrase(size))).join(t('empty.or'));
}

function labelOf(chip: SearchChip, t: TFunction<'browse'>): string {
  switch (chip.kind) {
    case 'size':
      return sizesLabel(chip.sizes, chip.words, t);
    case 'size_group':
      return groupName(chip.size_system);
    case 'width':
      return widthName(chip.width);
    case 'condition':
      return chip.conditions.length > 1 ? t('search.unworn') : conditionName(chip.conditions[0]!);
    case 'price':
      return priceRangeLabel(chip);
    case 'brand':
      return chip.brand;
    case 'spelling':
      return t('search.spelling', { corrected: chip.corrected, words: chip.words });
  }
}

/** What the server read in the search, each part removable, and a question where a number names two sizes. */
export function Understood({
  results,
  current,
  onSearch,
}: {
  results: PairResults;
  current: boolean;
  onSearch: (text: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('browse');
  const { understood, counts } = results;
  const sizeChips = understood.filter(chip => chip.kind === 'size');
  // A chip carries a whole search, so one from before the last keystrokes would undo them.
  const searchFor = (text: string) => (): void => {
    if (current) onSearch(text);
  };
  if (understood.length === 0) return null;

  return (
    <>
      <ChipSection title={t('search.understood')}>
        {understood.map((chip, index) => (
          <Chip key={index} label={labelOf(chip, t)} removable onPress={searchFor(chip.q_without)} />
        ))}
      </ChipSection>
      {sizeChips.map(({ words, sizes, q_without }, index) =>
        sizes.length === 0 ? (
          <Banner
            key={index}
            tone="warning"
            message={t('search.noSuchSize', { words })}
            actions={[{ label: t('search.withoutSize'), onPress: searchFor(q_without) }]}
            style={styles.banner}
          />
        ) : (
          sizes.length > 1 &&
          sizes.length <= MOST_ASKED &&
          !isRange(sizes) && (
            <ChipSection key={index} title={t('search.which', { words })}>
              {sizes.map(size => (
                <Chip
                  key={size.q}
                  label={[sizeLabel(size), pairCount(counts?.size[sizeKey(size)] ?? 0)].join(' · ')}
                  onPress={searchFor(size.q)}
                />
              ))}
            </ChipSection>
          )
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.sm + space.xs, marginVertical: space.xs } });
