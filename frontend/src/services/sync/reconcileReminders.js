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
 * all others. Resolves to the new `heldReminderIds`: the reminders that this phone will ring or has rung for.
 */
export async function reconcileReminders(
  localNotifications,
  { meetings, alarmReminderIds, heldReminderIds, isMuted, t },
) {
  const notifications = meetings
    .filter((meeting) => isFuture(meeting.endAt))
    .map((meeting) => buildNotification(meeting, t));
  const [futureNotifications, dueNotifications] = partition(notifications, ({ date }) => isFuture(date));
  const [coveredNotifications, uncoveredNotifications] = partition(futureNotifications, ({ id }) =>
    alarmReminderIds.includes(id),
  );
  const nearestNotifications = isMuted
    ? []
    : sortBy(uncoveredNotifications, ['date']).slice(0, MAX_SCHEDULED_COUNT);

  // A due reminder stays held, because the server's copy arrives later.
  // It also stays scheduled, because Android can deliver it late.
  const dueHeldIds = intersection(getIds(dueNotifications), heldReminderIds);
  const obsoleteIds = difference(await localNotifications.listScheduledIds(), [
    ...getIds(nearestNotifications),
    ...dueHeldIds,
  ]);
  await Promise.all(obsoleteIds.map((id) => localNotifications.cancel(id)));

  // Listed notifications are scheduled again: a force stop on Android drops their alarms but not the list.
  const results = await Promise.allSettled(
    nearestNotifications.map((notification) => localNotifications.schedule(notification)),
  );
  const scheduledIds = getIds(nearestNotifications).filter(
    (id, index) => results[index].status === 'fulfilled',
  );

  return [...dueHeldIds, ...getIds(coveredNotifications), ...scheduledIds];
}
