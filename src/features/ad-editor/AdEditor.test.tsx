import { act, fireEvent, screen } from '@testing-library/react-native';

import { activeAd, draftAd, openEditor, typeRent } from '@/testing/adEditor';
import { buildAd, priceGuidanceFixture } from '@/testing/adFixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

test('denied camera access is explained, with a link to the settings', async () => {
  const { services } = renderApp('/ads/new', { isSignedIn: true });
  services.media.requestPermission.mockResolvedValue(false);

  await pressButton('التقط صورة');
  await pressButton('افتح الإعدادات');

  expect(screen.getByText('نحتاج إذن استخدام الكاميرا')).toBeOnTheScreen();
  expect(services.linkOpener.openSystemSettings).toHaveBeenCalled();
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
