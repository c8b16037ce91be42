import { router, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { limits } from '@/api';
import { AlertBell, AlertsOffNotice } from '@/features/alerts';
import { useIsSignedIn } from '@/features/session';
import { commonStrings } from '@/i18n/common';
import { mySearchesStrings } from '@/i18n/searches';
import { GUTTER } from '@/theme';
import {
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
  useBottomClearance,
  useRefreshControl,
} from '@/ui';

import { SearchCard, SearchCardSkeleton } from './components/SearchCard';
import { openSearchEditor } from './navigation';
import { useSearchesQuery } from './queries';

const skeleton = (
  <View className="gap-3">
    <SearchCardSkeleton />
    <SearchCardSkeleton />
    <SearchCardSkeleton />
  </View>
);

function NoSearches() {
  const signInAction = { label: commonStrings.signIn, onPress: () => router.navigate('/sign-in') };
  return (
    <EmptyState
      illustration="alerts"
      title={mySearchesStrings.emptyTitle}
      message={mySearchesStrings.emptyMessage}
      action={{ label: mySearchesStrings.create, icon: 'add', onPress: () => openSearchEditor() }}
      secondaryAction={useIsSignedIn() ? undefined : signInAction}
    />
  );
}

function SearchList() {
  const query = useSearchesQuery();
  const searches = query.data;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingTop: 8,
        paddingBottom: useBottomClearance(),
      }}
    >
      {!searches && <QueryPlaceholder query={query} skeleton={skeleton} />}
      {searches?.length === 0 && <NoSearches />}
      {searches && searches.length > 0 && (
        <>
          <AlertsOffNotice />
          {searches.map((search) => (
            <SearchCard key={search.id} search={search} />
          ))}
          <Text variant="caption" color="muted" align="center">
            {mySearchesStrings.usage(searches.length, limits.maxSearchesPerUser)}
          </Text>
        </>
      )}
    </ScrollView>
  );
}

export function MySearchesScreen() {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <TabHeader
        title={commonStrings.tabs.searches}
        actions={
          <>
            {isSignedIn && <AlertBell />}
            <IconButton
              icon="add"
              variant="accent"
              label={mySearchesStrings.add}
              onPress={() => openSearchEditor()}
            />
          </>
        }
      />
      {isSignedIn ? (
        <SearchList />
      ) : (
        <ScrollContent>
          <NoSearches />
        </ScrollContent>
      )}
    </Screen>
  );
}
