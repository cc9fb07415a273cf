import { PUSH_DATA_FIELDS } from '@kwitek/common';
import { pick } from 'es-toolkit';
import { sendRequest } from '../../api/httpClient';
import i18n from '../../locales';
import { selectToken } from '../../store/auth/session.slice';
import { notificationsShown, selectShownIds } from '../../store/notifications/alerts.slice';
import { selectLanguage } from '../../store/settings/preferences.slice';

const MAX_ALERTS_PER_RUN = 5;

/** Returns the `{title, body, data}` that a push of `notification` would have. */
export function buildAlert(notification) {
  return { title: notification.text, body: notification.preview, data: pick(notification, PUSH_DATA_FIELDS) };
}

/** Its `data` has no template, so a tap opens the Notifications tab of the newest notification's panel. */
function buildSummary(notifications, t) {
  return {
    id: 'alert-summary',
    title: t('notifications.summary', { count: notifications.length }),
    data: { panelId: notifications[0].panelId },
  };
}

/** Presents the unread notifications of all panels that this phone has not shown yet. */
export function presentNewAlerts() {
  return async (dispatch, getState, { localNotifications }) => {
    const token = selectToken(getState());
    const { items } = await dispatch(sendRequest({ url: '/notifications/alerts' }));
    if (selectToken(getState()) !== token) return;

    const shownIds = selectShownIds(getState());
    const newItems = items.filter(({ id }) => !shownIds.includes(id));
    dispatch(notificationsShown(items.map(({ id }) => id)));

    for (const notification of newItems.slice(0, MAX_ALERTS_PER_RUN).reverse()) {
      await localNotifications.present({ id: notification.id, ...buildAlert(notification) });
    }
    if (newItems.length > MAX_ALERTS_PER_RUN) {
      const t = i18n.getFixedT(selectLanguage(getState()));
      await localNotifications.present(buildSummary(newItems.slice(MAX_ALERTS_PER_RUN), t));
    }
  };
}
