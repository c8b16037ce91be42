import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

const mockError = new Error('Injected rendering error.');

jest.mock('@/features/account/AccountScreen', () => ({
  AccountScreen() {
    throw mockError;
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a rendering error shows a screen that offers a retry', async () => {
  renderApp('/account');

  expect(await screen.findByRole('button', { name: 'حاول مرة أخرى' })).toBeOnTheScreen();
});

test('a rendering error is reported', async () => {
  const { services } = renderApp('/account');

  await screen.findByText('حدث خلل غير متوقع');

  expect(services.reportError).toHaveBeenCalledWith(mockError);
});
