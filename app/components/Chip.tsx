import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../contexts/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** Makes it a checkbox, unless `role` says "radio" or "button". */
  selected?: boolean;
  /** Draws a cross; the whole chip removes. */
  removable?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, selected, removable, count, icon, trailingIcon, role, style, ...rest }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = role ?? (selected === undefined || removable ? 'button' : 'checkbox');
  const lit = selected || removable;
  const ink = lit ? 'primary' : 'text';
  const name = count === undefined ? label : t('withCount', { label, count });
  const trailing = removable ? 'close' : trailingIcon;

  return (
    <Tappable
      role={kind}
      aria-label={removable ? t('removeNamed', { name: label }) : name}
      aria-checked={kind === 'button' ? undefined : !!selected}
      style={[styles.target, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <View style={[styles.pill, !!trailing && styles.beforeIcon, lit && styles.lit]}>
        {icon && <Icon name={icon} size={18} color={lit ? 'primary' : 'quiet'} />}
        <Text variant="small" color={ink} bold={lit} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={lit ? 'primary' : 'quiet'}>
            {count.toLocaleString()}
          </Text>
        )}
        {trailing && <Icon name={trailing} size={18} color={lit ? 'primary' : 'quiet'} />}
      </View>
    </Tappable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipRow({ style, ...rest }: PropsWithChildren<ViewProps>): ReactElement {
  return <View style={[useStyles().row, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // The pill is drawn smaller than the target that it sits in.
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs, borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: 36,
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  beforeIcon: { gap: 3, paddingRight: space.xs + 2 },
  lit: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
