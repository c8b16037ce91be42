import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useTheme } from '@/theme';

export const MAX_FONT_SCALE = 2;

// In a right-to-left layout React Native swaps the two sides of a Text.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof ALIGNMENT_CLASSES;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align = 'start',
  className = '',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${ALIGNMENT_CLASSES[align]} ${className}`}
      style={[textVariants[variant], { color: colors[color], writingDirection: 'rtl' }, style]}
      {...props}
    />
  );
}
