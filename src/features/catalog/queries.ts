import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import memoize from 'lodash/memoize';

import { apiClient } from '@/api';

import { Catalog } from './Catalog';
import type { CatalogData } from './types';

const CATALOG_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const EMPTY_CATALOG_DATA: CatalogData = { governorates: [], makes: [] };

// Every card reads the catalog, and all of them share one set of indexes.
const buildCatalog = memoize((data: CatalogData) => new Catalog(data));

const catalogQueryOptions = queryOptions({
  queryKey: ['catalog'],
  queryFn: async () => (await apiClient.get<CatalogData>('/catalog')).data,
  staleTime: CATALOG_STALE_TIME_MS,
  meta: { isEssential: true },
});

export function useCatalogQuery() {
  return useQuery(catalogQueryOptions);
}

export function useCatalog(): Catalog {
  return buildCatalog(useCatalogQuery().data ?? EMPTY_CATALOG_DATA);
}

/**
 * Returns a GET function for responses that hold catalog ids. It resolves once the catalog is
 * cached too and fails if the catalog fails, so that no screen renders empty names.
 */
export function useFetchWithCatalog() {
  const queryClient = useQueryClient();
  return async <Data>(url: string, config?: AxiosRequestConfig): Promise<Data> => {
    const [response] = await Promise.all([
      apiClient.get<Data>(url, config),
      // The calling query has its own retries.
      queryClient.ensureQueryData({ ...catalogQueryOptions, retry: false }),
    ]);
    return response.data;
  };
}
