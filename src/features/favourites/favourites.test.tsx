import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import type { Favourite } from './queries';

function mockFavourite(overrides: Partial<Favourite>) {
  const favourite = {
    ad: buildAd(),
    isAvailable: true,
    savedPrice: 380,
    savedAt: '2026-01-02T09:00:00Z',
    ...overrides,
  };
  mockResponse('get', '/me/favourites', { items: [favourite], nextCursor: null });
}

function renderFavourite(overrides: Partial<Favourite>) {
  mockFavourite(overrides);
  renderApp('/favourites', { isSignedIn: true });
}

async function addFavouriteFromCard({ isSignedIn }: { isSignedIn: boolean }) {
  mockResponse('get', '/ads', { items: [buildAd()], nextCursor: null });
  const view = renderApp('/', { isSignedIn });
  await pressButton('أضف إلى المفضلة');
  return view;
}

test('the list shows the amount of a price drop', async () => {
  renderFavourite({ savedPrice: 400 });

  expect(await screen.findByText('نزل 20 د.ك')).toBeOnTheScreen();
});

test('a price increase gets no badge', async () => {
  renderFavourite({ savedPrice: 350 });

  expect(await screen.findByTestId('ad-row')).not.toHaveTextContent(/نزل/);
});

test('an unavailable ad is marked and does not open', async () => {
  renderFavourite({ isAvailable: false, ad: buildAd({ media: [] }) });

  expect(await screen.findByRole('button', { name: /لم يعد متاحاً/ })).toBeDisabled();
});

test("a card's favourite button saves the ad", async () => {
  const requests = mockResponse('put', '/me/favourites/10');

  await addFavouriteFromCard({ isSignedIn: true });

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('a favourite that could not be saved reverts with a message', async () => {
  mockNetworkFailure('put', '/me/favourites/10');

  await addFavouriteFromCard({ isSignedIn: true });

  expect(await screen.findByText(/اتصال/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'أضف إلى المفضلة' })).toBeOnTheScreen();
});

test("a guest's favourite button opens Sign-in", async () => {
  const { getPathname } = await addFavouriteFromCard({ isSignedIn: false });

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});

test('a favourite that was paused after the list loaded is marked on returning', async () => {
  mockResponse('post', '/ads/10/view');
  mockErrorResponse('get', '/ads/10', 404, { code: 'not_found' });
  renderFavourite({});
  const row = await screen.findByTestId('ad-row');
  mockFavourite({ isAvailable: false });

  fireEvent.press(row);
  await screen.findByText('هذا الإعلان لم يعد متاحاً');
  await pressButton('رجوع');

  expect(await screen.findByRole('button', { name: /لم يعد متاحاً/ })).toBeDisabled();
});
