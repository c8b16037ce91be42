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
