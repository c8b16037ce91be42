import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

test('an unknown link offers the marketplace', async () => {
  const { getPathname } = renderApp('/no-such-screen');

  fireEvent.press(await screen.findByRole('button', { name: 'تصفّح السوق' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('a tab opens its screen', async () => {
  const { getPathname } = renderApp('/');

  fireEvent.press(await screen.findByRole('tab', { name: 'حسابي' }));

  await waitFor(() => expect(getPathname()).toBe('/account'));
});

test('an open sheet hides the screen under it from screen readers', async () => {
  renderApp('/account', { isSignedIn: true });

  fireEvent.press(await screen.findByRole('button', { name: 'تسجيل الخروج' }));

  await screen.findByRole('button', { name: 'اخرج من حسابي' });
  expect(screen.queryByRole('tab', { name: 'حسابي' })).toBeNull();
});
