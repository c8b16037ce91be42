import compact from 'lodash/compact';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useCatalog } from '@/features/catalog';
import { commonStrings } from '@/i18n/common';
import { formatCappedCount } from '@/i18n/format';
import { mySearchesStrings } from '@/i18n/searches';
import { playSelectionHaptic } from '@/lib/haptics';
import { durations } from '@/theme';
import {
  Badge,
  Card,
  directionalIcons,
  Icon,
  IconButton,
  PressableCard,
  Skeleton,
  Text,
} from '@/ui';

import type { SavedSearch } from '../criteria';
import { openSearchResults } from '../navigation';
import { formatSummarySentence, summarizeSearch } from '../summary';
import { SearchMenu } from './SearchMenu';
import { SearchSummarySkeleton, SearchSummaryView } from './SearchSummaryView';

const BODY_CLASS = 'p-3.5 pb-3';
const FOOTER_CLASS = 'min-h-11 flex-row items-center gap-1.5 border-t border-line px-3.5 py-1.5';

export function SearchCard({ search }: { search: SavedSearch }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const summary = summarizeSearch(useCatalog(), search);
  const { alertsOn, newCount } = search;
  const newLabel = newCount > 0 && commonStrings.newItems(formatCappedCount(newCount));
  const alertLabel = alertsOn ? mySearchesStrings.alertsOn : mySearchesStrings.alertsOff;
  const alertColor = alertsOn ? 'accent' : 'muted';

  return (
    <>
      <PressableCard
        testID="search-card"
        aria-label={compact([formatSummarySentence(summary), newLabel, alertLabel]).join('، ')}
        onPress={() => openSearchResults(search.id)}
        onLongPress={() => {
          playSelectionHaptic();
          setIsMenuOpen(true);
        }}
        overlay={
          <View className="absolute end-1 top-1.5">
            <IconButton
              icon="ellipsis-horizontal"
              color="secondary"
              label={mySearchesStrings.menu(summary.title)}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        }
      >
        <View className={BODY_CLASS}>
          <SearchSummaryView summary={summary} locationLineCount={2} hasCornerButton />
        </View>
        <View className={FOOTER_CLASS}>
          <Icon
            name={alertsOn ? 'notifications' : 'notifications-off-outline'}
            size={16}
            color={alertColor}
          />
          <Text variant="captionStrong" color={alertColor} className="flex-1">
            {alertLabel}
          </Text>
          {newLabel ? (
            <Animated.View key={newCount} entering={ZoomIn.duration(durations.medium)}>
              <Badge tone="highlight" icon="sparkles" label={newLabel} />
            </Animated.View>
          ) : (
            <Text variant="caption" color="muted">
              {mySearchesStrings.nothingNew}
            </Text>
          )}
          <Icon name={directionalIcons.next} size={16} color="muted" />
        </View>
      </PressableCard>
      <SearchMenu search={search} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

export function SearchCardSkeleton() {
  return (
    <Card>
      <View className={BODY_CLASS}>
        <SearchSummarySkeleton />
      </View>
      <View className={FOOTER_CLASS}>
        <Skeleton className="h-3 w-24 rounded-sm" />
      </View>
    </Card>
  );
}
