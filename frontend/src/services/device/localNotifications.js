import * as Notifications from 'expo-notifications';

// Also the `defaultChannel` in app.json.
export const ANDROID_CHANNEL_ID = 'default';

function requestNotification({ id, title, body, data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: ANDROID_CHANNEL_ID },
  });
}

/** A notification replaces an earlier one with the same `id`. */
export const localNotifications = {
  // A trigger without `type` fires immediately.
  present: (notification) => requestNotification(notification, {}),

  /** Rejects on iOS if `date` is not in the future. */
  schedule: ({ date, ...notification }) =>
    requestNotification(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Resolves to false without the permission on iOS, or on an Android launcher that shows no count. */
  setBadgeCount: (badgeCount) => Notifications.setBadgeCountAsync(badgeCount),

  /** Without it, Android can deliver a scheduled notification an hour late. iOS always grants it. */
  getExactAlarmPermission: () => Notifications.getExactAlarmPermissionsAsync(),

  /** Opens a page of system settings, and resolves when the user returns. Rejects unless `canAskAgain`. */
  requestExactAlarmPermission: () => Notifications.requestExactAlarmPermissionsAsync(),
};
