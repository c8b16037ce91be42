import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { QueryProvider } from '@/api/QueryProvider';
import { AlertListeners } from '@/features/alerts/AlertListeners';
import { SessionProvider } from '@/features/session';
import { fontAssets, ThemeProvider } from '@/theme';
import { SheetHost, ToastProvider } from '@/ui';

import { RootStack } from './RootStack';

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider>
          <QueryProvider>
            <SessionProvider>
              <ToastProvider>
                <SheetHost>
                  <RootStack />
                  <AlertListeners />
                </SheetHost>
              </ToastProvider>
            </SessionProvider>
          </QueryProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
