import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', color: 'primary' },
  card: { className: 'border border-line bg-card', color: 'primary' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  onPhoto: { className: 'bg-scrim', color: 'white' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`size-11 items-center justify-center ${isDisabled ? 'opacity-45' : 'opacity-100'}`}
    >
      <View
        className={`size-10 items-center justify-center rounded-full ${VARIANTS[variant].className}`}
      >
        <Icon name={icon} size={22} color={color} />
      </View>
      <CountBadge count={badgeCount} className="absolute -top-0.5 end-0" />
    </Touchable>
  );
}
