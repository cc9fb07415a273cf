import { mapKeys, snakeCase } from 'es-toolkit';
import { db } from '../config/database.js';
import { buildFileNamesSql } from './media.model.js';
import { buildNotMutedSql } from './projectMute.model.js';
import { fetchPage, runPreparedSql, selectPerson } from './query.js';
import { buildNotificationAccessSql } from './visibility.js';

const MAX_QUOTE_LENGTH = 200;
const FILE_NAMES_SQL = buildFileNamesSql('coalesce(notifications.comment_id, notifications.message_id)');

// Names and quotes are read from the current rows, so that a notification never keeps edited text.
export const NOTIFICATION_COLUMNS = [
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
  selectPerson('notifications.actorId', 'actor'),
  db.raw('(select name from projects where id = notifications.project_id) as project_name'),
  db.raw('(select number from tickets where id = notifications.ticket_id) as ticket_number'),
  db.raw(`(
    select json_build_object('language', language, 'timeZone', time_zone) from users where id = notifications.user_id
  ) as reader`),
  db.raw(`left(coalesce(
    (select text from comments where id = notifications.comment_id and (text, sign_off) is distinct from ('', 'accepted')),
    (select coalesce(text, '') from messages where id = notifications.message_id),
    (select title from tickets where id = notifications.ticket_id),
    (select summary from meetings where id = notifications.meeting_id and template = 'meeting_summary'),
    (select title from releases where id = notifications.release_id)
  ), ${MAX_QUOTE_LENGTH}) as quote`),
  db.raw(`left(${FILE_NAMES_SQL}, ${MAX_QUOTE_LENGTH}) as file_names`),
];

const REFERENCE_COLUMNS_SQL =
  'panel_id, actor_id, target_id, project_id, ticket_id, comment_id, message_id, goal_id, meeting_id, release_id';

const INSERT_NOTIFICATIONS_SQL = `
  insert into notifications (user_id, type, template, params, ${REFERENCE_COLUMNS_SQL})
  select user_id, type, coalesce(role_template, template), coalesce(params, '{}'), ${REFERENCE_COLUMNS_SQL}
  from jsonb_to_recordset(?) as drafts (
    type text, template text, client_template text, params jsonb,
    panel_id uuid, actor_id uuid, target_id uuid, project_id uuid,
    ticket_id uuid, comment_id uuid, message_id uuid, goal_id uuid, meeting_id uuid, release_id uuid,
    recipient_roles text[], recipient_ids uuid[], excluded_ids uuid[]
  )
  cross join lateral (
    select user_id, case when role = 'client' then client_template end as role_template from memberships
    where memberships.panel_id = drafts.panel_id
      and (role = any(recipient_roles) or user_id = any(recipient_ids))
      and user_id is distinct from actor_id
      and user_id <> all(coalesce(excluded_ids, '{}'))
      and ${buildNotificationAccessSql('drafts')}
      and (select drafts.type <> all(muted_notification_types) from users where users.id = user_id)
      and ${buildNotMutedSql('drafts')}
    for key share
  ) as recipients
  returning id, user_id, template`;

function queryOwnNotifications(connection, membership) {
  return connection('notifications').where({ userId: membership.userId, panelId: membership.panelId });
}

/** Inserts one row per draft and recipient, except for the actor and members who muted or may not read it. */
export function insertNotifications(transaction, drafts) {
  const rows = drafts.map((draft) => mapKeys(draft, (_value, key) => snakeCase(key)));
  return runPreparedSql(transaction, INSERT_NOTIFICATIONS_SQL, [JSON.stringify(rows)]);
}

export function listOwnNotifications(connection, membership, page) {
  const query = queryOwnNotifications(connection, membership).select(NOTIFICATION_COLUMNS);
  return fetchPage(query, page, { table: 'notifications' });
}

export function findOwnNotification(connection, membership, notificationId) {
  return queryOwnNotifications(connection, membership)
    .where('id', notificationId)
    .first(NOTIFICATION_COLUMNS);
}

export function listNotificationsByIds(connection, notificationIds) {
  return connection('notifications').whereRaw('id = any(?)', [notificationIds]).select(NOTIFICATION_COLUMNS);
}

export async function countUnreadNotifications(connection, membership) {
  const { count } = await queryOwnNotifications(connection, membership).whereRaw('not read').count().first();
  return Number(count);
}

/** `conditions` narrows the update by column values. Returns the number of changed rows. */
export function setNotificationsRead(transaction, membership, conditions, read) {
  return queryOwnNotifications(transaction, membership)
    .where({ ...conditions, read: !read })
    .update({ read });
}
