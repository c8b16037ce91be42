import { useState } from 'react';

import { useCatalog } from '@/features/catalog';
import { mySearchesStrings, resultsStrings } from '@/i18n/searches';
import { goBack } from '@/lib/navigation';
import { IconButton, Screen, ScreenHeader, Text } from '@/ui';

import { ResultSections } from './components/ResultSections';
import { SearchMenu } from './components/SearchMenu';
import { SearchPlaceholder } from './components/SearchPlaceholder';
import { getSearchCriteria, type SavedSearch } from './criteria';
import { formatSummaryDetails, summarizeSearch } from './summary';
import { useRouteSearch } from './useRouteSearch';

function SearchResults({ search }: { search: SavedSearch }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const summary = summarizeSearch(useCatalog(), search);

  return (
    <Screen>
      <ScreenHeader
        title={summary.title}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={mySearchesStrings.menu(summary.title)}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <Text
        variant="detail"
        color="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="-mt-2 mb-3 pe-4 ps-14"
      >
        {formatSummaryDetails(summary)}
      </Text>
      {/* Editing the criteria starts a new visit, without the marks of this one. */}
      <ResultSections key={JSON.stringify(getSearchCriteria(search))} search={search} />
      <SearchMenu
        search={search}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={goBack}
      />
    </Screen>
  );
}

export function SearchResultsScreen() {
  const search = useRouteSearch();
  if (search) return <SearchResults search={search} />;
  return (
    <Screen>
      <ScreenHeader title={resultsStrings.title} />
      <SearchPlaceholder />
    </Screen>
  );
}
