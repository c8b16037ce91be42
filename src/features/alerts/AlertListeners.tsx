import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { getAdPath } from '@/features/ads';
import { usePushTokenRegistration } from '@/features/push';
import { useSession } from '@/features/session';
import { useServices } from '@/services/ServicesContext';

import { useLiveUpdates } from './useLiveUpdates';

function SessionListeners({ sessionToken }: { sessionToken: string }) {
  usePushTokenRegistration();
  useLiveUpdates(sessionToken);
  return null;
}

/** Connects the app to pushes and live updates. It renders nothing. */
export function AlertListeners() {
  const { pushGateway } = useServices();
  const { token } = useSession();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(
    () =>
      pushGateway.onOpen((adId) => {
        dismissSheets();
        router.push(getAdPath(adId));
      }),
    [pushGateway, dismissSheets],
  );

  // The phone's next user must not see the alerts of the session that ended.
  useEffect(() => {
    if (token === null) void pushGateway.dismissAll();
  }, [pushGateway, token]);

  return token === null ? null : <SessionListeners key={token} sessionToken={token} />;
}
