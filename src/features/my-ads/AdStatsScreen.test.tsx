import { screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import type { AdStats } from './queries';

const stats: AdStats = {
  viewCount: 40,
  viewCountLast7Days: 21,
  contactCount: 5,
  matchingSearchCount: 3,
  dailyViews: [0, 1, 2, 3, 4, 5, 6].map((index) => ({
    day: `2026-03-0${index + 1}`,
    viewCount: index,
  })),
  demandByPrice: [{ price: 350, additionalSearchCount: 12 }],
};

function openStats(ad = buildAd()) {
  mockResponse('get', '/ads/10', ad);
  mockResponse('get', '/ads/10/stats', stats);
  renderApp('/ads/10/stats', { isSignedIn: true });
}

test('each bar is named by its weekday, and the last one is today', async () => {
  openStats();

  expect(await screen.findByLabelText('اثنين: مشاهدة واحدة')).toBeOnTheScreen();
  expect(screen.getByLabelText('اليوم: 6 مشاهدات')).toBeOnTheScreen();
});

test('an applied price can be undone', async () => {
  const updates = mockResponse('patch', '/ads/10', buildAd({ price: 350 }));
  openStats();

  await pressButton('خفّض إلى 350 د.ك');
  await pressButton('تراجع');

  await waitFor(() =>
    expect(updates.map(({ body }) => body)).toEqual([{ price: 350 }, { price: 380 }]),
  );
});

test('a paused ad says why it has no demand', async () => {
  openStats(buildAd({ state: 'paused' }));

  expect(await screen.findByText(/الإعلان غير منشور الآن/)).toBeOnTheScreen();
  expect(screen.queryByText('الطلب حسب السعر')).toBeNull();
});

test("another user's ad has no statistics", async () => {
  mockResponse('get', '/ads/10', buildAd());
  mockErrorResponse('get', '/ads/10/stats', 404, { code: 'not_found' });

  renderApp('/ads/10/stats', { isSignedIn: true });

  expect(await screen.findByText('هذا الإعلان لم يعد متاحاً')).toBeOnTheScreen();
});
