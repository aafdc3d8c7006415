import type { SizeChoice } from '@outgrown/rules/filters';
import { LADDER, SIZE_SYSTEMS, sizeKey, type Rung, type SizeSystem } from '@outgrown/rules/sizes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { groupAge, groupName, pairCount, sizeLabel } from '../utils/pairWords';
import { groupTotal, type SizeCounts } from '../utils/sizeCounts';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SizeLadderProps {
  chosen: readonly SizeChoice[];
  onPick: (size: Rung) => void;
  multiple?: boolean;
  counts?: SizeCounts;
  /** The group that is open until one is touched. It may come late, as saved sizes do. */
  firstOpen?: SizeSystem;
}

/** The three size groups, each opening to its sizes in order of length. */
export function SizeLadder({ chosen, onPick, multiple, counts, firstOpen }: SizeLadderProps): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const [touched, setTouched] = useState<SizeSystem>();
  const open = touched ?? firstOpen;
  const pick = (rung: Rung): void => {
    setTouched(rung.size_system);
    onPick(rung);
  };

  return (
    <View>
      {SIZE_SYSTEMS.map(system => {
        const rungs = LADDER.filter(rung => rung.size_system === system);
        const picked = chosen
          .filter(size => size.size_system === system)
          .map(({ size_value: size, width }) => (width ? t(`ladder.${width}`, { size }) : size));
        const total = counts && groupTotal(counts, system);
        const hint =
          picked.length > 0
            ? t('ladder.chosen', { sizes: picked.join(', ') })
            : t('ladder.groupHint', { age: groupAge(system), range: t(`range.${system}`) });
        return (
          <View key={system} style={styles.group}>
            <Tappable
              aria-expanded={open === system}
              aria-label={[groupName(system), hint, total !== undefined && pairCount(total)].filter(Boolean).join(', ')}
              onPress={() => setTouched(system)}
              style={[styles.groupRow, picked.length > 0 && styles.groupChosen]}
            >
              <View style={styles.words}>
                <Text bold color={picked.length > 0 ? 'primary' : 'text'}>
                  {groupName(system)}
                </Text>
                <Text variant="caption" color="quiet">
                  {hint}
                </Text>
              </View>
              <Text variant="small" color="quiet">
                {total?.toLocaleString()}
              </Text>
              <Icon name="expand-more" color={open === system ? 'clear' : 'quiet'} />
            </Tappable>
            {open === system && (
              <View role={multiple ? 'group' : 'radiogroup'} aria-label={groupName(system)} style={styles.rungs}>
                {rungs.map(rung => (
                  <RungTile
                    key={rung.key}
                    rung={rung}
                    role={multiple ? 'checkbox' : 'radio'}
                    chosen={chosen.some(size => sizeKey(size) === rung.key)}
                    count={counts && (counts[rung.key] ?? 0)}
                    onPress={() => pick(rung)}
                  />
                ))}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface RungTileProps {
  rung: Rung;
  role: 'checkbox' | 'radio';
  chosen: boolean;
  count: number | undefined;
  onPress: () => void;
}

/** An empty size can still be chosen, since that is how one sets an alert for it. */
function RungTile({ rung, role, chosen, count, onPress }: RungTileProps): ReactElement {
  const { t } = useTranslation('pair');
  const styles = useStyles();
  const ink = count === 0 ? 'quiet' : 'text';
  return (
    <View style={styles.cell}>
      <Tappable
        role={role}
        aria-checked={chosen}
        aria-label={count === undefined ? sizeLabel(rung) : [sizeLabel(rung), pairCount(count)].join(', ')}
        onPress={onPress}
        style={[styles.tile, count === 0 && styles.emptyTile, chosen && styles.chosenTile]}
      >
        <Text bold center color={chosen ? 'onPrimary' : ink} maxFontSizeMultiplier={1.6}>
          {rung.size_value}
        </Text>
        <Text variant="caption" center color={chosen ? 'onPrimary' : 'quiet'} maxFontSizeMultiplier={1.6}>
          {count === undefined ? t('ladder.eu', { eu: rung.eu }) : count < 1000 ? pairCount(count) : count.toLocaleString()}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { borderBottomWidth: 1, borderBottomColor: colors.line },
  groupRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + space.xs,
    borderLeftWidth: 4,
    borderLeftColor: colors.clear,
  },
  groupChosen: { borderLeftColor: colors.primary, backgroundColor: colors.tint },
  words: { flex: 1, gap: 2 },
  rungs: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm + space.xs, paddingVertical: space.sm },
  cell: { width: '25%', padding: 3 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xs + 2,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radius.md,
  },
  emptyTile: { borderColor: colors.clear, backgroundColor: colors.page },
  chosenTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
