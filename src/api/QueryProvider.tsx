import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { ApiError } from './ApiError';
import { serializeCache, hasOfflineData } from './cachePersistence';

/** Increase when a cached response changes shape, so that older caches are discarded. */
const CACHE_VERSION = '1';
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;

// By default NetInfo sends a request to Google every minute on iOS. `isConnected` needs none.
NetInfo.configure({ reachabilityShouldRun: () => false });

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
      },
      // Offline, a write fails at once with a message instead of running later unannounced.
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { cache } = useServices().storage;
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({ storage: cache, serialize: serializeCache }),
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: { shouldDehydrateQuery: hasOfflineData },
  }));

  useEffect(
    () => NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    [],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
