import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAd, buildCarAd, priceGuidanceFixture } from '@/testing/adFixtures';
import { userFixture } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const UNAVAILABLE_TITLE = 'هذا الإعلان لم يعد متاحاً';

function renderAd(ad = buildAd()) {
  mockResponse('get', '/ads/10', ad);
  return renderApp('/ads/10', { isSignedIn: true });
}

async function openAdFromList() {
  mockResponse('get', '/ads', { items: [buildAd()], nextCursor: null });
  renderApp('/');
  fireEvent.press(await screen.findByTestId('ad-card'));
}

beforeEach(() => {
  mockResponse('post', '/ads/10/view');
});

test('shows every field of a car', async () => {
  renderAd(buildCarAd());

  const expectedTexts = [
    '5,200 د.ك',
    'تويوتا',
    'كامري',
    '2021',
    '60,000 كم',
    'السالمية',
    'صيانة وكالة',
    '100010',
    'مالك',
    /أبو فهد/,
  ];
  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("renders from the list's data without a response for the ad", async () => {
  mockNetworkFailure('get', '/ads/10');

  await openAdFromList();

  expect(await screen.findByText('قريبة من البحر والخدمات')).toBeOnTheScreen();
});

test('a double tap on a card opens one screen', async () => {
  mockResponse('get', '/ads/10', buildAd());
  mockResponse('get', '/ads', { items: [buildAd()], nextCursor: null });
  const { getPathname } = renderApp('/');
  const card = await screen.findByTestId('ad-card');

  fireEvent.press(card);
  fireEvent.press(card);
  await pressButton('رجوع');

  expect(getPathname()).toBe('/');
});

test('a 404 replaces the cached copy', async () => {
  mockErrorResponse('get', '/ads/10', 404, { code: 'not_found' });

  await openAdFromList();

  expect(await screen.findByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
});

test('the owner gets edit and stats in place of WhatsApp', async () => {
  renderAd(buildAd({ advertiser: { id: userFixture.id, displayName: 'نورة', kind: 'private' } }));

  expect(await screen.findByRole('button', { name: 'تعديل' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'الإحصاءات' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'واتساب' })).not.toBeOnTheScreen();
});

test('warns against a deposit before viewing', async () => {
  renderAd();

  expect(await screen.findByText(/لا تدفع عربوناً قبل المعاينة/)).toBeOnTheScreen();
});

test("WhatsApp opens the server's link", async () => {
  const url = 'https://wa.me/96555000000?text=100010';
  mockResponse('post', '/ads/10/whatsapp', { url });
  const { services } = renderAd();

  await pressButton('واتساب');

  await waitFor(() => expect(services.linkOpener.openWhatsAppChat).toHaveBeenCalledWith(url));
});

test('WhatsApp on an ad that was just removed shows that it is unavailable', async () => {
  mockErrorResponse('post', '/ads/10/whatsapp', 404, { code: 'not_found' });
  renderAd();
  await screen.findByRole('button', { name: 'واتساب' });
  mockErrorResponse('get', '/ads/10', 404, { code: 'not_found' });

  await pressButton('واتساب');

  expect(await screen.findByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
});

test("sharing passes the ad's summary and link to the system sheet", async () => {
  const ad = buildAd();
  const { services } = renderAd(ad);
  await screen.findByText('شقة في السالمية');

  await pressButton('شارك الإعلان');

  expect(services.linkOpener.shareText).toHaveBeenCalledWith(
    `شقة في السالمية، 380 د.ك شهرياً، غرفتان، محافظة حولي\n${ad.shareUrl}`,
  );
});

test("price guidance compares the price with other advertisers' ads", async () => {
  const requests = mockResponse('get', '/price-guidance', { guidance: priceGuidanceFixture });
  renderAd();

  expect(await screen.findByText('أعلى من المعتاد')).toBeOnTheScreen();
  expect(requests[0]?.query).toEqual({
    category: 'property',
    propertyType: 'apartment',
    rooms: '2',
    areaId: 'salmiya',
    excludedAdvertiserId: '2',
  });
});
