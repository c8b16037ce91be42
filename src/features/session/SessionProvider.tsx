import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { Schemas } from '@/api';
import { configureApiClient } from '@/api/client';
import type { KeyValueStore } from '@/services/KeyValueStore';
import { useServices } from '@/services/ServicesContext';

import { CURRENT_USER_KEY, PERSONAL_KEY } from './queryKeys';

const DEVICE_ID_KEY = 'device-id';

interface Session {
  token: string | null;
  startSession: (token: string, user: Schemas['User']) => void;
  /** Removes the session and all personal data from this phone. It does not call the server. */
  endSession: () => void;
}

const SessionContext = createContext<Session | null>(null);

function getOrCreateDeviceId(preferences: KeyValueStore): string {
  const deviceId = preferences.getItem(DEVICE_ID_KEY) ?? randomUUID();
  preferences.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function SessionProvider({ children }: PropsWithChildren) {
  const { apiUrl, media, sessionTokenStore, storage } = useServices();
  const queryClient = useQueryClient();
  const [token, setToken] = useState(() => sessionTokenStore.getToken());
  // Requests that start before the next render already need the new token.
  const tokenRef = useRef(token);

  const startSession = useCallback(
    (newToken: string, user: Schemas['User']) => {
      sessionTokenStore.saveToken(newToken);
      tokenRef.current = newToken;
      setToken(newToken);
      // Lists depend on the viewer, who may have blocked advertisers.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(CURRENT_USER_KEY, user);
    },
    [queryClient, sessionTokenStore],
  );

  const endSession = useCallback(() => {
    tokenRef.current = null;
    setToken(null);
    void sessionTokenStore.deleteToken();
    queryClient.removeQueries({ queryKey: PERSONAL_KEY });
    queryClient.getMutationCache().clear();
    void queryClient.resetQueries({ predicate: (query) => !query.meta?.isEssential });
    storage.cache.clear();
    void Image.clearDiskCache();
  }, [queryClient, sessionTokenStore, storage]);

  // A layout effect runs before the passive effects in which queries start.
  useLayoutEffect(
    () =>
      configureApiClient({
        apiUrl,
        deviceId: getOrCreateDeviceId(storage.preferences),
        getSessionToken: () => tokenRef.current,
        onSessionRevoked: endSession,
      }),
    [apiUrl, endSession, storage],
  );

  // Personal data can reach a guest's cache from a mutation that settles after sign-out, or from
  // a phone backup, which restores the stored cache without the token.
  useLayoutEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ query }) => {
        if (tokenRef.current !== null || query.state.data === undefined) return;
        if (matchQuery({ queryKey: PERSONAL_KEY }, query)) query.reset();
      }),
    [queryClient],
  );

  // An effect, because an open editor keeps writing its draft until it unmounts.
  useEffect(() => {
    if (token !== null) return;
    storage.drafts.clear();
    media.deleteLocalFiles();
  }, [media, storage, token]);

  const session = useMemo(
    () => ({ token, startSession, endSession }),
    [token, startSession, endSession],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor.');
  return session;
}

export function useIsSignedIn(): boolean {
  return useSession().token !== null;
}
