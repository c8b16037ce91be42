import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';

import type { LinkOpener } from '../LinkOpener';

const WHATSAPP_LINK_PREFIX = /^https:\/\/wa\.me\/(\d+)\?/;

export const nativeLinkOpener: LinkOpener = {
  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
  async openWebPage(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  async openWhatsAppChat(url) {
    // openURL rejects on both platforms when no app handles the scheme. Unlike canOpenURL, it
    // needs no declaration of that scheme in the manifests.
    try {
      await Linking.openURL(url.replace(WHATSAPP_LINK_PREFIX, 'whatsapp://send?phone=$1&'));
    } catch {
      await WebBrowser.openBrowserAsync(url);
    }
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
