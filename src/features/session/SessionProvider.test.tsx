import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { userFixture } from '@/testing/fixtures';
import { mockErrorResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

/** The storage of a phone restored from a backup: everything except the session token. */
async function createRestoredServices() {
  const { services, unmount } = renderApp('/account', { isSignedIn: true });
  await waitFor(() =>
    expect(services.storage.cache.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain(
      userFixture.phone,
    ),
  );
  unmount();
  await services.sessionTokenStore.deleteToken();
  return services;
}

test('a cached profile without a token does not close Sign-in', async () => {
  const services = await createRestoredServices();
  const readCache = () => services.storage.cache.getItem('REACT_QUERY_OFFLINE_CACHE');

  const { getPathname } = renderApp('/sign-in', { services });

  await waitFor(() => expect(readCache()).not.toContain(userFixture.phone));
  expect(getPathname()).toBe('/sign-in');
});

test('drafts without a token are removed at launch', async () => {
  const services = createFakeServices();
  services.storage.drafts.setItem('draft', 'text');

  renderApp('/account', { services });

  await screen.findByRole('button', { name: 'تسجيل الدخول' });
  expect(services.storage.drafts.getItem('draft')).toBeNull();
});

test('picked files are kept while the session lasts', async () => {
  const { services } = renderApp('/account', { isSignedIn: true });

  await screen.findByRole('switch');
  expect(services.media.deleteLocalFiles).not.toHaveBeenCalled();
});

test('picked files are deleted when the session ends', async () => {
  mockErrorResponse('get', '/me', 401, { code: 'unauthenticated' });

  const { services } = renderApp('/account', { isSignedIn: true });

  await waitFor(() => expect(services.media.deleteLocalFiles).toHaveBeenCalled());
});
