import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useCurrentUserQuery, useIsSignedIn } from '@/features/session';

/** Reopens Sign-in when the app starts with a session whose profile was never completed. */
export function useResumeSignIn(): void {
  const isCheckPendingRef = useRef(useIsSignedIn());
  const user = useCurrentUserQuery().data;
  const pathname = usePathname();

  useEffect(() => {
    if (!user || !isCheckPendingRef.current) return;
    isCheckPendingRef.current = false;
    if (user.displayName === null && pathname !== '/sign-in') router.navigate('/sign-in');
  }, [user, pathname]);
}
