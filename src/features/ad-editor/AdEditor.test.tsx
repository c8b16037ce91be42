import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAd, buildMedia, priceGuidanceFixture } from '@/testing/adFixtures';
import { createFakeServices } from '@/testing/fakeServices';
import { userFixture } from '@/testing/fixtures';
import {
  mockErrorResponse,
  mockNetworkFailure,
  mockResponse,
  TEST_API_URL,
} from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import { toFormValues } from './adForm';
import { NEW_AD_ENTRY, writeDraft } from './draftStorage';

const { id, displayName, kind } = userFixture;
const activeAd = buildAd({ advertiser: { id, displayName, kind } });
const draftAd = { ...activeAd, state: 'draft' as const };

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeRent(text: string) {
  fireEvent.changeText(await screen.findByLabelText('الإيجار الشهري'), text);
}

function renderWithStoredDraft(adId: string | null) {
  const services = createFakeServices();
  const draft = { idempotencyKey: 'key', adId, values: toFormValues(draftAd), mediaItems: [] };
  writeDraft(services.storage.drafts, NEW_AD_ENTRY, draft);
  renderApp('/ads/new', { isSignedIn: true, services });
}

function openEditor(ad = draftAd as typeof activeAd) {
  mockResponse('get', '/ads/10', ad);
  mockResponse('put', '/ads/10/media-order', ad);
  mockResponse('post', '/media', { id: '7', uploadUrl: `${TEST_API_URL}/upload` }, 201);
  mockResponse('post', '/media/7/complete', buildMedia({ id: '7' }));
  mockErrorResponse('get', '/ads/10/stats', 404, { code: 'not_found' });
  return {
    updates: mockResponse('patch', '/ads/10', ad),
    publications: mockResponse('post', '/ads/10/publish', activeAd),
    ...renderApp('/ads/10/edit', { isSignedIn: true }),
  };
}

test('denied camera access is explained, with a link to the settings', async () => {
  const { services } = renderApp('/ads/new', { isSignedIn: true });
  services.media.requestPermission.mockResolvedValue(false);

  await pressButton('التقط صورة');
  await pressButton('افتح الإعدادات');

  expect(screen.getByText('نحتاج إذن استخدام الكاميرا')).toBeOnTheScreen();
  expect(services.linkOpener.openSystemSettings).toHaveBeenCalled();
});

test('typed text is there on the next visit', async () => {
  const { services, unmount } = renderApp('/ads/new', { isSignedIn: true });
  await typeRent('420');
  unmount();

  renderApp('/ads/new', { services });

  expect(await screen.findByDisplayValue('420')).toBeOnTheScreen();
});

test('an interrupted draft that has since been published is not restored', async () => {
  mockResponse('get', '/ads/10', activeAd);

  renderWithStoredDraft('10');

  expect(await screen.findByLabelText('الإيجار الشهري')).toHaveDisplayValue('');
});

test('starting over clears the restored draft', async () => {
  renderWithStoredDraft(null);

  await pressButton('ابدأ من جديد');
  await pressButton('احذف المسودة');

  await waitFor(() => expect(screen.getByLabelText('الإيجار الشهري')).toHaveDisplayValue(''));
});

test('a tile shows the progress of its upload', async () => {
  const { services } = openEditor();
  services.media.uploadFile.mockImplementation((_uri, _url, { onProgress }) => {
    onProgress(0.4);
    return new Promise(() => {});
  });

  await pressButton('من الألبوم');

  expect(await screen.findByText(/نرفع .40%/)).toBeOnTheScreen();
});

test('Publish waits for a running upload', async () => {
  const { services, publications } = openEditor();
  let finishUpload = () => {};
  services.media.uploadFile.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  await pressButton('من الألبوم');
  await screen.findByText('نرفع');

  await pressButton('انشر الإعلان');
  await screen.findByText('ننتظر اكتمال الرفع');
  expect(publications).toEqual([]);
  await act(async () => finishUpload());

  expect(await screen.findByText('إعلانك الآن في السوق')).toBeOnTheScreen();
});

test.each([
  ['1', 'السعر أقل بكثير من المعتاد'],
  ['3800', 'السعر أعلى بكثير من المعتاد'],
])('a rent of %s is not published without confirmation', async (rent, expectedTitle) => {
  mockResponse('get', '/price-guidance', { guidance: priceGuidanceFixture });
  const { publications } = openEditor();
  await typeRent(rent);

  await pressButton('انشر الإعلان');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(publications).toEqual([]);
});

test('the unchanged price of a published ad is not questioned again', async () => {
  mockResponse('get', '/price-guidance', { guidance: priceGuidanceFixture });
  const { updates } = openEditor({ ...activeAd, price: 5 });

  await pressButton('احفظ التعديلات');

  expect(await screen.findByText('حفظنا التعديلات')).toBeOnTheScreen();
  expect(updates).toMatchObject([{ body: { price: 5 } }]);
});

test('a refused description keeps the form and shows the cause', async () => {
  openEditor();
  mockErrorResponse('patch', '/ads/10', 422, {
    code: 'invalid_input',
    fieldErrors: { description: ['contains_phone_number'] },
  });

  await pressButton('انشر الإعلان');

  expect(await screen.findAllByText(/احذف رقم هاتفك/)).not.toHaveLength(0);
  expect(screen.getByDisplayValue(draftAd.description)).toBeOnTheScreen();
});

test('leaving a published ad with unsaved changes asks first', async () => {
  openEditor(activeAd);
  await typeRent('400');

  await pressButton('رجوع');

  expect(await screen.findByText('تخرج بدون حفظ؟')).toBeOnTheScreen();
});

test("another user's ad cannot be edited", async () => {
  openEditor(buildAd());

  expect(await screen.findByText('هذا الإعلان لم يعد متاحاً')).toBeOnTheScreen();
});

describe('Publish with a failed upload', () => {
  async function publishWithFailedUpload() {
    const app = openEditor();
    mockResponse('delete', '/media/7');
    app.services.media.uploadFile.mockRejectedValueOnce(new Error('Connection lost.'));
    await pressButton('من الألبوم');
    await screen.findByText('لم يُرفع');
    await pressButton('انشر الإعلان');
    await screen.findByText('الرفع لم يكتمل');
    return app;
  }

  test('names the item and publishes nothing', async () => {
    const { publications } = await publishWithFailedUpload();

    expect(screen.getByText(/ما قدرنا نرفع الصورة 2/)).toBeOnTheScreen();
    expect(publications).toEqual([]);
  });

  test('continues without the item when the user agrees', async () => {
    await publishWithFailedUpload();

    await pressButton('تابع بما تم رفعه');

    expect(await screen.findByText('إعلانك الآن في السوق')).toBeOnTheScreen();
  });

  test('offers to retry the item', async () => {
    await publishWithFailedUpload();

    // The form has a button with the same text, which is not its label.
    fireEvent.press(screen.getByLabelText('أعد الرفع'));

    expect(await screen.findByLabelText('الصورة 2، تم الرفع')).toBeOnTheScreen();
  });
});

test('leaving while Publish waits for an upload keeps the ad as a draft', async () => {
  const { services, publications } = openEditor();
  services.media.uploadFile.mockImplementation(
    (_uri, _url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await pressButton('من الألبوم');
  await waitFor(() => expect(services.media.uploadFile).toHaveBeenCalled());
  await pressButton('انشر الإعلان');
  await screen.findByText('ننتظر اكتمال الرفع');

  await pressButton('رجوع');

  expect(await screen.findByText('حفظنا المسودة في إعلاناتي')).toBeOnTheScreen();
  expect(publications).toEqual([]);
});

test('leaving a new ad without media says that its text is kept', async () => {
  renderApp('/ads/new', { isSignedIn: true });
  await typeRent('420');

  await pressButton('رجوع');

  expect(await screen.findByText(/حفظنا ما كتبته/)).toBeOnTheScreen();
});

test('a draft that the server did not receive is restored from the phone', async () => {
  const { services, unmount } = openEditor();
  mockNetworkFailure('patch', '/ads/10');
  await typeRent('420');
  await pressButton('رجوع');
  await screen.findByText('حفظنا المسودة في إعلاناتي');
  unmount();

  renderApp('/ads/10/edit', { services });

  expect(await screen.findByDisplayValue('420')).toBeOnTheScreen();
});
