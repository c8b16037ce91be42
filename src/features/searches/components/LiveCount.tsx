import { View } from 'react-native';

import { liveCountStrings } from '@/i18n/searches';
import { Icon, Text } from '@/ui';

import type { SearchCriteria } from '../criteria';
import { useSearchPreviewQuery } from '../queries';

function StatusLine({ message }: { message: string }) {
  return (
    <Text variant="detail" color="muted" align="center">
      {message}
    </Text>
  );
}

function Counts({ criteria }: { criteria: SearchCriteria }) {
  const { data, isError, isPaused, isPlaceholderData } = useSearchPreviewQuery(criteria);
  if (isError || isPaused) return <StatusLine message={liveCountStrings.unavailable} />;
  if (!data) return <StatusLine message={liveCountStrings.counting} />;

  const color = data.matchCount > 0 && !isPlaceholderData ? 'accent' : 'secondary';
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-3">
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name={data.matchCount > 0 ? 'sparkles' : 'time-outline'} size={15} color={color} />
        <Text variant="label" color={color} className="shrink">
          {liveCountStrings.matches(data.matchCount)}
        </Text>
      </View>
      {data.nearMatchCount > 0 && (
        <Text variant="caption" color="secondary">
          {liveCountStrings.nearMatches(data.nearMatchCount)}
        </Text>
      )}
    </View>
  );
}

/** How many ads match `criteria` now, and how many are near. Null criteria show a hint. */
export function LiveCount({ criteria }: { criteria: SearchCriteria | null }) {
  return (
    <View aria-live="polite">
      {criteria ? <Counts criteria={criteria} /> : <StatusLine message={liveCountStrings.hint} />}
    </View>
  );
}
