import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { commonStrings } from '@/i18n/common';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={1.3} className="shrink">
        {commonStrings.offlineBanner}
      </Text>
    </View>
  );
}
