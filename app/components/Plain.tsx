import type { ReactElement, ReactNode } from 'react';
import { Text, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { LARGEST_TEXT } from '../utils/textSize';
import { Tappable } from './Tappable';

export interface PlainViewProps {
  /** One that holds an absolute child must say `position: 'relative'`. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface PlainTextProps {
  /** Gives the size and the colour too. */
  style: StyleProp<TextStyle>;
  lines?: 1 | 2;
  /** For phones. On the web, the style's size comes from `textSize`. */
  maxFontSizeMultiplier?: number;
  children: string;
}

export interface PlainTappableProps extends PlainViewProps {
  role: 'link' | 'checkbox';
  'aria-label': string;
  'aria-checked'?: boolean;
  onPress: () => void;
}

/** These three are for what is redrawn mid-scroll. They take few props, so that their web twins can be bare elements. */
export function PlainView(props: PlainViewProps): ReactElement {
  return <View {...props} />;
}

export function PlainText({ lines, ...text }: PlainTextProps): ReactElement {
  return <Text numberOfLines={lines} maxFontSizeMultiplier={LARGEST_TEXT} {...text} />;
}

export function PlainTappable(props: PlainTappableProps): ReactElement {
  return <Tappable {...props} />;
}
