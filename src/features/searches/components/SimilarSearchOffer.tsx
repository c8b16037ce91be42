import isEqual from 'lodash/isEqual';
import { View } from 'react-native';

import { hasErrorCode, limits } from '@/api';
import { type LocationSelection, useCatalog } from '@/features/catalog';
import { getErrorMessage } from '@/i18n/errors';
import { mySearchesStrings, searchEditorStrings, similarSearchStrings } from '@/i18n/searches';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { Button, Notice, Text } from '@/ui';

import { getSearchCriteria, type SearchCriteria } from '../criteria';
import { goToMySearches, openSearchEditor, openSearchResults } from '../navigation';
import { useCreateSearchMutation, useIsAtSearchLimit, useSearchesQuery } from '../queries';
import { summarizeSearch } from '../summary';
import { LiveCount } from './LiveCount';
import { LocationChips } from './LocationChips';
import { SearchSummaryView } from './SearchSummaryView';

interface SimilarSearchOfferProps {
  criteria: SearchCriteria;
  onLocationsChange: (locations: LocationSelection) => void;
  /** Runs `action` for a signed-in user, and sends a guest to Sign-in. */
  requireSession: (action: () => void) => void;
  onClose: () => void;
}

/** The content of SimilarSearchSheet, once the derived criteria have loaded. */
export function SimilarSearchOffer({
  criteria,
  onLocationsChange,
  requireSession,
  onClose,
}: SimilarSearchOfferProps) {
  const summary = summarizeSearch(useCatalog(), criteria);
  const creation = useCreateSearchMutation();
  const searches = useSearchesQuery().data;
  const isAtLimit = useIsAtSearchLimit() || hasErrorCode(creation.error, 'search_limit_reached');
  const savedSearch =
    creation.data?.search ??
    searches?.find((search) => isEqual(getSearchCriteria(search), criteria));
  // A property search must keep a location.
  const isAreaRemovable =
    criteria.category === 'car' && criteria.areaIds.length > 0 && !creation.data;

  function addSearch() {
    creation.mutate(criteria, { onSuccess: playSuccessHaptic, onError: playErrorHaptic });
  }

  function closeAndNavigate(navigate: () => void) {
    onClose();
    navigate();
  }

  function renderActions() {
    if (savedSearch) {
      const isNew = creation.data?.isNew ?? false;
      return (
        <>
          <Notice
            icon="checkmark-circle"
            message={isNew ? similarSearchStrings.added : searchEditorStrings.alreadySaved}
          />
          <Button
            label={similarSearchStrings.showResults}
            onPress={() => closeAndNavigate(() => openSearchResults(savedSearch.id))}
          />
        </>
      );
    }
    if (isAtLimit) {
      return (
        <>
          <Notice
            tone="warning"
            title={mySearchesStrings.limitTitle(limits.maxSearchesPerUser)}
            message={mySearchesStrings.limitMessage}
          />
          <Button
            label={mySearchesStrings.manage}
            onPress={() => closeAndNavigate(goToMySearches)}
          />
        </>
      );
    }
    return (
      <>
        {creation.error && <Notice tone="danger" message={getErrorMessage(creation.error)} />}
        <Button
          label={similarSearchStrings.add}
          icon="notifications"
          isLoading={creation.isPending}
          onPress={() => requireSession(addSearch)}
        />
        <Button
          label={similarSearchStrings.customize}
          variant="plain"
          isCompact
          onPress={() => closeAndNavigate(() => openSearchEditor(criteria))}
        />
      </>
    );
  }

  return (
    <>
      <Text variant="detail" color="secondary">
        {similarSearchStrings.introduction}
      </Text>
      <View className="rounded-xl border border-line p-3">
        <SearchSummaryView summary={isAreaRemovable ? { ...summary, location: '' } : summary}>
          {isAreaRemovable && (
            <View className="mt-1 flex-row">
              <LocationChips value={criteria} onChange={onLocationsChange} />
            </View>
          )}
        </SearchSummaryView>
      </View>
      <LiveCount criteria={criteria} />
      {renderActions()}
    </>
  );
}
