import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../contexts/theme';
import { type, type Palette } from '../utils/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  color?: keyof Palette;
  bold?: boolean;
  center?: boolean;
}

export const Text = memo(function Text({ variant = 'body', color = 'text', bold, center, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  return <NativeText style={[styles[variant], { color: colors[color] }, bold && styles.bold, center && styles.center, style]} {...rest} />;
});

const styles = StyleSheet.create({ ...type, bold: { fontWeight: '600' }, center: { textAlign: 'center' } });
