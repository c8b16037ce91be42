import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'device-token' })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const [foregroundHandler] = notifications.setNotificationHandler.mock.calls[0]!;

function buildPermission(status: string, granted: boolean, canAskAgain: boolean) {
  return { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function buildResponse(data: unknown) {
  return {
    notification: { date: 1, request: { identifier: 'ad-12', content: { data } } },
  } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission('undetermined', false, true));
  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('granted', true, true));
});

test.each([
  ['granted', buildPermission('granted', true, true), 'granted'],
  ['iOS before its prompt', buildPermission('undetermined', false, true), 'requestable'],
  ['Android 13 before its prompt', buildPermission('denied', false, true), 'requestable'],
  ['refused for good', buildPermission('denied', false, false), 'denied'],
  ['switched off in the Android settings', buildPermission('denied', true, true), 'denied'],
])('getPermission reads the state: %s', async (_name, response, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePushGateway.getPermission()).toBe(expectedPermission);
});

test('register returns the device token', async () => {
  expect(await nativePushGateway.register()).toBe('device-token');
});

test('register returns null when the permission is refused', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('denied', false, false));

  expect(await nativePushGateway.register()).toBeNull();
});

test('register does not request a permission that is already granted', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission('granted', true, true));

  expect(await nativePushGateway.register()).toBe('device-token');
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('register creates the Android channel that the server names', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await nativePushGateway.register();
  platform.restore();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'matches',
    expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
  );
});

test('a push is shown while the app is in the foreground', async () => {
  const behavior = await foregroundHandler!.handleNotification(buildResponse({}).notification);

  expect(behavior.shouldShowBanner).toBe(true);
});

test('onTokenChange ignores an event that repeats the token', () => {
  const handler = jest.fn();
  nativePushGateway.onTokenChange(handler);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall!;

  for (const data of ['first', 'first', 'second']) emitToken({ type: 'android', data });

  expect(handler).toHaveBeenCalledTimes(2);
});

test('onOpen reports a tap while the app runs', () => {
  const handler = jest.fn();
  nativePushGateway.onOpen(handler);

  emitResponse(buildResponse({ adId: '12' }));

  expect(handler.mock.calls).toEqual([['12']]);
});

test('onOpen reports the push that launched the app once', () => {
  const handler = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ adId: '12' }));

  nativePushGateway.onOpen(handler);
  emitResponse(buildResponse({ adId: '12' }));

  expect(handler.mock.calls).toEqual([['12']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([[null], [{}], [{ adId: 'new' }]])('onOpen ignores the payload %j', (data) => {
  const handler = jest.fn();
  nativePushGateway.onOpen(handler);

  emitResponse(buildResponse(data));

  expect(handler).not.toHaveBeenCalled();
});

test('dismissAll removes the delivered notifications', async () => {
  await nativePushGateway.dismissAll();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
