import pLimit from 'p-limit';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { handleNotificationTap } from '../../services/notifications/notification.thunks';
import { openNotificationTarget } from '../../services/notifications/notificationTarget';
import { selectIsSignedIn, selectPanelId } from '../../store/auth/session.slice';
import { closeStackScreens } from '../../utils/navigationRef';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

/**
 * Opens the target of a tapped system notification. The navigator mounts again for each panel, so a tap
 * waits until the navigator of its panel has called `handleNavigationReady`.
 */
export function useNotificationTaps() {
  const store = useStore();
  const { pushService } = useServices();
  const panelId = useSelector(selectPanelId);
  const navigatorPanelIdRef = useRef(null);
  const pendingNotificationRef = useRef(null);

  const openPendingTarget = useCallback(() => {
    const notification = pendingNotificationRef.current;
    if (notification?.panelId !== navigatorPanelIdRef.current) return;

    pendingNotificationRef.current = null;
    openNotificationTarget(notification);
  }, []);

  useEffect(() => {
    async function handleTap({ data: notification }) {
      try {
        await store.dispatch(handleNotificationTap(notification));
        pendingNotificationRef.current = notification;
        openPendingTarget();
      } catch (error) {
        showErrorToast(error);
      }
    }
    // A panel switch revokes the current token, so taps are handled one at a time.
    const limitConcurrency = pLimit(1);

    return pushService.onOpen((push) => {
      if (!selectIsSignedIn(store.getState())) return;
      const enqueueTap = () => limitConcurrency(handleTap, push);
      if (push.data.panelId === selectPanelId(store.getState())) enqueueTap();
      // A panel switch unmounts the navigator, which no DiscardGuard could prevent.
      else closeStackScreens(enqueueTap);
    });
  }, [openPendingTarget, pushService, store]);

  function handleNavigationReady() {
    navigatorPanelIdRef.current = panelId;
    openPendingTarget();
  }

  return { handleNavigationReady };
}
