import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { useServices } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme';
import { EmptyState, Screen } from '@/ui';

/** Replaces RootLayout, with its providers, after a rendering error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportError, storage } = useServices();
  useEffect(() => {
    SplashScreen.hide();
    reportError(error);
  }, [error, reportError]);

  function restartApp() {
    // A cached response may be the cause.
    storage.cache.clear();
    void retry();
  }

  return (
    <ThemeProvider>
      <Screen>
        <ScrollView contentContainerClassName="grow p-4">
          <EmptyState
            illustration="error"
            title={commonStrings.crashTitle}
            message={commonStrings.crashMessage}
            action={{ label: commonStrings.retry, icon: 'refresh', onPress: restartApp }}
          />
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}
