import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { userFixture } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';
import { buildSearch } from '@/testing/searchFixtures';

function renderMySearches(searches = [buildSearch()], services = createFakeServices()) {
  mockResponse('get', '/searches', { items: searches });
  return renderApp('/my-searches', { isSignedIn: true, services });
}

async function chooseMenuAction(name: string) {
  fireEvent(await screen.findByTestId('search-card'), 'longPress');
  await pressButton(name);
}

test('the tab shows the total of the badges', async () => {
  renderMySearches([buildSearch({ id: '1', newCount: 2 }), buildSearch({ id: '2', newCount: 3 })]);

  expect(await screen.findByRole('tab', { name: 'طلباتي، 5 جديد' })).toBeOnTheScreen();
});

test('the menu switches the alerts of a search off', async () => {
  const requests = mockResponse('patch', '/searches/7', buildSearch({ alertsOn: false }));
  renderMySearches();

  await chooseMenuAction('إيقاف التنبيه');

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ alertsOn: false }]));
});

test('a failed deletion shows the cause and keeps the card', async () => {
  mockNetworkFailure('delete', '/searches/7');
  renderMySearches();

  await chooseMenuAction('حذف الطلب');
  await pressButton('احذف الطلب');

  expect(await screen.findByText(/لا يوجد اتصال/)).toBeOnTheScreen();
  expect(screen.getByTestId('search-card', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a phone that was never asked is offered the permission', async () => {
  const requests = mockResponse('put', '/me/push-token');
  renderMySearches();

  await pressButton('اسمح بالتنبيهات');

  await waitFor(() => expect(screen.queryByText('التنبيهات متوقفة')).toBeNull());
  await waitFor(() => expect(requests).toHaveLength(1));
});

test('a denied permission links to the system settings', async () => {
  const services = createFakeServices();
  services.pushGateway.permission = 'denied';
  renderMySearches([buildSearch()], services);

  await pressButton('افتح الإعدادات');

  expect(services.linkOpener.openSystemSettings).toHaveBeenCalled();
});

test('a banner says when the main switch is off', async () => {
  mockResponse('get', '/me', { ...userFixture, alertsEnabled: false });
  renderMySearches();

  expect(await screen.findByText('أوقفت كل التنبيهات')).toBeOnTheScreen();
});

test('deleting a search that another device has deleted succeeds', async () => {
  mockErrorResponse('delete', '/searches/7', 404, { code: 'not_found' });
  renderMySearches();

  await chooseMenuAction('حذف الطلب');
  await pressButton('احذف الطلب');

  expect(await screen.findByText('حذفنا الطلب')).toBeOnTheScreen();
});
