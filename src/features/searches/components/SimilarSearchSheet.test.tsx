import { screen, waitFor } from '@testing-library/react-native';

import { buildCarAd } from '@/testing/adFixtures';
import { pressButton } from '@/testing/interactions';
import { mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';
import { buildCarCriteria, buildSearch, buildSearches } from '@/testing/searchFixtures';

const criteria = buildCarCriteria({
  makeId: 'toyota',
  modelId: 'toyota-camry',
  areaIds: ['salmiya'],
  maxPrice: 5720,
});

async function openSheet(isSignedIn = true) {
  mockResponse('get', '/ads/10', buildCarAd());
  mockResponse('post', '/ads/10/view');
  mockResponse('get', '/ads/10/similar-search', criteria);
  mockResponse('post', '/searches/preview', { matchCount: 1, nearMatchCount: 0 });
  const app = renderApp('/ads/10', { isSignedIn });
  await pressButton(/مشابه/);
  return app;
}

async function pressAdd() {
  await pressButton('أضف إلى طلباتي');
}

test('one tap adds the derived search', async () => {
  const requests = mockResponse('post', '/searches', buildSearch(criteria), 201);
  await openSheet();

  await pressAdd();

  expect(await screen.findByText('أضفناه إلى طلباتك')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([criteria]);
});

test("a car search can drop the ad's area", async () => {
  const requests = mockResponse('post', '/searches', buildSearch(criteria), 201);
  await openSheet();

  await pressButton('إزالة السالمية');
  await pressAdd();

  await waitFor(() => expect(requests[0]?.body).toEqual({ ...criteria, areaIds: [] }));
});

test('the sheet says when the search exists already', async () => {
  mockResponse('get', '/searches', { items: [buildSearch(criteria)] });
  await openSheet();

  expect(await screen.findByText('هذا الطلب محفوظ عندك من قبل')).toBeOnTheScreen();
});

test('the sheet says when the limit of 20 is reached', async () => {
  mockResponse('get', '/searches', { items: buildSearches(20) });
  await openSheet();

  expect(await screen.findByText('عندك 20 طلباً، وهو الحد الأقصى')).toBeOnTheScreen();
});

test('a guest is sent to Sign-in on Add', async () => {
  const { getPathname } = await openSheet(false);

  await pressAdd();

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});
