import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushStrings } from '@/i18n/push';

import type { PushGateway, PushPermission } from '../PushGateway';

/** The server names this channel in every Android payload. */
const ANDROID_CHANNEL_ID = 'matches';
const AD_ID_PATTERN = /^\d+$/;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPushPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
  // It also reports `granted` when the user has switched the app's notifications off.
  return response.canAskAgain && !response.granted ? 'requestable' : 'denied';
}

async function getPermission(): Promise<PushPermission> {
  return toPushPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PushPermission> {
  // Android pauses the activity for a request even when the permission is already granted.
  // `register` runs on every return to the foreground, so that pause would call it in a loop.
  const permission = await getPermission();
  if (permission !== 'requestable') return permission;
  return toPushPermission(await Notifications.requestPermissionsAsync());
}

function getAdId(response: Notifications.NotificationResponse): string | null {
  const adId = response.notification.request.content.data?.adId;
  return typeof adId === 'string' && AD_ID_PATTERN.test(adId) ? adId : null;
}

export const nativePushGateway: PushGateway = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  getPermission,

  async register() {
    // Android 13 shows its prompt only to an app that has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: pushStrings.channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if ((await requestPermission()) !== 'granted') return null;
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  onTokenChange(handler) {
    // Both platforms also emit this event for every getDevicePushTokenAsync call.
    let lastToken: string | null = null;
    const subscription = Notifications.addPushTokenListener(({ data: token }) => {
      if (token === lastToken) return;
      lastToken = token;
      handler();
    });
    return () => subscription.remove();
  },

  onOpen(handler) {
    // A push that launches the app can be both the last response and an event.
    let lastResponseKey: string | null = null;

    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const responseKey = `${response.notification.request.identifier}/${response.notification.date}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      const adId = getAdId(response);
      if (adId !== null) handler(adId);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
