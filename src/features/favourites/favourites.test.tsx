import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import type { Favourite } from './queries';

function renderFavourite(overrides: Partial<Favourite>) {
  const favourite = {
    ad: buildAd(),
    isAvailable: true,
    savedPrice: 380,
    savedAt: '2026-01-02T09:00:00Z',
    ...overrides,
  };
  mockResponse('get', '/me/favourites', { items: [favourite], nextCursor: null });
  renderApp('/favourites', { isSignedIn: true });
}

async function pressHeartOnCard(isSignedIn: boolean) {
  mockResponse('get', '/ads', { items: [buildAd()], nextCursor: null });
  const view = renderApp('/', { isSignedIn });
  fireEvent.press(await screen.findByRole('button', { name: 'أضف إلى المفضلة' }));
  return view;
}

test('the list shows how far a price has fallen', async () => {
  renderFavourite({ savedPrice: 400 });

  expect(await screen.findByText('نزل 20 د.ك')).toBeOnTheScreen();
});

test('a price that has risen gets no badge', async () => {
  renderFavourite({ savedPrice: 350 });

  expect(await screen.findByTestId('ad-row')).not.toHaveTextContent(/نزل/);
});

test('an unavailable ad is marked and does not open', async () => {
  renderFavourite({ isAvailable: false, ad: buildAd({ media: [] }) });

  expect(await screen.findByRole('button', { name: /لم يعد متاحاً/ })).toBeDisabled();
});

test("a card's heart saves the ad", async () => {
  const requests = mockResponse('put', '/me/favourites/10');

  await pressHeartOnCard(true);

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('a heart that could not be saved reverts with a message', async () => {
  mockNetworkFailure('put', '/me/favourites/10');

  await pressHeartOnCard(true);

  expect(await screen.findByText(/اتصال/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'أضف إلى المفضلة' })).toBeOnTheScreen();
});

test("a guest's heart opens Sign-in", async () => {
  const { getPathname } = await pressHeartOnCard(false);

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});
