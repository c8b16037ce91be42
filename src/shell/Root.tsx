import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';

// RootLayout hides the splash screen once the fonts have loaded.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('../../app', true, /\.tsx?$/);

/** The whole app. `children` are drawn over it. */
export function Root({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
      {children}
    </ServicesContext>
  );
}
