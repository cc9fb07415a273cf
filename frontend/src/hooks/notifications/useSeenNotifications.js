import { useIsFocused } from '@react-navigation/native';
import { pickBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { notificationApi } from '../../api/notification.api';
import { markMatchesAsRead } from '../../services/notifications/notification.thunks';
import { selectIsForeground } from '../../store/appStatus.slice';
import { useConnectivity } from '../useConnectivity';

const selectNotificationQuery = notificationApi.endpoints.listNotifications.select();

function selectNewestNotificationTime(state) {
  return selectNotificationQuery(state).data?.pages[0].items[0]?.createdAt;
}

/**
 * Marks the notifications with the given fields as read, including those that arrive later, while their
 * subject `isShown` on the focused screen of an app in the foreground. Returns whether that is the case.
 */
export function useSeenNotifications({ targetId, projectId, template }, isShown) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useConnectivity() === 'online';
  const newestNotificationTime = useSelector(selectNewestNotificationTime);
  const isSeen = isShown && isFocused && isForeground;

  useEffect(() => {
    if (isSeen && isOnline) dispatch(markMatchesAsRead(pickBy({ targetId, projectId, template }, Boolean)));
  }, [dispatch, isSeen, isOnline, newestNotificationTime, projectId, targetId, template]);

  return isSeen;
}
