import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';

import type { LinkOpener } from '../LinkOpener';

export const nativeLinkOpener: LinkOpener = {
  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
  async openWebPage(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
