import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, type Palette } from '../utils/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: keyof Palette;
  count?: number;
}

export function IconButton({ icon, label, color = 'quiet', count = 0, style, ...rest }: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={count > 0 ? t('withCount', { label, count }) : label}
      style={[styles.button, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
