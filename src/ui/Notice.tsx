import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A tinted message inside a screen or sheet. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon = 'information-circle',
  action,
  className = '',
}: NoticeProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-lg p-3 ${backgroundClass} ${className}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} className="-mb-2 min-h-11 justify-center self-start">
            <Text variant="label" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
