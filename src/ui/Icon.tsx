import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Glyphs are not mirrored, and in Arabic "back" points right. */
export const directionalIcons = {
  back: 'chevron-forward',
  next: 'chevron-back',
} satisfies Record<string, IconName>;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
