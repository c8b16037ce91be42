import { useQuery } from '@tanstack/react-query';
import memoize from 'lodash/memoize';

import { apiClient } from '@/api';

import { Catalog } from './Catalog';
import type { CatalogData } from './types';

const CATALOG_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const EMPTY_CATALOG_DATA: CatalogData = { governorates: [], makes: [] };

// Every card reads the catalog, and all of them share one set of indexes.
const buildCatalog = memoize((data: CatalogData) => new Catalog(data));

export function useCatalogQuery() {
  return useQuery({
    queryKey: ['catalog'],
    queryFn: async () => (await apiClient.get<CatalogData>('/catalog')).data,
    staleTime: CATALOG_STALE_TIME_MS,
    meta: { isEssential: true },
  });
}

export function useCatalog(): Catalog {
  return buildCatalog(useCatalogQuery().data ?? EMPTY_CATALOG_DATA);
}
