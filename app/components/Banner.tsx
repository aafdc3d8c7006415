import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../contexts/announcement';
import { useTheme } from '../contexts/theme';
import { radius, space, type Tone } from '../utils/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  error: 'error-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: ButtonProps[];
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, title, tone = 'info', icon, actions = [], style }: BannerProps): ReactElement {
  const { wash } = useTheme().tones[tone];
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: wash }, style]}>
      <View style={styles.row}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} tone={tone} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="small" bold>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} variant="text" compact {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.sm + space.xs, borderRadius: radius.md },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs, marginBottom: -space.sm },
});
