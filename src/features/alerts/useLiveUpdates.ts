import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { io } from 'socket.io-client';

import { restartQueries, useIsOnline } from '@/api';
import { searchKeys } from '@/features/searches';
import { useServices } from '@/services/ServicesContext';

import { alertKeys } from './queries';

function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Refetches badges, results and the inbox when the server reports that they changed. */
export function useLiveUpdates(sessionToken: string): void {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isInForeground || !isOnline) return;

    function refetchAlertData() {
      void restartQueries(queryClient, searchKeys.all);
      void restartQueries(queryClient, alertKeys.all);
    }

    const socket = io(apiUrl, { transports: ['websocket'], auth: { token: sessionToken } });
    socket.on('alerts_changed', refetchAlertData);
    // The server does not repeat the events that it emitted while the socket was closed.
    socket.on('connect', refetchAlertData);
    return () => void socket.disconnect();
  }, [apiUrl, isInForeground, isOnline, queryClient, sessionToken]);
}
