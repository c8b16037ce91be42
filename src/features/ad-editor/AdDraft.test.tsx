import { screen, waitFor } from '@testing-library/react-native';

import { activeAd, draftAd, openEditor, typeRent } from '@/testing/adEditor';
import { createFakeServices } from '@/testing/fakeServices';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import { toFormValues } from './adForm';
import { NEW_AD_ENTRY, writeDraft } from './draftStorage';

function renderWithStoredDraft(adId: string | null) {
  const services = createFakeServices();
  const draft = { idempotencyKey: 'key', adId, values: toFormValues(draftAd), mediaItems: [] };
  writeDraft(services.storage.drafts, NEW_AD_ENTRY, draft);
  renderApp('/ads/new', { isSignedIn: true, services });
}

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

test('leaving a published ad with unsaved changes asks first', async () => {
  openEditor(activeAd);
  await typeRent('400');

  await pressButton('رجوع');

  expect(await screen.findByText('تخرج بدون حفظ؟')).toBeOnTheScreen();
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
  await screen.findByText(/حفظنا ما كتبته/);
  unmount();

  renderApp('/ads/10/edit', { services });

  expect(await screen.findByDisplayValue('420')).toBeOnTheScreen();
});

test('the end of the session does not report the removed draft as saved', async () => {
  mockErrorResponse('post', '/ads', 401, { code: 'unauthenticated' });
  renderApp('/ads/new', { isSignedIn: true });
  await typeRent('420');

  await pressButton('من الألبوم');

  await screen.findByText('انشر إعلانك في دقيقة');
  expect(screen.queryByText(/حفظنا/)).toBeNull();
});
