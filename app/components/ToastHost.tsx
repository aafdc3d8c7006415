import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../contexts/announcement';
import { makeStyles, useTheme } from '../contexts/theme';
import { size, space } from '../utils/theme';
import { hideToast, type ToastNews } from '../utils/toast';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

function ToastCard({ title, message, tone = 'info', onPress }: ToastNews): ReactElement {
  const styles = useStyles();
  const { ink } = useTheme().tones[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  const press = (): void => {
    hideToast();
    onPress?.();
  };

  return (
    <View role="alert" style={styles.frame}>
      <Tappable onPress={press} style={[styles.card, { borderLeftColor: ink }]}>
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <View style={styles.words}>
          {!!title && <Text bold>{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
        {onPress && <Icon name="chevron-right" />}
      </Tappable>
    </View>
  );
}

// A hidden toast is only moved off the screen, where a screen reader would still find it; so draw nothing then.
const config: ToastConfig = { news: ({ isVisible, props }) => (isVisible ? <ToastCard {...(props as ToastNews)} /> : null) };

/** Toasts come under the header, so that Back stays within reach. */
export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + size.header + space.xs} />;
}

const useStyles = makeStyles(({ colors, dark, radius, shadow }) => ({
  frame: { width: '92%', maxWidth: size.dialog },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + space.xs,
    borderLeftWidth: 4,
    borderRadius: radius.md,
    backgroundColor: dark ? colors.well : colors.card,
    ...shadow.high,
  },
  words: { flex: 1 },
}));
