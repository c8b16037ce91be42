import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import times from 'lodash/times';

import { ApiError } from './ApiError';
import { serializeCache, hasOfflineData } from './cachePersistence';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function persistAndRestore(queryClient: QueryClient): QueryClient {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: hasOfflineData });
  const serializedCache = serializeCache({ clientState, timestamp: 0, buster: '' });
  const restoredClient = createQueryClient();
  hydrate(restoredClient, JSON.parse(serializedCache).clientState);
  return restoredClient;
}

async function createClientWithFailedRefetch(error: ApiError): Promise<QueryClient> {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['ad'], 'cached ad');
  await queryClient.prefetchQuery({ queryKey: ['ad'], queryFn: () => Promise.reject(error) });
  return queryClient;
}

test('data whose refetch found no network is restored', async () => {
  const error = new ApiError(null, { code: 'network_unavailable', message: '' });

  const restoredClient = persistAndRestore(await createClientWithFailedRefetch(error));

  expect(restoredClient.getQueryData(['ad'])).toBe('cached ad');
});

test('data that the server no longer has is not restored', async () => {
  const error = new ApiError(404, { code: 'not_found', message: '' });

  const restoredClient = persistAndRestore(await createClientWithFailedRefetch(error));

  expect(restoredClient.getQueryData(['ad'])).toBeUndefined();
});

test('a long list is restored with its first two pages', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['list'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });

  expect(persistAndRestore(queryClient).getQueryData(['list'])).toEqual({
    pages: [1, 2],
    pageParams: [null, 'b'],
  });
});

test('an essential query outlasts any number of newer queries', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey: ['catalog'],
    queryFn: () => 'catalog',
    meta: { isEssential: true },
  });
  times(200, (index) =>
    queryClient.setQueryData(['ad', index], index, { updatedAt: Date.now() + 1 }),
  );

  expect(persistAndRestore(queryClient).getQueryData(['catalog'])).toBe('catalog');
});
