import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { notificationApi } from '../../api/notification.api';
import { markTargetAsRead } from '../../services/notifications/notification.thunks';
import { selectIsForeground, targetActivated, targetDeactivated } from '../../store/appStatus.slice';
import { useConnectivity } from '../useConnectivity';

const selectNotificationQuery = notificationApi.endpoints.listNotifications.select();

function selectNewestNotificationTime(state) {
  return selectNotificationQuery(state).data?.pages[0].items[0]?.createdAt;
}

/**
 * Registers `targetId` as the ticket, meeting or project chat that the focused screen shows. Its
 * notifications, including those that arrive while it is shown, are marked as read and show no banner.
 */
export function useActiveTarget(targetId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useConnectivity() === 'online';
  const newestNotificationTime = useSelector(selectNewestNotificationTime);
  const isActive = isFocused && isForeground;

  useEffect(() => {
    if (!isActive) return undefined;
    dispatch(targetActivated(targetId));
    return () => dispatch(targetDeactivated(targetId));
  }, [dispatch, isActive, targetId]);

  useEffect(() => {
    if (isActive && isOnline) dispatch(markTargetAsRead(targetId));
  }, [dispatch, isActive, isOnline, newestNotificationTime, targetId]);
}
