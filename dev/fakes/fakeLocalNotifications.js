import { partition } from 'es-toolkit';
import { createObservableState } from './observableState';

const MAX_PENDING_COUNT = 64;

/** Has no timers: `presentDue` delivers the scheduled notifications whose date has come. */
export function createFakeLocalNotifications({ onPresent } = {}) {
  const { getState, setState, subscribe } = createObservableState({ scheduled: [], presented: [] });

  function presentNotification({ id, title, body, data }) {
    const notification = { id, title, body, data };
    setState({ presented: [...getState().presented, notification] });
    onPresent?.(notification);
  }

  function listScheduledExcept(id) {
    return getState().scheduled.filter((notification) => notification.id !== id);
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

    getState,
    subscribe,

    presentDue(now = new Date()) {
      const [dueNotifications, scheduled] = partition(getState().scheduled, ({ date }) => date <= now);
      if (dueNotifications.length === 0) return;
      setState({ scheduled });
      dueNotifications.forEach(presentNotification);
    },
  };
}
