import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { commonStrings } from '@/i18n/common';
import { durations } from '@/theme';

/** A grey block in the place of content that is loading. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-line ${className}`} />;
}

/** Pulses the skeletons inside it together, and announces them once. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.pulse }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}
