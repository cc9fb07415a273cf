import { subHours } from 'date-fns/subHours';
import { partition } from 'es-toolkit';
import { createObservableState } from './observableState';

const MAX_PENDING_COUNT = 64;

/**
 * Has no timers: `presentDue` delivers the scheduled notifications whose date has come. Without the exact
 * alarm permission they come an hour late, which is Android's worst case.
 */
export function createFakeLocalNotifications({ onPresent } = {}) {
  const { getState, setState, subscribe } = createObservableState({
    scheduled: [],
    presented: [],
    badgeCount: 0,
    canScheduleExactly: true,
  });

  function presentNotification({ id, title, body, data }) {
    const notification = { id, title, body, data };
    setState({ presented: [...getState().presented, notification] });
    onPresent?.(notification);
  }

  function listScheduledExcept(id) {
    return getState().scheduled.filter((notification) => notification.id !== id);
  }

  async function getExactAlarmPermission() {
    const granted = getState().canScheduleExactly;
    return { status: granted ? 'granted' : 'denied', granted, canAskAgain: true };
  }

  return {
    present: async (notification) => presentNotification(notification),

    async schedule(notification) {
      if (notification.date <= new Date()) {
        throw new Error(`date must be in the future, received ${notification.date.toISOString()}`);
      }
      setState({
        scheduled: [...listScheduledExcept(notification.id), notification].slice(-MAX_PENDING_COUNT),
      });
    },

    cancel: async (id) => setState({ scheduled: listScheduledExcept(id) }),
    listScheduledIds: async () => getState().scheduled.map((notification) => notification.id),
    dismissAll: async () => setState({ presented: [] }),
    // As on Android, a count of 0 dismisses all notifications.
    setBadgeCount: async (badgeCount) => setState({ badgeCount, ...(badgeCount === 0 && { presented: [] }) }),

    getExactAlarmPermission,
    requestExactAlarmPermission() {
      setState({ canScheduleExactly: true });
      return getExactAlarmPermission();
    },

    getState,
    subscribe,
    denyExactAlarms: () => setState({ canScheduleExactly: false }),

    presentDue(now = new Date()) {
      const dueDate = getState().canScheduleExactly ? now : subHours(now, 1);
      const [dueNotifications, scheduled] = partition(getState().scheduled, ({ date }) => date <= dueDate);
      if (dueNotifications.length === 0) return;
      setState({ scheduled });
      dueNotifications.forEach(presentNotification);
    },
  };
}
