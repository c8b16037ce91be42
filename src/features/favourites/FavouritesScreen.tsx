import { AdRowSkeleton } from '@/features/ads';
import { SignInPrompt, useIsSignedIn } from '@/features/session';
import { commonStrings } from '@/i18n/common';
import { favouriteStrings } from '@/i18n/favourites';
import { goToMarketplace } from '@/lib/navigation';
import { EmptyState, PagedList, Screen, ScreenHeader, ScrollContent } from '@/ui';

import { FavouriteRow } from './components/FavouriteRow';
import { useFavouritesQuery } from './queries';

function FavouriteList() {
  return (
    <PagedList
      pagedQuery={useFavouritesQuery()}
      renderItem={({ item }) => <FavouriteRow favourite={item} />}
      keyExtractor={(favourite) => favourite.ad.id}
      skeleton={<AdRowSkeleton />}
      emptyState={
        <EmptyState
          illustration="favourites"
          title={favouriteStrings.emptyTitle}
          message={favouriteStrings.emptyMessage}
          action={{ label: commonStrings.browseMarketplace, onPress: goToMarketplace }}
        />
      }
    />
  );
}

export function FavouritesScreen() {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <ScreenHeader title={favouriteStrings.title} />
      {isSignedIn ? (
        <FavouriteList />
      ) : (
        <ScrollContent>
          <SignInPrompt
            illustration="favourites"
            title={favouriteStrings.guestTitle}
            message={favouriteStrings.guestMessage}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
