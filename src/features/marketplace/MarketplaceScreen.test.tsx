import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import * as adFormat from '@/features/ads/format';
import { buildAd, buildMedia } from '@/testing/adFixtures';
import { catalogFixture } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { emptyPage, mockErrorResponse, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const AFTER_DEBOUNCE_MS = 1000;

async function renderList(ad = buildAd(), nextCursor: string | null = null) {
  const requests = mockResponse('get', '/ads', { items: [ad], nextCursor });
  renderApp('/');
  await screen.findByText('شقة في السالمية');
  return requests;
}

async function filterByStudio() {
  await pressButton('الغرف');
  fireEvent.press(await screen.findByRole('radio', { name: 'استوديو' }));
}

async function typePriceRange(min: string, max: string) {
  fireEvent.changeText(await screen.findByLabelText('أقل سعر'), min);
  fireEvent.changeText(screen.getByLabelText('أعلى سعر'), max);
}

afterEach(() => jest.restoreAllMocks());

test("a card shows a dealership's badge, the photo count and the video's duration", async () => {
  await renderList(
    buildAd({
      advertiser: { id: '2', displayName: 'مكتب الديرة', kind: 'dealership' },
      media: [
        buildMedia(),
        buildMedia({ id: '2' }),
        buildMedia({ id: '3', kind: 'video', durationSec: 75 }),
      ],
    }),
  );

  for (const text of ['مكتب عقاري', '2', '1:15']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the studio filter requests 0 rooms', async () => {
  const requests = await renderList();

  await filterByStudio();

  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ category: 'property', rooms: '0' }));
});

test('a whole governorate is requested by its id', async () => {
  const requests = await renderList();
  await pressButton('المنطقة');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'كل محافظة الأحمدي' }));

  await waitFor(() =>
    expect(requests.at(-1)?.query).toEqual({ category: 'property', governorateId: 'ahmadi' }),
  );
});

test('a set filter clears in one tap', async () => {
  await renderList();
  await filterByStudio();

  await pressButton('مسح الغرف');

  expect(screen.queryByRole('button', { name: 'الغرف: استوديو' })).not.toBeOnTheScreen();
});

test('each category keeps its own filters', async () => {
  await renderList();
  await pressButton('السعر');
  await pressButton('حتى 400 د.ك');

  fireEvent.press(screen.getByRole('tab', { name: 'سيارات' }));
  expect(screen.queryByRole('button', { name: 'السعر: حتى 400 د.ك' })).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'عقارات' }));
  expect(await screen.findByRole('button', { name: 'السعر: حتى 400 د.ك' })).toBeOnTheScreen();
});

test('a typed price is requested once, after the debounce', async () => {
  const requests = await renderList();
  await pressButton('السعر');

  for (const max of ['4', '40', '400']) await typePriceRange('', max);

  await waitFor(() => expect(requests.map(({ query }) => query.max)).toEqual([undefined, '400']));
});

test('typing in a filter re-renders no card', async () => {
  // Every render of a card formats its accessibility label.
  const formatAdSummary = jest.spyOn(adFormat, 'formatAdSummary');
  await renderList();
  expect(formatAdSummary).toHaveBeenCalled();
  formatAdSummary.mockClear();

  await pressButton('السعر');
  for (const max of ['4', '40', '400']) await typePriceRange('', max);

  expect(formatAdSummary).not.toHaveBeenCalled();
});

test('a minimum above the maximum is explained and not applied', async () => {
  await renderList();
  await pressButton('السعر');

  await typePriceRange('500', '300');
  await act(() => jest.advanceTimersByTimeAsync(AFTER_DEBOUNCE_MS));

  expect(screen.getByText('أقل سعر أكبر من أعلى سعر. عدّل أحدهما.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'مسح السعر' })).not.toBeOnTheScreen();
});

test('clearing the filters from the empty state restores the list', async () => {
  await renderList();
  mockResponse('get', '/ads', emptyPage);
  await filterByStudio();

  await pressButton('امسح الفلاتر');

  expect(await screen.findByText('شقة في السالمية')).toBeOnTheScreen();
});

test('a later page that failed loads from its retry row', async () => {
  await renderList(buildAd(), 'second-page');
  mockErrorResponse('get', '/ads', 503, { code: 'service_unavailable' });
  fireEvent(screen.getByTestId('property-list'), 'endReached');
  await screen.findByText('تعذّر تحميل المزيد');
  mockResponse('get', '/ads', {
    items: [buildAd({ id: '11', areaId: 'salwa' })],
    nextCursor: null,
  });

  await pressButton('حاول مرة أخرى');

  expect(await screen.findByText('شقة في سلوى')).toBeOnTheScreen();
});

test('pull to refresh shows an ad that was published since the list loaded', async () => {
  await renderList();
  const items = [buildAd({ id: '11', areaId: 'salwa' }), buildAd()];
  mockResponse('get', '/ads', { items, nextCursor: null });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('شقة في سلوى')).toBeOnTheScreen();
});

test('a failed catalog request shows an error whose retry loads the named ads', async () => {
  mockErrorResponse('get', '/catalog', 400, { code: 'bad_request' });
  mockResponse('get', '/ads', { items: [buildAd()], nextCursor: null });
  renderApp('/');
  await screen.findByText('تعذّر التحميل');
  mockResponse('get', '/catalog', catalogFixture);

  await pressButton('حاول مرة أخرى');

  expect(await screen.findByText('شقة في السالمية')).toBeOnTheScreen();
});

test("a picker's search text clears in one tap", async () => {
  await renderList();
  await pressButton('المنطقة');
  fireEvent.changeText(await screen.findByLabelText('ابحث عن منطقة'), 'سلوى');

  await pressButton('مسح');

  expect(await screen.findByRole('checkbox', { name: 'الجابرية' })).toBeOnTheScreen();
});
