import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { goBack } from '@/lib/navigation';

import { directionalIcons } from './Icon';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

/** The page colour, the status bar's inset and the offline banner. */
export function Screen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <View className="min-h-16 flex-row items-center gap-1 pe-3.5 ps-4">
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, actions }: HeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton icon={directionalIcons.back} label={commonStrings.back} onPress={goBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
