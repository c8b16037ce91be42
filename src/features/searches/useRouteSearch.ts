import { useLocalSearchParams } from 'expo-router';

import type { SavedSearch } from './criteria';
import { useSearchesQuery } from './queries';

/** The saved search that the route's `id` names, once the user's searches hold it. */
export function useRouteSearch(): SavedSearch | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSearchesQuery().data?.find((search) => search.id === id);
}
