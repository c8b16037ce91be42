import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Skeleton, Text } from '@/ui';

import type { SearchSummary } from '../summary';

interface SearchSummaryViewProps {
  summary: SearchSummary;
  /** Limits the list of locations where space is short. */
  locationLineCount?: number;
  /** Leaves room beside the title for a button that is drawn over it. */
  hasCornerButton?: boolean;
}

/** `children` follow the badges of the conditions. */
export function SearchSummaryView({
  summary: { icon, title, location, conditions },
  locationLineCount,
  hasCornerButton = false,
  children,
}: PropsWithChildren<SearchSummaryViewProps>) {
  return (
    <View className="flex-row gap-3">
      <Avatar icon={icon} />
      <View className="flex-1">
        <View className={hasCornerButton ? 'pe-8' : 'pe-0'}>
          <Text variant="bodyStrong">{title}</Text>
          {location !== '' && (
            <Text variant="detail" color="secondary" numberOfLines={locationLineCount}>
              {location}
            </Text>
          )}
        </View>
        {conditions.length > 0 && (
          <View className="mt-2 flex-row flex-wrap gap-1.5">
            {conditions.map((condition) => (
              <Badge key={condition} label={condition} />
            ))}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

export function SearchSummarySkeleton() {
  return (
    <View className="flex-row gap-3">
      <Skeleton className="size-11 rounded-full" />
      <View className="flex-1">
        <Skeleton className="my-1 h-[18px] w-1/2 rounded-sm" />
        <Skeleton className="my-1 h-3.5 w-2/3 rounded-sm" />
        <Skeleton className="mt-2 h-[27px] w-24 rounded-lg" />
      </View>
    </View>
  );
}
