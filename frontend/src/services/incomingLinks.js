import { getNotificationLink, parseAppUrl } from '@kwitek/common';
import { selectIsSignedIn, selectPanelId } from '../store/auth/session.slice';
import { linkHandled, linkReceived } from '../store/pendingLink.slice';
import { getLinkRoute, openRoute } from '../utils/linkRoutes';
import { closeStackScreens } from '../utils/navigationRef';
import { showErrorToast } from '../utils/toast';
import { switchPanel } from './auth/session.thunks';
import { markNotificationAsRead } from './notifications/notification.thunks';

export function watchAppUrls({ services, store }) {
  return services.systemActions.onUrlOpen((url) => {
    const link = parseAppUrl(url);
    if (link) store.dispatch(linkReceived(link));
  });
}

export function watchNotificationTaps({ services, store }) {
  return services.pushService.onOpen(({ data: notification }) => {
    // Without a sign-in, the notification is a previous account's.
    if (!selectIsSignedIn(store.getState())) return;
    store.dispatch(linkReceived({ ...getNotificationLink(notification), notification }));
  });
}

function switchToLinkPanel(link) {
  return async (dispatch) => {
    try {
      await dispatch(switchPanel(link.panelId));
      dispatch(linkReceived(link));
    } catch (error) {
      showErrorToast(error);
    }
  };
}

/** Opens the link's screen. A link that needs a sign-in stays pending. */
export function followLink(link) {
  return (dispatch, getState) => {
    const route = getLinkRoute(link, { isSignedIn: selectIsSignedIn(getState()) });
    if (!route) return;

    dispatch(linkHandled());
    if (link.panelId && link.panelId !== selectPanelId(getState())) {
      // A panel switch unmounts the navigator, which no DiscardGuard could prevent.
      closeStackScreens(() => dispatch(switchToLinkPanel(link)));
      return;
    }
    if (link.notification) dispatch(markNotificationAsRead(link.notification));
    openRoute(route);
  };
}
