import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { goBack } from '@/lib/navigation';
import { durations, shadows, useTheme } from '@/theme';
import { directionalIcons, IconButton, OfflineBanner, Text } from '@/ui';

import { HEADER_HEIGHT } from '../heroLayout';

interface HeroHeaderProps {
  title: string;
  /** True once the hero has scrolled away. The header then has a background and shows `title`. */
  isOpaque: boolean;
}

/** Floats over the hero. Its children are the IconButtons at its end. */
export function HeroHeader({ title, isOpaque, children }: PropsWithChildren<HeroHeaderProps>) {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: durations.short }),
  }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ paddingTop: topInset }}
    >
      {isFocused && !isOpaque && <StatusBar style="light" />}
      {/* Keeps the status bar legible over a bright photo. */}
      <LinearGradient
        pointerEvents="none"
        colors={[colors.scrim, `${colors.black}00`]}
        style={[StyleSheet.absoluteFill, { height: topInset * 1.5 }]}
      />
      <Animated.View
        pointerEvents={isOpaque ? 'auto' : 'none'}
        style={[StyleSheet.absoluteFill, shadows.card, { backgroundColor: colors.card }, fadeStyle]}
      />
      <OfflineBanner />
      <View
        pointerEvents="box-none"
        className="flex-row items-center justify-between gap-1 px-2.5"
        style={{ minHeight: HEADER_HEIGHT }}
      >
        <IconButton
          icon={directionalIcons.back}
          label={commonStrings.back}
          variant={isOpaque ? 'plain' : 'onPhoto'}
          onPress={goBack}
        />
        {isOpaque && (
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            className="flex-1"
          >
            {title}
          </Text>
        )}
        <View className="flex-row">{children}</View>
      </View>
    </View>
  );
}
