import { useState } from 'react';
import { View } from 'react-native';

import type { LocationSelection } from '@/features/catalog';
import { useSignInGate } from '@/features/session';
import { similarSearchStrings } from '@/i18n/searches';
import { QueryPlaceholder, Sheet, Skeleton } from '@/ui';

import { useSimilarSearchQuery } from '../queries';
import { SearchSummarySkeleton } from './SearchSummaryView';
import { SimilarSearchOffer } from './SimilarSearchOffer';

const offerSkeleton = (
  <View className="gap-3">
    <Skeleton className="my-1 h-3.5 w-4/5 rounded-sm" />
    <View className="rounded-xl border border-line p-3">
      <SearchSummarySkeleton />
    </View>
    <Skeleton className="my-1 h-3.5 w-1/2 self-center rounded-sm" />
    <Skeleton className="mb-14 h-[50px] rounded-lg" />
  </View>
);

interface SimilarSearchSheetProps {
  adId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers the search derived from an ad. It opens again for a guest who signed in to add it. */
export function SimilarSearchSheet({ adId, isOpen, onClose }: SimilarSearchSheetProps) {
  const [isReopened, setIsReopened] = useState(false);
  const [editedLocations, setEditedLocations] = useState<LocationSelection | null>(null);
  const isVisible = isOpen || isReopened;
  const query = useSimilarSearchQuery(adId, isVisible);
  const runWhenSignedIn = useSignInGate();

  function hideSheet() {
    setIsReopened(false);
    onClose();
  }

  function dismissSheet() {
    hideSheet();
    setEditedLocations(null);
  }

  function requireSession(action: () => void) {
    let hasActionRun = false;
    runWhenSignedIn(
      () => {
        hasActionRun = true;
        action();
      },
      () => setIsReopened(true),
    );
    // An open sheet would cover the Sign-in screen.
    if (!hasActionRun) hideSheet();
  }

  return (
    <Sheet isOpen={isVisible} onClose={dismissSheet} title={similarSearchStrings.title}>
      {query.data ? (
        <SimilarSearchOffer
          criteria={{ ...query.data, ...editedLocations }}
          onLocationsChange={setEditedLocations}
          requireSession={requireSession}
          onClose={dismissSheet}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={offerSkeleton} />
      )}
    </Sheet>
  );
}
