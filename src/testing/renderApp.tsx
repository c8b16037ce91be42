import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/services/ServicesContext';

import { createFakeServices } from './fakeServices';

export const TEST_SESSION_TOKEN = 'test-session-token';

interface RenderOptions {
  isSignedIn?: boolean;
  /** Pass the same services to a second render to restart the app with its storage. */
  services?: ReturnType<typeof createFakeServices>;
}

/** Renders the whole app at `initialUrl`. renderRouter switches Jest to fake timers. */
export function renderApp(initialUrl: string, options: RenderOptions = {}) {
  const { isSignedIn = false, services = createFakeServices() } = options;
  if (isSignedIn) services.sessionTokenStore.saveToken(TEST_SESSION_TOKEN);

  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  const view = renderRouter('app', { initialUrl, wrapper: Wrapper });
  return { services, getPathname: () => view.getPathname(), unmount: view.unmount };
}
