import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';

import { nativeLinkOpener } from './linkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const CHAT_URL = 'https://wa.me/96555123456?text=%D8%B1%D9%82%D9%85%20100010';

afterEach(() => jest.clearAllMocks());

test('a chat opens in WhatsApp when it is installed', async () => {
  await nativeLinkOpener.openWhatsAppChat(CHAT_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'whatsapp://send?phone=96555123456&text=%D8%B1%D9%82%D9%85%20100010',
  );
  expect(WebBrowser.openBrowserAsync).not.toHaveBeenCalled();
});

test('a chat opens in the browser when WhatsApp is absent', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await nativeLinkOpener.openWhatsAppChat(CHAT_URL);

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(CHAT_URL);
});

test('shared text is passed as the message, the only field that both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeLinkOpener.shareText('شقة في السالمية');

  expect(share).toHaveBeenCalledWith({ message: 'شقة في السالمية' });
});
