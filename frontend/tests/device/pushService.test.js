import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from '../../src/services/device/pushService';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const CONTENT = { title: 'Website', body: 'Anna commented on #1', data: { type: 'comment' } };
const REMOTE_NOTIFICATION = { request: { content: CONTENT, trigger: { type: 'push' } } };
const LOCAL_NOTIFICATION = { request: { content: CONTENT, trigger: null } };
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

test('shows a foreground banner with sound for a local notification', async () => {
  const behavior = await handleNotification(LOCAL_NOTIFICATION);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('shows no system banner for a remote push in the foreground', async () => {
  const behavior = await handleNotification(REMOTE_NOTIFICATION);

  expect(behavior).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
});

test.each([
  ['undetermined', true],
  ['denied', false],
])('reports a missing permission as %s when canAskAgain is %s', async (expectedStatus, canAskAgain) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });

  expect(await pushService.getPermission()).toMatchObject({ status: expectedStatus });
});

test('requests the permission on Android although the channel cannot be created', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('No channel provider'));
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  const permission = await pushService.requestPermission().finally(platform.restore);

  expect(permission).toEqual({ granted: true });
});

test('register returns null when the device has no push token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await pushService.register()).toBeNull();
});

test('onReceive reports remote pushes only', () => {
  const handler = jest.fn();
  pushService.onReceive(handler);
  const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

  emitNotification(LOCAL_NOTIFICATION);
  emitNotification(REMOTE_NOTIFICATION);

  expect(handler.mock.calls).toEqual([[CONTENT]]);
});

test('onOpen reports the tap that launched the app and clears it', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: LOCAL_NOTIFICATION });

  pushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[CONTENT]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
