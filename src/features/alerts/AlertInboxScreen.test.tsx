import { screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

function buildAlert(id: string, isRead: boolean) {
  return { id, isRead, ad: buildAd({ id }), createdAt: '2026-01-01T09:00:00Z' };
}

function renderInbox() {
  const items = [buildAlert('3', false), buildAlert('2', false), buildAlert('1', true)];
  mockResponse('get', '/alerts', { items, nextCursor: null });
  const readRequests = mockResponse('post', '/alerts/read');
  renderApp('/alerts', { isSignedIn: true });
  return readRequests;
}

test('only unread alerts are marked', async () => {
  renderInbox();

  expect(await screen.findAllByText('جديد')).toHaveLength(2);
  expect(screen.getAllByTestId('ad-row')).toHaveLength(3);
});

test('opening the inbox marks it read up to the newest alert shown', async () => {
  const readRequests = renderInbox();

  await waitFor(() => expect(readRequests.map(({ body }) => body)).toEqual([{ upToAlertId: '3' }]));
});
