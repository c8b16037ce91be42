import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { userFixture } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp, TEST_SESSION_TOKEN } from '@/testing/renderApp';

test('a guest can open the terms', async () => {
  mockResponse('get', '/app-info', { termsUrl: 'https://bashirni.example/terms' });
  const { services } = renderApp('/account');

  await pressButton('شروط الاستخدام');

  await waitFor(() =>
    expect(services.linkOpener.openWebPage).toHaveBeenCalledWith('https://bashirni.example/terms'),
  );
});

test('the notifications switch saves its value', async () => {
  const requests = mockResponse('patch', '/me', { ...userFixture, alertsEnabled: false });
  renderApp('/account', { isSignedIn: true });

  fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() => expect(requests[0]?.body).toEqual({ alertsEnabled: false }));
});

test('the notifications switch returns to its value when saving fails', async () => {
  mockNetworkFailure('patch', '/me');
  renderApp('/account', { isSignedIn: true });

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/لا يوجد اتصال/);
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('signing out removes the token, the drafts and the cached profile', async () => {
  mockResponse('post', '/auth/sign-out');
  const { services } = renderApp('/account', { isSignedIn: true });
  const readCache = () => services.storage.cache.getItem('REACT_QUERY_OFFLINE_CACHE') ?? '';
  services.storage.drafts.setItem('draft', 'text');
  await waitFor(() => expect(readCache()).toContain(userFixture.phone));

  await pressButton('تسجيل الخروج');
  await pressButton('اخرج من حسابي');

  await screen.findByRole('button', { name: 'تسجيل الدخول' });
  expect(services.sessionTokenStore.getToken()).toBeNull();
  expect(services.storage.drafts.getItem('draft')).toBeNull();
  // The cache is written again after it is cleared.
  await waitFor(() => expect(readCache()).not.toBe(''));
  expect(readCache()).not.toContain(userFixture.phone);
});

test('signing out without a network keeps the session, whose pushes would continue', async () => {
  mockNetworkFailure('post', '/auth/sign-out');
  const { services } = renderApp('/account', { isSignedIn: true });

  await pressButton('تسجيل الخروج');
  await pressButton('اخرج من حسابي');

  await screen.findByText(/لا يوجد اتصال/);
  expect(services.sessionTokenStore.getToken()).toBe(TEST_SESSION_TOKEN);
});

test('a revoked session removes the token and the drafts', async () => {
  mockErrorResponse('get', '/me', 401, { code: 'unauthenticated' });
  const services = createFakeServices();
  services.storage.drafts.setItem('draft', 'text');

  renderApp('/account', { isSignedIn: true, services });

  await screen.findByRole('button', { name: 'تسجيل الدخول' });
  expect(services.sessionTokenStore.getToken()).toBeNull();
  expect(services.storage.drafts.getItem('draft')).toBeNull();
});

test('deletion is enabled only by the confirmation word', async () => {
  renderApp('/settings/delete-account', { isSignedIn: true });
  const wordField = await screen.findByLabelText(/للتأكيد اكتب/);
  const getDeleteButton = () => screen.getByRole('button', { name: 'احذف حسابي نهائياً' });

  fireEvent.changeText(wordField, 'نعم');
  expect(getDeleteButton()).toBeDisabled();

  fireEvent.changeText(wordField, 'حذف ');
  expect(getDeleteButton()).toBeEnabled();
});

test('leaving an edited profile asks first', async () => {
  renderApp('/account', { isSignedIn: true });
  await pressButton(/نورة/);
  fireEvent.changeText(await screen.findByLabelText('الاسم'), 'أم فهد');

  await pressButton('رجوع');

  expect(await screen.findByText('تخرج بدون حفظ؟')).toBeOnTheScreen();
});
