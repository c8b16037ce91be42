import { router } from 'expo-router';
import { useEffect } from 'react';

import { searchEditorStrings } from '@/i18n/searches';
import { Screen, ScreenHeader, useToast } from '@/ui';

import { SearchForm } from './components/SearchForm';
import { SearchPlaceholder } from './components/SearchPlaceholder';
import type { SavedSearch } from './criteria';
import { useUpdateSearchMutation } from './queries';
import { useRouteSearch } from './useRouteSearch';

function SavedSearchForm({ search }: { search: SavedSearch }) {
  const toast = useToast();
  const update = useUpdateSearchMutation(search.id);

  // Navigation runs in an effect, after the render that disables DiscardGuard.
  useEffect(() => {
    if (update.isSuccess) router.dismissTo(`/searches/${search.id}`);
  }, [update.isSuccess, search.id]);

  return (
    <SearchForm
      initialCriteria={search}
      submitLabel={searchEditorStrings.update}
      isSaving={update.isPending}
      isSaved={update.isSuccess}
      onSubmit={(criteria) =>
        update.mutate(criteria, {
          onSuccess: () => toast.showSuccess(searchEditorStrings.updated),
          onError: toast.showError,
        })
      }
    />
  );
}

export function EditSearchScreen() {
  const search = useRouteSearch();
  return (
    <Screen>
      <ScreenHeader title={searchEditorStrings.editTitle} />
      {search ? <SavedSearchForm search={search} /> : <SearchPlaceholder />}
    </Screen>
  );
}
