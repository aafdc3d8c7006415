import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../contexts/theme';
import { browserTextScale, LARGEST_TEXT, textSize } from '../utils/textSize';
import { type, type Palette } from '../utils/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  color?: keyof Palette;
  bold?: boolean;
  center?: boolean;
}

export const Text = memo(function Text({ variant = 'body', color = 'text', bold, center, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const enlarged = browserTextScale > 1 && rest.allowFontScaling !== false && textSize(variant, rest.maxFontSizeMultiplier ?? undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[styles[variant], enlarged, { color: colors[color] }, bold && styles.bold, center && styles.center, style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({ ...type, bold: { fontWeight: '600' }, center: { textAlign: 'center' } });
