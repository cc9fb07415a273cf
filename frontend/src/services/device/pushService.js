import { noop } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_CHANNEL_ID } from './localNotifications';
import { normalizePermission } from './permissionStatus';

function isRemote(notification) {
  return notification.request.trigger?.type === 'push';
}

function getContent(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, data };
}

// In the foreground a remote push goes to `onReceive`, and the app decides whether to raise a banner.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isShown = !isRemote(notification);
    // Android hides the banner unless `shouldPlaySound` is true.
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

async function ensureAndroidChannel() {
  if (Platform.OS === 'android') {
    // Expo Go can reject this call. Notifications then use the module's own channel of high importance.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Kwitek',
      // eslint-disable-next-line import/namespace -- the rule misses an export that follows a comment
      importance: Notifications.AndroidImportance.HIGH,
    }).catch(noop);
  }
}

export const pushService = {
  async getPermission() {
    // Before Android 13 the permission is granted at install, so `requestPermission` never runs.
    await ensureAndroidChannel();
    // From Android 13 the status is `denied` even before the first prompt.
    return normalizePermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows no prompt until a channel exists.
    await ensureAndroidChannel();
    return Notifications.requestPermissionsAsync();
  },

  /** Resolves to the device token or `null`. On iOS without a network it stays pending. */
  async register() {
    try {
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      return token;
    } catch {
      // Android has no token in Expo Go or without a Firebase configuration.
      return null;
    }
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      if (isRemote(notification)) handler(getContent(notification));
    });
    return () => subscription.remove();
  },

  /** Reports taps on remote and local notifications, starting with the tap that launched the app. */
  onOpen(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(getContent(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
