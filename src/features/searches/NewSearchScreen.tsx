import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { limits } from '@/api';
import { useIsSignedIn, useSignInGate } from '@/features/session';
import { mySearchesStrings, searchEditorStrings } from '@/i18n/searches';
import { EmptyState, Screen, ScreenHeader, ScrollContent, useToast } from '@/ui';

import { SearchForm } from './components/SearchForm';
import type { SearchCriteria } from './criteria';
import { goToMySearches, parseCriteriaParameter } from './navigation';
import { searchKeys, useCreateSearchMutation, useIsAtSearchLimit } from './queries';

export function NewSearchScreen() {
  const params = useLocalSearchParams<{ criteria?: string }>();
  const queryClient = useQueryClient();
  const toast = useToast();
  const runWhenSignedIn = useSignInGate();
  const creation = useCreateSearchMutation();
  const savedSearchId = creation.data?.search.id;

  // A guest has filled in the form before their searches are known, and must not lose it.
  const [wasOpenedSignedIn] = useState(useIsSignedIn());
  const isAtLimit = useIsAtSearchLimit() && wasOpenedSignedIn && creation.isIdle;

  // Navigation runs in an effect, after the render that disables DiscardGuard.
  useEffect(() => {
    if (savedSearchId) router.replace(`/searches/${savedSearchId}`);
  }, [savedSearchId]);

  function saveSearch(criteria: SearchCriteria) {
    // The second tap of a double tap can precede the render that disables the button.
    if (queryClient.isMutating({ mutationKey: searchKeys.creation }) > 0) return;
    creation.mutate(criteria, {
      onSuccess: ({ isNew }) =>
        toast.showSuccess(isNew ? searchEditorStrings.created : searchEditorStrings.alreadySaved),
      onError: toast.showError,
    });
  }

  return (
    <Screen>
      <ScreenHeader title={searchEditorStrings.newTitle} />
      {isAtLimit ? (
        <ScrollContent>
          <EmptyState
            illustration="search"
            title={mySearchesStrings.limitTitle(limits.maxSearchesPerUser)}
            message={mySearchesStrings.limitMessage}
            action={{ label: mySearchesStrings.manage, onPress: goToMySearches }}
          />
        </ScrollContent>
      ) : (
        <SearchForm
          initialCriteria={parseCriteriaParameter(params.criteria)}
          submitLabel={searchEditorStrings.create}
          isSaving={creation.isPending}
          isSaved={creation.isSuccess}
          onSubmit={(criteria) => runWhenSignedIn(() => saveSearch(criteria))}
        />
      )}
    </Screen>
  );
}
