import { db } from '../config/database.js';
import { fetchPage, prepareStatement, selectPerson } from './query.js';
import { buildProjectAccessSql } from './visibility.js';

const MAX_QUOTE_LENGTH = 200;

// Names and quotes are read from the current rows, so that a notification never keeps edited text.
const NOTIFICATION_COLUMNS = [
  ...[
    'id',
    'userId',
    'type',
    'template',
    'params',
    'panelId',
    'projectId',
    'targetId',
    'actorId',
    'read',
    'createdAt',
  ].map((column) => `notifications.${column}`),
  selectPerson('notifications.actorId', 'actor'),
  db.raw('(select name from projects where id = notifications.project_id) as project_name'),
  db.raw('(select number from tickets where id = notifications.ticket_id) as ticket_number'),
  db.raw(`(
    select json_build_object('language', language, 'timeZone', time_zone) from users where id = notifications.user_id
  ) as reader`),
  db.raw(`left(coalesce(
    (select text from comments where id = notifications.comment_id),
    (select coalesce(text, '') from messages where id = notifications.message_id),
    (select title from tickets where id = notifications.ticket_id),
    (select title from releases where id = notifications.release_id)
  ), ${MAX_QUOTE_LENGTH}) as quote`),
];

const INSERT_NOTIFICATIONS_SQL = `
  insert into notifications (
    user_id, panel_id, type, template, params, actor_id, target_id,
    project_id, ticket_id, comment_id, message_id, goal_id, meeting_id, release_id
  )
  select
    recipients.user_id, "panelId", type, template, coalesce(params, '{}'), "actorId", "targetId",
    "projectId", "ticketId", "commentId", "messageId", "goalId", "meetingId", "releaseId"
  from jsonb_to_recordset(?) as drafts (
    "panelId" uuid, type text, template text, params jsonb, "actorId" uuid, "targetId" uuid,
    "projectId" uuid, "ticketId" uuid, "commentId" uuid, "messageId" uuid, "goalId" uuid, "meetingId" uuid,
    "releaseId" uuid, "recipientRoles" text[], "recipientIds" uuid[]
  )
  cross join lateral (
    select memberships.user_id from memberships
    where memberships.panel_id = drafts."panelId"
      and (memberships.role = any(drafts."recipientRoles") or memberships.user_id = any(drafts."recipientIds"))
      and memberships.user_id is distinct from drafts."actorId"
      and ${buildProjectAccessSql('drafts."projectId"')}
      and not (drafts.template = 'internal_note' and memberships.role = 'client')
      and (select drafts.type <> all(muted_notification_types) from users where users.id = memberships.user_id)
    for key share
  ) as recipients
  returning id, user_id, template`;

function queryOwnNotifications(connection, membership) {
  return connection('notifications').where({ userId: membership.userId, panelId: membership.panelId });
}

/** Inserts one row per draft and recipient, except for the actor and members who muted or may not read it. */
export function insertNotifications(transaction, drafts) {
  return prepareStatement(transaction.raw(INSERT_NOTIFICATIONS_SQL, [JSON.stringify(drafts)]));
}

export function listOwnNotifications(connection, membership, page) {
  const query = queryOwnNotifications(connection, membership).select(NOTIFICATION_COLUMNS);
  return fetchPage(query, page, { table: 'notifications', isPrepared: true });
}

export function findOwnNotification(connection, membership, notificationId) {
  return queryOwnNotifications(connection, membership)
    .where('id', notificationId)
    .first(NOTIFICATION_COLUMNS);
}

export function listNotificationsByIds(connection, notificationIds) {
  return connection('notifications')
    .whereRaw('id = any(?)', [notificationIds])
    .select(NOTIFICATION_COLUMNS)
    .modify(prepareStatement);
}

export async function countUnreadNotifications(connection, membership) {
  const { count } = await queryOwnNotifications(connection, membership)
    .whereRaw('not read')
    .count()
    .first()
    .modify(prepareStatement);
  return Number(count);
}

/** `conditions` narrows the update by `id` or `targetId`. Returns the number of changed rows. */
export function setNotificationsRead(transaction, membership, conditions, read) {
  return queryOwnNotifications(transaction, membership)
    .where({ ...conditions, read: !read })
    .update({ read });
}

export async function deleteEarlierUnreadChatNotifications(transaction, message, userIds) {
  await transaction('notifications')
    .whereRaw('user_id = any(?) and not read', [userIds])
    .where({ panelId: message.panelId, targetId: message.projectId })
    .whereNot('messageId', message.id)
    .delete();
}
