import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { allChildrenChosen, chosenChild } from '../../utils/children';
import { NO_FILTERS } from '../../utils/choices';
import { chosenFilters } from '../../utils/choiceWords';
import { space } from '../../utils/theme';
import type { Browsing } from './useBrowsing';

export function ChosenChips({ choices, change, savedSizes }: Browsing): ReactElement | null {
  const { t } = useTranslation('browse');
  // A child's own chip, or "My sizes", already stands for the sizes.
  const sizesShown = chosenChild(choices, savedSizes) ?? allChildrenChosen(choices, savedSizes);
  const chosen = chosenFilters(sizesShown ? { ...choices, size: [] } : choices);
  if (chosen.length === 0) return null;

  return (
    <ChipRow style={styles.row}>
      {chosen.map(({ label, without }) => (
        <Chip key={JSON.stringify(without)} label={label} removable onPress={() => change(without)} />
      ))}
      <Button label={t('clearAll')} variant="text" compact onPress={() => change(NO_FILTERS)} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.xs + 2, paddingHorizontal: space.sm + space.xs } });
