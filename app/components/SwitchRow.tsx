import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface SwitchRowProps extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large and a screen reader meets one control. */
export function SwitchRow({ label, hint, value, onChange, style, ...rest }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...rest}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
