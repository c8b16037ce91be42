import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useCurrentUserQuery } from './queries';
import { useIsSignedIn } from './SessionProvider';

type Action = () => void;

/**
 * Returns a function that runs `action` for a signed-in user and sends a guest to Sign-in.
 * When the guest returns to this screen signed in, `afterSignIn` runs once.
 */
export function useSignInGate(): (action: Action, afterSignIn?: Action) => void {
  const isSignedIn = useIsSignedIn();
  const isProfileMissing = useCurrentUserQuery().data?.displayName === null;
  const canActRef = useRef(false);
  const pendingActionRef = useRef<Action | null>(null);

  useEffect(() => {
    canActRef.current = isSignedIn && !isProfileMissing;
  }, [isSignedIn, isProfileMissing]);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (canActRef.current) pendingAction?.();
    }, []),
  );

  return useCallback((action, afterSignIn = action) => {
    if (canActRef.current) return action();
    pendingActionRef.current = afterSignIn;
    router.navigate('/sign-in');
  }, []);
}
