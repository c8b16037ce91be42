import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

/** An icon on a tinted disc. */
export function Avatar({ icon, size = 44 }: { icon: IconName; size?: number }) {
  return (
    <View
      className="items-center justify-center rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}
