import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import type { OwnAd } from './queries';

function mockOwnAd(overrides: Partial<OwnAd> = {}) {
  const ad: OwnAd = {
    ...buildAd(),
    viewCount: 12,
    matchingSearchCount: 3,
    needsAvailabilityConfirmation: false,
    removalReason: null,
    ...overrides,
  };
  return mockResponse('get', '/me/ads', { items: [ad], nextCursor: null });
}

function openMyAds() {
  return renderApp('/my-ads', { isSignedIn: true });
}

test('a guest who adds an ad is sent to Sign-in', async () => {
  const { getPathname } = renderApp('/my-ads');

  await pressButton('أضف إعلاناً');

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});

test('a card shows the state, reference number, views and similar searches', async () => {
  mockOwnAd();
  openMyAds();

  expect(await screen.findByTestId('own-ad-card')).toHaveTextContent(
    /منشور.*رقم 100010.*12المشاهدات3يبحثون عن مثله/,
  );
});

test("a removed ad shows the moderator's reason and cannot be edited", async () => {
  mockOwnAd({ state: 'removed', removalReason: 'الصور لا تخص العقار' });
  openMyAds();

  expect(await screen.findByText(/الصور لا تخص العقار/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'تعديل' })).toBeNull();
});

test.each([
  ['نعم، متاح', '/ads/10/confirm-availability'],
  ['لا، أوقفه', '/ads/10/pause'],
])('the availability answer %s takes one tap', async (answer, expectedPath) => {
  mockOwnAd({ needsAvailabilityConfirmation: true });
  const requests = mockResponse('post', expectedPath, buildAd({ state: 'paused' }));
  openMyAds();
  const answerButton = await screen.findByRole('button', { name: answer });
  mockOwnAd();

  fireEvent.press(answerButton);

  await waitFor(() => expect(screen.queryByText('هل ما زال متاحاً؟')).not.toBeOnTheScreen());
  expect(requests).toHaveLength(1);
});

test('a failed pause is reported, and the ad stays active', async () => {
  mockOwnAd();
  mockNetworkFailure('post', '/ads/10/pause');
  openMyAds();

  await pressButton('إيقاف');

  expect(await screen.findByText(/لا يوجد اتصال/)).toBeOnTheScreen();
  expect(screen.getByTestId('own-ad-card')).toHaveTextContent(/منشور/);
});

test('a state filter is sent to the server', async () => {
  const requests = mockOwnAd();
  openMyAds();

  fireEvent.press(await screen.findByRole('radio', { name: 'مسودة' }));

  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ state: 'draft' }));
});

test('a reference number is read in Arabic digits', async () => {
  const requests = mockOwnAd();
  openMyAds();
  await pressButton('ابحث برقم الإعلان');

  fireEvent.changeText(screen.getByLabelText('ابحث برقم الإعلان'), '#١٠٠٠١٠');

  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ referenceNumber: '100010' }));
});

test("a pause that the ad's state no longer allows shows the current state", async () => {
  mockOwnAd();
  mockErrorResponse('post', '/ads/10/pause', 404, { code: 'not_found' });
  openMyAds();
  const pauseButton = await screen.findByRole('button', { name: 'إيقاف' });
  mockOwnAd({ state: 'removed', removalReason: 'الصور لا تخص العقار' });

  fireEvent.press(pauseButton);

  expect(await screen.findByText('أزالته الإدارة')).toBeOnTheScreen();
});
