import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, radii, shadows } from '@/theme';

const SCALE_DURING_PRESS = 0.98;

export function Card({ className = '', style, ...props }: ViewProps) {
  return (
    <View className={`rounded-xl bg-card ${className}`} style={[shadows.card, style]} {...props} />
  );
}

interface PressableCardProps extends PressableProps {
  /** Controls drawn over the card. A screen reader cannot reach a button inside a button. */
  overlay?: ReactNode;
}

export function PressableCard({ className = '', overlay, ...props }: PressableCardProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: durations.press }));

  return (
    <Animated.View style={[shadows.card, { borderRadius: radii.xl }, scaleStyle]}>
      <Pressable
        role="button"
        onPressIn={() => animateScale(SCALE_DURING_PRESS)}
        onPressOut={() => animateScale(1)}
        className={`overflow-hidden rounded-xl bg-card ${className}`}
        {...props}
      />
      {overlay}
    </Animated.View>
  );
}
