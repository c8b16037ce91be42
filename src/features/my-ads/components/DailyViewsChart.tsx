import { View } from 'react-native';

import { formatNumber } from '@/i18n/format';
import { adStatsStrings } from '@/i18n/myAds';
import { Card, Text } from '@/ui';

import type { AdStats } from '../queries';

const MAX_BAR_HEIGHT = 88;
/** A day without views keeps a visible baseline. */
const MIN_BAR_HEIGHT = 4;
/** Seven captions share the width, so they shrink to fit instead of wrapping. */
const CAPTION_PROPS = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

/** `day` is a Kuwait calendar date, which Date parses as midnight in UTC. */
function getWeekdayName(day: string): string {
  return adStatsStrings.weekdays[new Date(day).getUTCDay()] ?? '';
}

/** Time runs from right to left, as the text does, and ends with today. */
export function DailyViewsChart({ stats }: { stats: AdStats }) {
  const { dailyViews, viewCountLast7Days } = stats;
  const maxViewCount = Math.max(1, ...dailyViews.map(({ viewCount }) => viewCount));

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="bodyStrong" className="shrink">
          {adStatsStrings.recentViews}
        </Text>
        <Text variant="title">{formatNumber(viewCountLast7Days)}</Text>
      </View>
      <View className="-mx-1 flex-row items-end">
        {dailyViews.map(({ day, viewCount }, index) => {
          const isToday = index === dailyViews.length - 1;
          const dayName = isToday ? adStatsStrings.today : getWeekdayName(day);
          const height = Math.max(MIN_BAR_HEIGHT, (viewCount / maxViewCount) * MAX_BAR_HEIGHT);
          const colorClass = viewCount === 0 ? 'bg-line-strong' : 'bg-accent';
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={adStatsStrings.dailyViews(dayName, viewCount)}
              className="flex-1 gap-1"
            >
              <Text variant="captionStrong" color="secondary" {...CAPTION_PROPS}>
                {formatNumber(viewCount)}
              </Text>
              <View
                className={`mx-1.5 rounded-sm ${colorClass} ${isToday ? 'opacity-100' : 'opacity-60'}`}
                style={{ height }}
              />
              <Text
                variant={isToday ? 'captionStrong' : 'caption'}
                color={isToday ? 'accent' : 'muted'}
                {...CAPTION_PROPS}
              >
                {dayName}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
