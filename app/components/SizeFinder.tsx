import { findSize, type Measure } from '@outgrown/rules/sizeFinder';
import type { Rung } from '@outgrown/rules/sizes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { equivalents, groupAge, sizePhrase } from '../utils/pairWords';
import { Button } from './Button';
import { Chip, ChipRow } from './Chip';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const MEASURES: Measure[] = ['inches', 'cm', 'eu', 'uk'];
const EXAMPLES: Record<Measure, string> = { cm: '16.5', inches: '6.5', eu: '28', uk: '10.5' };

/** A button that opens the size finder, which hands back the size that the parent confirms. */
export function SizeFinder({ onPick }: { onPick: (size: Rung) => void }): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const [open, setOpen] = useState(false);

  const confirm = (size: Rung): void => {
    setOpen(false);
    onPick(size);
  };

  return (
    <>
      <Button label={t('finder.open')} variant="text" icon="straighten" compact onPress={() => setOpen(true)} style={styles.opener} />
      <Sheet visible={open} title={t('finder.title')} onClose={() => setOpen(false)} tall>
        <FinderForm onPick={confirm} />
      </Sheet>
    </>
  );
}

function FinderForm({ onPick }: { onPick: (size: Rung) => void }): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const [measure, setMeasure] = useState<Measure>('inches');
  const [typed, setTyped] = useState('');
  const [finished, setFinished] = useState(false);
  const { sizes = [], problem } = findSize(measure, typed);
  // The "1" on the way to "16.5" is too small, but is no mistake.
  const mistaken = problem && typed.trim() !== '' && (finished || problem !== 'tooSmall' || typed.trim().length > 1);

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('finder.from')}>
        {MEASURES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`finder.measure.${option}`)}
            selected={option === measure}
            onPress={() => setMeasure(option)}
          />
        ))}
      </ChipRow>
      <TextField
        label={t(`finder.field.${measure}`)}
        hint={measure === 'cm' || measure === 'inches' ? t('finder.footHint') : t('finder.tagHint')}
        error={mistaken ? t(`finder.${problem}`, { example: EXAMPLES[measure] }) : undefined}
        placeholder={EXAMPLES[measure]}
        inputMode="decimal"
        maxLength={20}
        value={typed}
        onChangeText={setTyped}
        onFocus={() => setFinished(false)}
        onBlur={() => setFinished(true)}
      />
      <View aria-live="polite" style={styles.answers}>
        {sizes.length > 1 && <Text variant="small">{t('finder.several')}</Text>}
        {sizes.map(size => (
          <View key={size.key} style={styles.answer}>
            <Text variant="title" color="primary">
              {t('finder.about', { size: sizePhrase(size) })}
            </Text>
            <Text variant="small">{[groupAge(size.size_system), equivalents(size)].join('\n')}</Text>
            <Button label={t('finder.use', { size: sizePhrase(size) })} onPress={() => onPick(size)} />
          </View>
        ))}
        {sizes.length > 0 && (
          <Text variant="small" color="quiet">
            {t('finder.caveat')}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  opener: { alignSelf: 'flex-start', margin: space.xs },
  answers: { gap: space.sm },
  answer: { gap: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
}));
