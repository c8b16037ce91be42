import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { createFakeServices } from '@/testing/fakeServices';
import { openSockets } from '@/testing/FakeSocket';
import { mockErrorResponse, mockResponse } from '@/testing/mockServer';
import { renderApp, TEST_SESSION_TOKEN } from '@/testing/renderApp';
import { buildSearch } from '@/testing/searchFixtures';

async function renderWithPermission() {
  const services = createFakeServices();
  services.pushGateway.permission = 'granted';
  const app = renderApp('/my-searches', { isSignedIn: true, services });
  await screen.findByText('أنشئ طلبك الأول');
  return { ...app, pushGateway: services.pushGateway };
}

function emitAlertsChanged() {
  act(() => openSockets.forEach((socket) => socket.receiveEvent('alerts_changed')));
}

afterEach(() => focusManager.setFocused(undefined));

test('a session registers the push token when the permission is already granted', async () => {
  const requests = mockResponse('put', '/me/push-token');

  await renderWithPermission();

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ token: 'test-push-token', platform: 'android' }),
  );
});

test('a changed push token is registered', async () => {
  const requests = mockResponse('put', '/me/push-token');
  const { pushGateway } = await renderWithPermission();
  await waitFor(() => expect(requests).toHaveLength(1));

  act(() => pushGateway.changeToken('new-token'));

  await waitFor(() => expect(requests.at(-1)?.body).toMatchObject({ token: 'new-token' }));
});

test('opening a push opens its ad', async () => {
  mockResponse('get', '/ads/10', buildAd());
  mockResponse('post', '/ads/10/view');
  const { pushGateway, getPathname } = await renderWithPermission();

  act(() => pushGateway.openPush('10'));

  await waitFor(() => expect(getPathname()).toBe('/ads/10'));
});

test('the socket carries the session token', async () => {
  await renderWithPermission();

  expect([...openSockets].map(({ options }) => options.auth.token)).toEqual([TEST_SESSION_TOKEN]);
});

test('a live event updates the badges', async () => {
  await renderWithPermission();
  mockResponse('get', '/searches', { items: [buildSearch({ newCount: 1 })] });
  mockResponse('get', '/alerts/unread-count', { unreadCount: 1 });

  emitAlertsChanged();

  expect(await screen.findByText('1 جديد')).toBeOnTheScreen();
  expect(await screen.findByLabelText('التنبيهات، غير المقروء: 1')).toBeOnTheScreen();
});

test('the socket closes in the background', async () => {
  await renderWithPermission();

  act(() => focusManager.setFocused(false));

  expect(openSockets.size).toBe(0);
});

test('returning to the foreground shows what changed meanwhile', async () => {
  await renderWithPermission();
  act(() => focusManager.setFocused(false));
  mockResponse('get', '/searches', { items: [buildSearch({ newCount: 4 })] });

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('4 جديد')).toBeOnTheScreen();
});

describe('the end of a session', () => {
  async function revokeSession() {
    const { pushGateway } = await renderWithPermission();
    mockErrorResponse('get', '/searches', 401, { code: 'unauthenticated' });
    emitAlertsChanged();
    return pushGateway;
  }

  test('dismisses its notifications', async () => {
    const pushGateway = await revokeSession();

    await waitFor(() => expect(pushGateway.dismissAll).toHaveBeenCalled());
  });

  test('closes its socket', async () => {
    await revokeSession();

    await waitFor(() => expect(openSockets.size).toBe(0));
  });
});

test('a running session keeps its notifications', async () => {
  const { pushGateway } = await renderWithPermission();

  expect(pushGateway.dismissAll).not.toHaveBeenCalled();
});
