import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/ui';

import { HERO_OVERLAP, useHeroHeight } from '../heroLayout';
import { HeroHeader } from './HeroHeader';

export function AdDetailSkeleton() {
  const heroHeight = useHeroHeight();
  return (
    <View className="flex-1 overflow-hidden bg-page">
      <SkeletonGroup>
        <View className="bg-line" style={{ height: heroHeight }} />
        <View className="rounded-t-2xl bg-page px-4 pt-4" style={{ marginTop: -HERO_OVERLAP }}>
          <Skeleton className="my-[7px] h-7 w-40 rounded-sm" />
          <Skeleton className="my-1.5 h-5 w-56 rounded-sm" />
          <Skeleton className="my-1 h-3.5 w-44 rounded-sm" />
          <Skeleton className="mt-5 h-[100px] rounded-xl" />
          <Skeleton className="mt-5 h-40 rounded-xl" />
        </View>
      </SkeletonGroup>
      <HeroHeader title="" isOpaque={false} />
    </View>
  );
}
