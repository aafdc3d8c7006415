import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../contexts/theme';
import type { Palette } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { fill: 'primary', edge: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'clear', edge: 'primary', ink: 'primary' },
  text: { fill: 'clear', edge: 'clear', ink: 'primary' },
  pay: { fill: 'pay', edge: 'pay', ink: 'onPay' },
  danger: { fill: 'error', edge: 'error', ink: 'onError' },
  dangerText: { fill: 'clear', edge: 'clear', ink: 'error' },
} satisfies Record<string, Record<'fill' | 'edge' | 'ink', keyof Palette>>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({ label, variant = 'primary', icon, busy, compact, disabled, onPress, style, ...rest }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const look = LOOKS[variant];
  const ink = disabled ? 'quiet' : look.ink;
  const paint = (part: keyof Palette): string => colors[disabled && part !== 'clear' ? 'line' : part];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      // A busy button stays enabled so that it keeps the keyboard's focus.
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, { backgroundColor: paint(look.fill), borderColor: paint(look.edge) }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant={compact ? 'small' : 'body'} color={ink} bold center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.sm + space.xs },
  label: { flexShrink: 1 },
}));
