import { SignInPrompt, useIsSignedIn } from '@/features/session';
import { mySearchesStrings } from '@/i18n/searches';
import { Card, EmptyState, QueryPlaceholder, ScrollContent } from '@/ui';

import { goToMySearches } from '../navigation';
import { useSearchesQuery } from '../queries';
import { SearchSummarySkeleton } from './SearchSummaryView';

const skeleton = (
  <Card className="p-4">
    <SearchSummarySkeleton />
  </Card>
);

function PlaceholderContent() {
  const query = useSearchesQuery();
  if (!useIsSignedIn()) {
    return (
      <SignInPrompt
        illustration="search"
        title={mySearchesStrings.signInTitle}
        message={mySearchesStrings.signInMessage}
      />
    );
  }
  if (!query.data || query.isFetching) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      illustration="unavailable"
      title={mySearchesStrings.missingTitle}
      message={mySearchesStrings.missingMessage}
      action={{ label: mySearchesStrings.manage, onPress: goToMySearches }}
    />
  );
}

/** The body of a screen whose search is unavailable: guest, loading, offline, error or deleted. */
export function SearchPlaceholder() {
  return (
    <ScrollContent>
      <PlaceholderContent />
    </ScrollContent>
  );
}
