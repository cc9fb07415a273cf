import { getUnreadCount, notificationApi } from '../../api/notification.api';
import { selectTotalUnreadCount, unreadCountReceived } from '../../store/auth/session.slice';
import { pushPromptAnswered } from '../../store/settings/preferences.slice';

// iOS ignores a count that is set before the permission is granted. On Android, setting 0 also dismisses all of
// the app's notifications, meeting reminders included, so an unchanged 0 is not set again.
function isBadgeStale(action, state, previousState) {
  return (
    pushPromptAnswered.match(action) ||
    selectTotalUnreadCount(state) !== selectTotalUnreadCount(previousState)
  );
}

export function registerBadgeListeners(startListening) {
  startListening({
    // The deletion of a notification's record refetches the list, but not the account.
    matcher: notificationApi.endpoints.listNotifications.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(unreadCountReceived(getUnreadCount(payload))),
  });
  startListening({
    predicate: isBadgeStale,
    effect: (action, { extra: { localNotifications }, getState }) =>
      localNotifications.setBadgeCount(selectTotalUnreadCount(getState())),
  });
}
