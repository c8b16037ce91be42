import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PagedQuery } from '@/api';
import { SignInPrompt, useIsSignedIn, useSignInGate } from '@/features/session';
import { myAdsStrings } from '@/i18n/myAds';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { EmptyState, IconButton, PagedList, Screen, ScrollContent, TabHeader } from '@/ui';

import { ReferenceSearchBox, StateFilter } from './components/FilterControls';
import { OwnAdCard, OwnAdCardSkeleton } from './components/OwnAdCard';
import { type OpenSheet, OwnAdSheets } from './components/OwnAdSheets';
import { openNewAd } from './navigation';
import { type OwnAdFilter, useOwnAdsQuery } from './queries';
import { extractReferenceNumber } from './referenceNumber';
import { useOwnAdActions } from './useOwnAdActions';

interface NoAdsProps {
  filter: OwnAdFilter;
  onClearFilter: () => void;
  onPostAd: () => void;
}

function NoAds({ filter: { state, referenceNumber }, onClearFilter, onPostAd }: NoAdsProps) {
  if (!state && !referenceNumber) {
    return (
      <EmptyState
        illustration="post"
        title={myAdsStrings.emptyTitle}
        message={myAdsStrings.emptyMessage}
        action={{ label: myAdsStrings.postFirstAd, icon: 'add', onPress: onPostAd }}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={state ? myAdsStrings.noAdsInStateTitle : myAdsStrings.referenceNotFoundTitle}
      message={state ? myAdsStrings.noAdsInStateMessage : myAdsStrings.referenceNotFoundMessage}
      action={{ label: myAdsStrings.showAll, onPress: onClearFilter }}
    />
  );
}

/** A tab stays mounted, so returning to it would otherwise keep old counts. */
function useRefetchOnFocus(query: PagedQuery<unknown>['query']) {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(() => {
    if (query.isStale) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isFocused) refetchIfStale();
  }, [isFocused]);
}

function OwnAdList({ onPostAd }: { onPostAd: () => void }) {
  const [state, setState] = useState<OwnAdFilter['state']>();
  /** Null while the search box is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const isSearching = searchText !== null;
  const referenceNumber = useDebouncedValue(extractReferenceNumber(searchText ?? ''));
  const filter = isSearching ? { referenceNumber } : { state };
  const ownAds = useOwnAdsQuery(filter);
  const actions = useOwnAdActions();
  useRefetchOnFocus(ownAds.query);
  const canFilter = ownAds.items.length > 0 || state !== undefined;

  function clearFilter() {
    setState(undefined);
    setSearchText(null);
  }

  return (
    <>
      {isSearching && (
        <ReferenceSearchBox text={searchText} onChange={setSearchText} onClose={clearFilter} />
      )}
      {!isSearching && (canFilter || ownAds.query.isLoading) && (
        <StateFilter state={state} onChange={setState} onSearch={() => setSearchText('')} />
      )}
      <PagedList
        // Another filter starts from the top.
        key={JSON.stringify(filter)}
        pagedQuery={ownAds}
        keyExtractor={(ad) => ad.id}
        renderItem={({ item }) => (
          <OwnAdCard ad={item} actions={actions} onOpenSheet={setOpenSheet} />
        )}
        skeleton={<OwnAdCardSkeleton />}
        emptyState={<NoAds filter={filter} onClearFilter={clearFilter} onPostAd={onPostAd} />}
      />
      {openSheet && <OwnAdSheets openSheet={openSheet} onChange={setOpenSheet} actions={actions} />}
    </>
  );
}

export function MyAdsScreen() {
  const runWhenSignedIn = useSignInGate();
  const postAd = () => runWhenSignedIn(openNewAd);

  return (
    <Screen>
      <TabHeader
        title={myAdsStrings.title}
        actions={
          <IconButton icon="add" variant="accent" label={myAdsStrings.postAd} onPress={postAd} />
        }
      />
      {useIsSignedIn() ? (
        <OwnAdList onPostAd={postAd} />
      ) : (
        <ScrollContent>
          <SignInPrompt
            illustration="post"
            title={myAdsStrings.emptyTitle}
            message={myAdsStrings.guestMessage}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
