import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { useTotalNewCount } from '@/features/searches/queries';
import { commonStrings } from '@/i18n/common';
import { formatCappedCount } from '@/i18n/format';
import { playSelectionHaptic } from '@/lib/haptics';
import { shadows, useTheme } from '@/theme';
import { CountBadge, Icon, Text, Touchable, useBottomInset } from '@/ui';

export const TAB_BAR_HEIGHT = 60;

export const TABS = [
  { routeName: 'index', label: commonStrings.tabs.marketplace, icon: 'storefront' },
  { routeName: 'my-searches', label: commonStrings.tabs.searches, icon: 'search' },
  { routeName: 'my-ads', label: commonStrings.tabs.ads, icon: 'megaphone' },
  { routeName: 'account', label: commonStrings.tabs.account, icon: 'person' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ tab, isSelected, badgeCount, onPress }: TabButtonProps) {
  const color = isSelected ? 'accent' : 'secondary';
  const badgeLabel = commonStrings.newItems(formatCappedCount(badgeCount));
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${tab.label}، ${badgeLabel}` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-full pt-1 ${isSelected ? 'bg-accent-tint' : 'bg-transparent'}`}
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={21} color={color} />
      <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tab.label}
      </Text>
      <CountBadge count={badgeCount} className="absolute start-1/2 top-0 ms-2" />
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottomInset = useBottomInset();
  const { colors } = useTheme();
  const newCount = useTotalNewCount();

  function selectTab(index: number) {
    const route = state.routes[index];
    if (!route) return;
    playSelectionHaptic();
    // Lists listen for this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-4"
      style={{ paddingBottom: bottomInset }}
    >
      {/* Fades the rows that scroll past, which would otherwise show around the pill. */}
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        style={[shadows.floating, { height: TAB_BAR_HEIGHT }]}
        className="w-full max-w-[330px] flex-row rounded-full border border-line bg-card p-1"
      >
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={index === state.index}
            badgeCount={tab.routeName === 'my-searches' ? newCount : 0}
            onPress={() => selectTab(index)}
          />
        ))}
      </View>
    </View>
  );
}
