import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '../utils/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a 44-point target and a pressed state. */
export function Tappable({ role = 'button', onPress, style, ...rest }: TappableProps): ReactElement {
  // react-native-web answers the space bar for buttons only, and leaves Enter on a link to an address that these links lack.
  const keys = Platform.OS === 'web' &&
    role !== 'button' &&
    !rest.disabled && {
      onKeyDown: (event: KeyboardEvent): void => {
        if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
        event.preventDefault();
        onPress?.();
      },
    };

  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
});
