import { View } from 'react-native';

import { formatCappedCount } from '@/i18n/format';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-lg px-2.5 py-1 ${backgroundClass} ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A small count on an icon. Renders nothing for 0. */
export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View className={`min-w-[19px] rounded-full bg-highlight px-1 ${className}`}>
      <Text variant="captionStrong" color="onHighlight" align="center" maxFontSizeMultiplier={1.2}>
        {formatCappedCount(count)}
      </Text>
    </View>
  );
}
