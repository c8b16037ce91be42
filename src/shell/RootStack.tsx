import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useIsSignedIn } from '@/features/session';

/** Screens that have no guest state. They close when the session ends. */
const ACCOUNT_ROUTE_NAMES = ['settings/profile', 'settings/blocked', 'settings/delete-account'];

/** A sheet is drawn over every screen, so it would cover the one that a link opens. */
function useDismissSheetsOnLink(): void {
  const { dismissAll } = useBottomSheetModal();
  useEffect(() => {
    const subscription = Linking.addEventListener('url', dismissAll);
    return () => subscription.remove();
  }, [dismissAll]);
}

// No screen is a native modal: on iOS it would cover sheets and toasts.
export function RootStack() {
  const isSignedIn = useIsSignedIn();
  useDismissSheetsOnLink();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Protected guard={isSignedIn}>
        {ACCOUNT_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
