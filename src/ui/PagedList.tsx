import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ActivityIndicator, RefreshControl, ScrollView, View } from 'react-native';

import { type PagedQuery, useIsOnline } from '@/api';
import { commonStrings } from '@/i18n/common';
import { GUTTER, useTheme } from '@/theme';

import { Button } from './Button';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Text } from './Text';
import { useBottomClearance } from './useBottomClearance';

/** Pull to refresh. Its spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, the refetch is paused until the network returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

function NextPageStatus({ query }: Pick<PagedQuery<unknown>, 'query'>) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={colors.accent}
        aria-label={commonStrings.loading}
        className="py-6"
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="mt-4 flex-row items-center justify-between gap-3 rounded-xl bg-card p-3 ps-4">
      <Text variant="detail" color="secondary" className="shrink">
        {commonStrings.nextPageFailed}
      </Text>
      <Button
        label={commonStrings.retry}
        variant="tinted"
        isCompact
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

function RowSeparator() {
  return <View className="h-3.5" />;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'extraData' | 'testID'
> {
  pagedQuery: PagedQuery<Item>;
  /** One row's skeleton. */
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const SKELETON_ROW_INDEXES = [0, 1, 2, 3];

/** A list with all of its states: loading, error, offline, empty, refresh and the next page. */
export function PagedList<Item>({
  pagedQuery: { items, query, refresh },
  skeleton,
  emptyState,
  header,
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(refresh);
  const padding = { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: useBottomClearance() };

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (items.length === 0) {
    const skeletonRows = (
      <View className="gap-3.5">
        {SKELETON_ROW_INDEXES.map((index) => (
          <View key={index}>{skeleton}</View>
        ))}
      </View>
    );
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, ...padding }}
      >
        {header}
        {query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeletonRows} />}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      // New rows arrive at the top, where the default would leave them above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}
