import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { buildAd } from '@/testing/adFixtures';
import { openSockets } from '@/testing/FakeSocket';
import { userFixture } from '@/testing/fixtures';
import { mockResponse, mockServer, TEST_API_URL } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';
import { buildResults, buildSearch } from '@/testing/searchFixtures';

const RESULTS_PATH = '/searches/7/results';
const matches = { items: [buildAd({ id: '11' }), buildAd({ id: '10' })], nextCursor: null };
const nearMatches = {
  items: [
    { ad: buildAd({ id: '12', price: 430 }), missedField: 'price' as const, missedBy: '+30' },
  ],
  nextCursor: null,
};

function emitAlertsChanged() {
  act(() => openSockets.forEach((socket) => socket.receiveEvent('alerts_changed')));
}

function renderResults(searchId = '7') {
  mockResponse('get', '/searches', { items: [buildSearch()] });
  return renderApp(`/searches/${searchId}`, { isSignedIn: true });
}

test('one request loads both sections', async () => {
  const requests = mockResponse('get', RESULTS_PATH, buildResults({ matches, nearMatches }));
  renderResults();

  fireEvent.press(await screen.findByRole('tab', { name: 'قريب من طلبك (1)' }));

  expect(await screen.findByText('الإيجار أعلى من حدّك بـ 30 د.ك')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test('results without a match open on the near matches', async () => {
  mockResponse('get', RESULTS_PATH, buildResults({ nearMatches }));
  renderResults();

  expect(await screen.findByText('الإيجار أعلى من حدّك بـ 30 د.ك')).toBeOnTheScreen();
});

test('the next page of matches is requested with its own cursor', async () => {
  const firstPage = buildResults({ matches: { ...matches, nextCursor: 'page-2' } });
  const nextPage = buildResults({ matches: { items: [buildAd({ id: '9' })], nextCursor: null } });
  mockServer.use(
    http.get(TEST_API_URL + RESULTS_PATH, ({ request }) =>
      HttpResponse.json(request.url.endsWith('?matchCursor=page-2') ? nextPage : firstPage),
    ),
  );
  renderResults();

  await waitFor(() => expect(screen.getAllByTestId('ad-card')).toHaveLength(3));
});

test('a new ad keeps its mark after the badge is reset', async () => {
  mockResponse('get', RESULTS_PATH, buildResults({ matches, newAdIds: ['11'] }));
  const openRequests = mockResponse('post', '/searches/7/open');
  renderResults();
  await waitFor(() => expect(openRequests).toHaveLength(1));

  mockResponse('get', RESULTS_PATH, buildResults({ matches, nearMatches }));
  emitAlertsChanged();

  await screen.findByRole('tab', { name: 'قريب من طلبك (1)' });
  expect(screen.getAllByText('جديد')).toHaveLength(1);
});

test("an ad published since the last visit is marked, unless it is the user's own", async () => {
  const publishedAt = '2026-01-02T09:00:00Z';
  const ownAd = buildAd({ id: '21', publishedAt, advertiser: userFixture });
  const items = [ownAd, buildAd({ id: '20', publishedAt, price: 390 }), buildAd()];
  mockResponse('post', '/searches/7/open');
  mockResponse('get', RESULTS_PATH, buildResults({ matches: { items, nextCursor: null } }));
  renderResults();

  await waitFor(() => expect(screen.getByLabelText(/جديد$/)).toHaveTextContent(/390/));
});

test('the results of a deleted search say so', async () => {
  renderResults('8');

  expect(await screen.findByText('هذا الطلب غير موجود')).toBeOnTheScreen();
});

test('a marked ad without a match record also updates the time of the last visit', async () => {
  const items = [buildAd({ publishedAt: '2026-01-02T09:00:00Z' })];
  mockResponse('get', RESULTS_PATH, buildResults({ matches: { items, nextCursor: null } }));
  const openRequests = mockResponse('post', '/searches/7/open');

  renderResults();

  await waitFor(() => expect(openRequests).toHaveLength(1));
});

test('a first match does not replace the near matches that the user is reading', async () => {
  mockResponse('get', RESULTS_PATH, buildResults({ nearMatches }));
  renderResults();
  await screen.findByText('الإيجار أعلى من حدّك بـ 30 د.ك');

  mockResponse('get', RESULTS_PATH, buildResults({ matches, nearMatches }));
  emitAlertsChanged();

  expect(await screen.findByRole('tab', { name: 'مطابق (2)' })).not.toBeSelected();
});
