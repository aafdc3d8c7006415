import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { useTheme } from '../contexts/theme';
import type { Palette, Tone } from '../utils/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'quiet', tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={tone ? tones[tone].ink : colors[color]} />;
});
