import { ActivityIndicator } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  secondary: { className: 'border border-line-strong bg-card', color: 'primary' },
  plain: { className: '', color: 'accent' },
  danger: { className: 'bg-danger', color: 'onDanger' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { className: variantClass, color } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-3' : 'min-h-[50px] px-4';
  const opacityClass = isDisabled ? 'opacity-45' : 'opacity-100';

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      className={`flex-row items-center justify-center gap-2 rounded-lg py-1.5 ${sizeClass} ${variantClass} ${opacityClass} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 17 : 20} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
