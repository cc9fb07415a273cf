import { isSameDay } from 'date-fns/isSameDay';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getPageItems } from '../../api/lists';
import {
  getUnreadCount,
  useListNotificationsInfiniteQuery,
  useMarkAllReadMutation,
} from '../../api/notification.api';
import NotificationRow from '../../components/notifications/NotificationRow';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import TabScreen from '../../components/ui/TabScreen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { markNotificationAsRead } from '../../services/notifications/notification.thunks';
import { openNotificationTarget } from '../../utils/linkRoutes';
import { runAction } from '../../utils/runAction';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatRelativeDay } = useDateFormat();
  const currentTime = useCurrentTime();
  const query = useListNotificationsInfiniteQuery();
  const [markAllRead] = useMarkAllReadMutation();
  const notifications = getPageItems(query.currentData);

  const handleRowPress = useCallback(
    (notification) => {
      dispatch(markNotificationAsRead(notification));
      openNotificationTarget(notification);
    },
    [dispatch],
  );

  function handleMarkAllRead() {
    runAction(() => markAllRead().unwrap(), { isOptimistic: true });
  }

  function renderItem({ item, index }) {
    const isFirstOfDay = index === 0 || !isSameDay(item.createdAt, notifications[index - 1].createdAt);
    const dayTitle = isFirstOfDay ? formatRelativeDay(item.createdAt, currentTime) : null;
    return <NotificationRow notification={item} dayTitle={dayTitle} onPress={handleRowPress} />;
  }

  return (
    <TabScreen
      title={t('notifications.title')}
      actions={
        getUnreadCount(query.currentData) > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            variant="filled"
            onPress={handleMarkAllRead}
          />
        )
      }
    >
      <PagedList
        query={query}
        data={notifications}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </TabScreen>
  );
}
