import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { pressButton } from '@/testing/interactions';
import { mockNetworkFailure, mockResponse, mockServer, TEST_API_URL } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';
import {
  buildCarCriteria,
  buildCriteria,
  buildResults,
  buildSearch,
  buildSearches,
} from '@/testing/searchFixtures';

import { EMPTY_CRITERIA, type SearchCriteria } from './criteria';

function renderEditor(criteria: Partial<SearchCriteria> = {}, isSignedIn = true) {
  const parameter = encodeURIComponent(JSON.stringify(criteria));
  return renderApp(`/searches/new?criteria=${parameter}`, { isSignedIn });
}

async function pressSave() {
  await pressButton('احفظ وبشّرني');
}

async function submitSentence(text: string) {
  fireEvent.changeText(await screen.findByLabelText('طلبك في جملة'), text);
  await pressButton('عبّئ الطلب');
}

function mockCreation() {
  mockResponse('get', '/searches/7/results', buildResults());
  return mockResponse('post', '/searches', buildSearch(), 201);
}

beforeEach(() => mockResponse('post', '/searches/preview', { matchCount: 3, nearMatchCount: 2 }));

test('the live count shows the matches and the near matches', async () => {
  renderEditor(buildCriteria());

  expect(await screen.findByText('3 إعلانات مطابقة الآن')).toBeOnTheScreen();
  expect(screen.getByText('القريب من طلبك: 2')).toBeOnTheScreen();
});

test('saving sends the criteria and opens the results', async () => {
  const requests = mockCreation();
  const { getPathname } = renderEditor(buildCriteria());

  await pressSave();

  await waitFor(() => expect(getPathname()).toBe('/searches/7'));
  expect(requests.map(({ body }) => body)).toEqual([buildCriteria()]);
});

test('the push permission is requested on saving, not before', async () => {
  mockCreation();
  const { pushGateway } = renderEditor(buildCriteria()).services;
  await screen.findByText('3 إعلانات مطابقة الآن');
  expect(pushGateway.promptCount).toBe(0);

  await pressSave();

  await waitFor(() => expect(pushGateway.promptCount).toBe(1));
});

test('a failed save shows the cause and keeps the form', async () => {
  mockNetworkFailure('post', '/searches');
  renderEditor(buildCriteria());

  await pressSave();

  expect(await screen.findByText(/لا يوجد اتصال/)).toBeOnTheScreen();
  expect(screen.getByLabelText('أعلى إيجار شهري')).toHaveDisplayValue('400');
});

test('a guest is sent to Sign-in on saving', async () => {
  const { getPathname } = renderEditor(buildCriteria(), false);

  await pressSave();

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});

test('the error of an empty car search clears when any criterion is set', async () => {
  renderEditor({ category: 'car' });
  await pressSave();
  await screen.findByText(/اختر ماركة/);

  fireEvent.changeText(screen.getByLabelText('أعلى سعر'), '3000');

  await waitFor(() => expect(screen.queryByText(/اختر ماركة/)).toBeNull());
});

test('the limit of 20 searches is explained in place of the form', async () => {
  mockResponse('get', '/searches', { items: buildSearches(20) });
  renderEditor();

  expect(await screen.findByText('عندك 20 طلباً، وهو الحد الأقصى')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'احفظ وبشّرني' })).toBeNull();
});

test('a sentence fills in the form and names what was not understood', async () => {
  mockResponse('post', '/searches/parse', {
    criteria: buildCarCriteria({ makeId: 'nissan', yearMin: 2019 }),
    unrecognizedTerms: ['حمراء'],
  });
  renderEditor();

  await submitSentence('نيسان حمراء من 2019');

  expect(await screen.findByText('كل طرازات نيسان')).toBeOnTheScreen();
  expect(screen.getByLabelText('من سنة')).toHaveDisplayValue('2019');
  expect(screen.getByText(/ما فهمنا: .حمراء/)).toBeOnTheScreen();
});

test('a sentence that is not understood leaves the form as it was', async () => {
  mockResponse('post', '/searches/parse', {
    criteria: { ...EMPTY_CRITERIA, category: null },
    unrecognizedTerms: ['مرحبا'],
  });
  renderEditor(buildCriteria());

  await submitSentence('مرحبا');

  expect(await screen.findByText(/ما فهمنا الجملة/)).toBeOnTheScreen();
  expect(screen.getByLabelText('أعلى إيجار شهري')).toHaveDisplayValue('400');
});

test('leaving with a typed sentence asks first', async () => {
  renderEditor();
  fireEvent.changeText(await screen.findByLabelText('طلبك في جملة'), 'شقة بالسالمية');

  await pressButton('رجوع');

  expect(await screen.findByText('تخرج بدون حفظ؟')).toBeOnTheScreen();
});

test('a search saved during the first request for the list still opens', async () => {
  mockCreation();
  const firstListRequest = jest.fn(() => new Promise<never>(() => {}));
  mockServer.use(http.get(`${TEST_API_URL}/searches`, firstListRequest));
  renderEditor(buildCriteria());
  await waitFor(() => expect(firstListRequest).toHaveBeenCalled());
  mockResponse('get', '/searches', { items: [buildSearch()] });

  await pressSave();

  expect(await screen.findByRole('heading', { name: 'شقة من غرفتين' })).toBeOnTheScreen();
});
