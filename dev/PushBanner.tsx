import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { durations, palettes, radii, shadows, textVariants } from '@/theme';

import type { FakePushGateway, RecordedPush } from './FakePushGateway';

// The banner stands in for the system's own, so it is drawn outside the app's theme.
const colors = palettes.dark;

/** Stays until it is opened or closed, so that a push is still there after a switch of tabs. */
export function PushBanner({ pushGateway }: { pushGateway: FakePushGateway }) {
  const [push, setPush] = useState<RecordedPush | null>(null);
  useEffect(() => pushGateway.startPolling(setPush), [pushGateway]);
  if (!push) return null;

  return (
    <Animated.View
      key={push.sentAt}
      entering={SlideInUp.duration(durations.medium)}
      style={[styles.banner, shadows.floating]}
    >
      <Pressable
        role="button"
        testID="push-banner"
        onPress={() => pushGateway.openPush(push)}
        style={styles.content}
      >
        <Image source={require('../assets/icon.png')} style={styles.icon} aria-hidden />
        <View style={styles.lines}>
          <Text className="text-left" style={styles.title}>
            {push.title}
          </Text>
          <Text className="text-left" style={styles.body}>
            {push.body}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        testID="push-banner-close"
        aria-label={commonStrings.close}
        onPress={() => setPush(null)}
        style={styles.closeButton}
      >
        <Ionicons name="close" size={18} color={colors.secondary} />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    start: 8,
    end: 8,
    flexDirection: 'row',
    borderRadius: radii.xl,
    backgroundColor: colors.inset,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  icon: { width: 40, height: 40, borderRadius: radii.md },
  lines: { flex: 1 },
  title: { ...textVariants.label, color: colors.primary },
  body: { ...textVariants.detail, color: colors.secondary },
  closeButton: { width: 44, alignItems: 'center', justifyContent: 'center' },
});
