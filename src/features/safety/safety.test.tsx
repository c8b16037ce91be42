import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAd } from '@/testing/adFixtures';
import { pressButton } from '@/testing/interactions';
import { mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const NOTE = 'الصور لشقة أخرى';

async function chooseSafetyAction(name: string) {
  await pressButton('إبلاغ أو حظر');
  await pressButton(name);
}

function renderAd() {
  mockResponse('get', '/ads/10', buildAd());
  mockResponse('post', '/ads/10/view');
  return renderApp('/ads/10', { isSignedIn: true });
}

async function fillReport() {
  await chooseSafetyAction('إبلاغ عن الإعلان');
  fireEvent.press(await screen.findByRole('radio', { name: 'معلومات غير صحيحة' }));
  fireEvent.changeText(screen.getByLabelText('تفاصيل تساعدنا'), NOTE);
}

test('a report sends the ad, the reason and the note', async () => {
  const requests = mockResponse('post', '/reports');
  renderAd();
  await fillReport();

  await pressButton('أرسل البلاغ');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ adId: '10', reason: 'wrong_information', note: NOTE }),
  );
});

test('a report that fails keeps its note', async () => {
  mockNetworkFailure('post', '/reports');
  renderAd();
  await fillReport();

  await pressButton('أرسل البلاغ');

  await screen.findByText(/لا يوجد اتصال/);
  expect(screen.getByLabelText('تفاصيل تساعدنا')).toHaveDisplayValue(NOTE);
});

test('a block that fails stays on the ad with a message', async () => {
  mockNetworkFailure('put', '/me/blocks/2');
  const { getPathname } = renderAd();
  await chooseSafetyAction('حظر المعلن');

  await pressButton('احظر');

  await screen.findByText(/لا يوجد اتصال/);
  expect(getPathname()).toBe('/ads/10');
});
