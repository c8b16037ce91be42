import { View } from 'react-native';

import { adStatsStrings } from '@/i18n/myAds';
import { Card, Icon, type IconName, Text } from '@/ui';

import { CountText } from './CountText';

/** Makes a tile one element for screen readers, read as its label and its count. */
function getGroupProps(label: string, count: number) {
  return { accessible: true, role: 'group', 'aria-label': `${label}: ${count}` } as const;
}

export function DemandTile({ searchCount }: { searchCount: number }) {
  return (
    <View
      {...getGroupProps(adStatsStrings.matchingSearches, searchCount)}
      className="flex-row items-center gap-3 rounded-xl bg-brand p-4"
    >
      <View className="size-12 items-center justify-center rounded-full bg-brand-deep">
        <Icon name="people" size={24} color="white" />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" color="white">
          {adStatsStrings.matchingSearches}
        </Text>
        <Text variant="caption" color="white">
          {adStatsStrings.matchingSearchesDetail}
        </Text>
      </View>
      <CountText count={searchCount} variant="display" color="white" />
    </View>
  );
}

interface CountTileProps {
  icon: IconName;
  label: string;
  count: number;
}

export function CountTile({ icon, label, count }: CountTileProps) {
  return (
    <Card {...getGroupProps(label, count)} className="flex-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <CountText count={count} variant="display" />
        <Icon name={icon} size={22} color="accent" />
      </View>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
    </Card>
  );
}
