const MAX_ALERT_COUNT = 100;

/** Lists the user's newest unread notifications of all panels, except reminders, which the phone schedules itself. */
export function listAlertIds(connection, userId) {
  return connection('notifications')
    .where({ userId })
    .whereRaw('not read')
    .whereNot('template', 'meeting_reminder')
    .orderBy('createdAt', 'desc')
    .limit(MAX_ALERT_COUNT)
    .pluck('id');
}
