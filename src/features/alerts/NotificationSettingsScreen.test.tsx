import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { userFixture } from '@/testing/fixtures';
import { mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';
import { buildSearch } from '@/testing/searchFixtures';

const quietHours = { quietHoursStart: '23:00', quietHoursEnd: '07:00' };

function renderSettings() {
  return renderApp('/settings/notifications', { isSignedIn: true });
}

test('the main switch saves its state', async () => {
  const requests = mockResponse('patch', '/me', { ...userFixture, alertsEnabled: false });
  renderSettings();

  fireEvent.press(await screen.findByRole('switch', { name: /تنبيهات الطلبات/ }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ alertsEnabled: false }));
});

test('a switch reverts when its request fails', async () => {
  mockNetworkFailure('patch', '/me');
  renderSettings();

  fireEvent.press(await screen.findByRole('switch', { name: /تنبيهات الطلبات/ }));

  await screen.findByText(/لا يوجد اتصال/);
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: /تنبيهات الطلبات/ })).toBeChecked(),
  );
});

test('each search has its own switch', async () => {
  mockResponse('get', '/searches', { items: [buildSearch()] });
  const requests = mockResponse('patch', '/searches/7', buildSearch({ alertsOn: false }));
  renderSettings();

  fireEvent.press(await screen.findByRole('switch', { name: /شقة من غرفتين/ }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ alertsOn: false }));
});

test('switching quiet hours off clears both times', async () => {
  mockResponse('get', '/me', { ...userFixture, ...quietHours });
  const requests = mockResponse('patch', '/me', userFixture);
  renderSettings();

  fireEvent.press(await screen.findByRole('switch', { name: /وقت الهدوء/ }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ quietHoursStart: null, quietHoursEnd: null }),
  );
});

test('the start of quiet hours cannot equal their end', async () => {
  mockResponse('get', '/me', { ...userFixture, ...quietHours });
  renderSettings();

  fireEvent.press(await screen.findByText('يبدأ'));

  const morningHours = within(await screen.findByLabelText('صباحاً'));
  expect(morningHours.getByRole('radio', { name: '6' })).toBeEnabled();
  expect(morningHours.getByRole('radio', { name: '7' })).toBeDisabled();
});
