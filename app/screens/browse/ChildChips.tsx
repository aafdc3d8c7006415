import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { allChildrenChosen, choicesFor, chosenChild, distinctChildren } from '../../utils/children';
import { sizeKeysOf, sizesOf } from '../../utils/choices';
import { fitLabel } from '../../utils/pairWords';
import { size } from '../../utils/theme';
import { SavedSizeSheet } from '../sizes/SavedSizeSheet';
import { ChosenChild } from './ChosenChild';
import type { Browsing } from './useBrowsing';

const NO_ONE = { child: undefined, size: [] };

/** One long name must not push the other children out of sight. */
const shortened = (name: string): string => name.replace(/^(.{12}).{3,}$/u, (_name, start: string) => `${start.trimEnd()}…`);

/** One tap to the pairs that fit a child, or all of them. */
export function ChildChips({ choices, change, savedSizes }: Browsing): ReactElement {
  const { t } = useTranslation('browse');
  const [adding, setAdding] = useState(false);
  // Keeps the line's place, so that the grid does not jump when the chips come.
  if (!savedSizes) return <View style={styles.awaited} />;

  const chosen = chosenChild(choices, savedSizes);
  const allChosen = allChildrenChosen(choices, savedSizes);
  const [onlySize, ...otherSizes] = sizesOf(choices.size);

  return (
    <>
      <ChipStrip role="group" aria-label={t('children.group')}>
        {savedSizes.length > 0 && (
          <Chip
            label={t('children.mine')}
            selected={allChosen}
            onPress={() => change(allChosen ? NO_ONE : { ...NO_ONE, size: sizeKeysOf(savedSizes) })}
          />
        )}
        {distinctChildren(savedSizes, chosen?.child).map(child => (
          <Chip
            key={child.id}
            icon="face"
            label={child.label ? shortened(child.label) : fitLabel(child)}
            aria-label={child.label ? t('children.chip', { name: child.label, size: fitLabel(child) }) : fitLabel(child)}
            selected={child === chosen?.child}
            onPress={() => change(child === chosen?.child ? NO_ONE : choicesFor(child))}
          />
        ))}
        <Chip
          icon="add"
          label={savedSizes.length > 0 ? t('children.addShort') : t('children.add')}
          aria-label={t('children.add')}
          onPress={() => setAdding(true)}
        />
      </ChipStrip>
      {chosen && <ChosenChild {...chosen} change={change} />}
      {adding && (
        <SavedSizeSheet
          start={onlySize && otherSizes.length === 0 && !chosen ? onlySize : {}}
          onSaved={child => change(choicesFor(child))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ awaited: { height: size.target } });
