import { SIZE_SYSTEMS, type SizeSystem } from '@outgrown/rules/sizes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLayout } from '../../contexts/layout';
import { makeStyles } from '../../contexts/theme';
import { groupAge, groupName, pairCount } from '../../utils/pairWords';
import { groupTotal, type SizeCounts } from '../../utils/sizeCounts';

const ICONS: Record<SizeSystem, IconName> = { toddler: 'child-care', little_kid: 'directions-run', big_kid: 'skateboarding' };

/** The ladder's three groups, as the way in on a phone. */
export function SizeGroups({ counts, onOpen }: { counts: SizeCounts | undefined; onOpen: (group: SizeSystem) => void }): ReactElement {
  const styles = useStyles();
  const { largeText } = useLayout();
  return (
    <View style={[styles.groups, !largeText && styles.row]}>
      {SIZE_SYSTEMS.map(system => {
        const pairs = counts && pairCount(groupTotal(counts, system));
        return (
          <Tappable
            key={system}
            aria-label={[groupName(system), groupAge(system), pairs].filter(Boolean).join(', ')}
            onPress={() => onOpen(system)}
            style={[styles.group, !largeText && styles.third]}
          >
            <View style={styles.top}>
              <Icon name={ICONS[system]} color="primary" />
              <Text variant="caption" color="primary" bold style={styles.pairs}>
                {pairs}
              </Text>
            </View>
            <Text bold>{groupName(system)}</Text>
            <Text variant="caption" color="quiet">
              {groupAge(system)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row' },
  third: { flex: 1 },
  groups: { gap: space.sm, paddingHorizontal: space.sm + space.xs, paddingTop: space.xs },
  group: { padding: space.sm + 2, borderRadius: radius.md, backgroundColor: colors.tint },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs, marginBottom: space.xs },
  pairs: { flexShrink: 1, textAlign: 'right' },
}));
