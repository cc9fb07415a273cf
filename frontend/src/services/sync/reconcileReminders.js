import { isFuture } from 'date-fns/isFuture';
import { subMinutes } from 'date-fns/subMinutes';
import { compact, difference, intersection, partition, sortBy } from 'es-toolkit';
import { getMeetingReminderId } from '../../utils/sync/reminderId';

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

function buildNotification(meeting, t) {
  const { title, startAt, panelId, projectId, projectName, location } = meeting;
  const { reminderMinutes } = meeting.attendance;
  return {
    id: getMeetingReminderId(meeting),
    date: subMinutes(startAt, reminderMinutes),
    title,
    body: compact([t(`sync.startsIn.${reminderMinutes}`), projectName, location]).join(' · '),
    // The shape of a push's data. `id` is null because the server has no record of this notification.
    data: {
      id: null,
      type: 'meeting',
      template: 'meeting_reminder',
      panelId,
      projectId,
      targetId: meeting.id,
      params: { startAt, reminderMinutes },
    },
  };
}

function getIds(notifications) {
  return notifications.map((notification) => notification.id);
}

/**
 * Schedules a local notification for the nearest reminders that are not in `alarmReminderIds`, and cancels
 * all others. Resolves to the new `localReminderIds`: the reminders that this phone delivers itself, as a
 * calendar alarm or a local notification.
 */
export async function reconcileReminders(
  localNotifications,
  { meetings, alarmReminderIds, localReminderIds, isMuted, t },
) {
  const notifications = meetings
    .filter((meeting) => isFuture(meeting.endAt))
    .map((meeting) => buildNotification(meeting, t));
  const [futureNotifications, dueNotifications] = partition(notifications, ({ date }) => isFuture(date));
  const [notificationsWithAlarm, notificationsWithoutAlarm] = partition(futureNotifications, ({ id }) =>
    alarmReminderIds.includes(id),
  );
  const nearestNotifications = isMuted
    ? []
    : sortBy(notificationsWithoutAlarm, ['date']).slice(0, MAX_SCHEDULED_COUNT);

  // A reminder that is already due stays in the result, so that the server's later notification shows no
  // second banner. Its local notification is not cancelled either, because Android can deliver it late.
  const dueLocalIds = intersection(getIds(dueNotifications), localReminderIds);
  const obsoleteIds = difference(await localNotifications.listScheduledIds(), [
    ...getIds(nearestNotifications),
    ...dueLocalIds,
  ]);
  await Promise.all(obsoleteIds.map((id) => localNotifications.cancel(id)));

  // Notifications that are already scheduled are scheduled again, because a force stop on Android cancels
  // their alarms while `listScheduledIds` still returns them.
  const results = await Promise.allSettled(
    nearestNotifications.map((notification) => localNotifications.schedule(notification)),
  );
  const scheduledIds = getIds(nearestNotifications).filter(
    (id, index) => results[index].status === 'fulfilled',
  );

  return [...dueLocalIds, ...getIds(notificationsWithAlarm), ...scheduledIds];
}
