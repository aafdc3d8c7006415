import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { CountBadge } from './CountBadge';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({ options, value, onChange }: SegmentedTabsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {options.map(({ value: option, label, count = 0 }) => (
          <Tappable
            key={option}
            role="tab"
            aria-selected={option === value}
            aria-label={count > 0 ? t('withCount', { label, count }) : label}
            onPress={() => onChange(option)}
            style={[styles.tab, option === value && styles.selected]}
          >
            <Text bold center color={option === value ? 'primary' : 'quiet'} style={styles.label}>
              {label}
            </Text>
            <CountBadge count={count} style={styles.badge} />
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.readable },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    borderBottomWidth: 3,
    borderBottomColor: colors.clear,
  },
  selected: { borderBottomColor: colors.primary },
  label: { flexShrink: 1 },
  badge: { position: 'relative', top: 0, right: 0 },
}));
