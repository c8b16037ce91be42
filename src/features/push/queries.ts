import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient, type Schemas } from '@/api';
import { PERSONAL_KEY } from '@/features/session';
import type { PushGateway, PushPermission } from '@/services/PushGateway';
import { useServices } from '@/services/ServicesContext';

const PERMISSION_KEY = ['push-permission'] as const;
const REGISTRATION_KEY = [...PERSONAL_KEY, 'push-registration'] as const;

/** Read again on every return to the foreground, since the system settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  }).data;
}

/** Returns a function that shows the system prompt, if the system can still show it. */
export function useRequestPushPermission(): () => void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    async mutationFn() {
      if ((await pushGateway.getPermission()) === 'requestable') await pushGateway.register();
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
      void queryClient.invalidateQueries({ queryKey: REGISTRATION_KEY });
    },
  });
  return () => mutate();
}

/** Resolves to whether a token was sent. It never shows the system prompt. */
async function sendPushToken(pushGateway: PushGateway): Promise<boolean> {
  const isGranted = (await pushGateway.getPermission()) === 'granted';
  const token = isGranted ? await pushGateway.register() : null;
  if (token === null) return false;
  const body: Schemas['PushToken'] = { token, platform: pushGateway.platform };
  await apiClient.put('/me/push-token', body);
  return true;
}

/** Keeps the current session's push token on the server. Requires a session. */
export function usePushTokenRegistration(): void {
  const { pushGateway } = useServices();
  // The request is idempotent. As a query it is repeated on foreground and on reconnection, so a
  // failed attempt or a permission granted in the system settings needs no further handling.
  const { refetch } = useQuery({
    queryKey: REGISTRATION_KEY,
    queryFn: () => sendPushToken(pushGateway),
    staleTime: 0,
  });
  useEffect(() => pushGateway.onTokenChange(() => void refetch()), [pushGateway, refetch]);
}
