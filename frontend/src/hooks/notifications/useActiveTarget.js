import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { targetActivated, targetDeactivated } from '../../store/appStatus.slice';
import { useSeenNotifications } from './useSeenNotifications';

/**
 * Registers `targetId` as the ticket, meeting or project chat that the focused screen shows. Its
 * notifications, including those that arrive while it is shown, are marked as read and show no banner.
 */
export function useActiveTarget(targetId, isShown = true) {
  const dispatch = useDispatch();
  const isActive = useSeenNotifications({ targetId }, isShown);

  useEffect(() => {
    if (!isActive) return undefined;
    dispatch(targetActivated(targetId));
    return () => dispatch(targetDeactivated(targetId));
  }, [dispatch, isActive, targetId]);
}
