import type { SizeAlert } from '@outgrown/rules/api/alerts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/theme';
import { useSaveSizeAlert } from '../../hooks/useSizeAlerts';
import { choicesFor, grown } from '../../utils/children';
import type { ChangeChoices } from '../../utils/choices';
import { fitPhrase } from '../../utils/pairWords';
import { showToast } from '../../utils/toast';

interface ChosenChildProps {
  child: SizeAlert;
  /** The grid shows the size after theirs. */
  sizeUp: boolean;
  change: ChangeChoices;
}

export function ChosenChild({ child, sizeUp, change }: ChosenChildProps): ReactElement {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const save = useSaveSizeAlert({ inlineError: true });
  const [asking, setAsking] = useState(false);
  const next = grown(child);
  const size = fitPhrase(child);

  const moveUp = async ({ id, size_system, size_value }: SizeAlert): Promise<void> => {
    // This card leaves with the old size, so it waits on the promise: `mutate` drops the callbacks of a card that has gone.
    const moved = await save.mutateAsync({ id, size_system, size_value }).catch(() => undefined);
    if (!moved) return;
    setAsking(false);
    change(choicesFor(moved));
    showToast({ tone: 'success', message: t('children.grownDone', { size: fitPhrase(moved) }) });
  };

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text bold>{child.label ? t('children.wears', { name: child.label, size }) : t('children.saved', { size })}</Text>
        {(!next || sizeUp) && (
          <Text variant="small" color="quiet">
            {next ? t('children.showingNext', { size: fitPhrase(next) }) : t('children.largest')}
          </Text>
        )}
      </View>
      {next && (
        <ChipRow style={styles.actions}>
          <Chip icon="trending-up" label={t('children.next')} selected={sizeUp} onPress={() => change(choicesFor(sizeUp ? child : next))} />
          <Chip icon="height" label={t('children.grown')} onPress={() => setAsking(true)} />
          <ConfirmSheet
            visible={asking}
            title={t('children.grownTitle', { size: fitPhrase(next) })}
            message={t('children.grownMessage', { from: size })}
            confirmLabel={t('children.grownConfirm')}
            busy={save.isPending}
            error={save.error}
            onConfirm={() => void moveUp(next)}
            onClose={() => {
              setAsking(false);
              save.reset();
            }}
          />
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    marginHorizontal: space.sm + space.xs,
    marginVertical: space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.md,
    borderLeftWidth: 4,
    borderLeftColor: colors.primary,
    backgroundColor: colors.card,
    ...shadow.low,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  actions: { flexShrink: 1 },
}));
