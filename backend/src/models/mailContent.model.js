// Reads what a notification mail says from the current rows, at the moment when it is sent.
import { db } from '../config/database.js';
import { NOTIFICATION_COLUMNS } from './notification.model.js';
import { selectPerson } from './query.js';
import { buildNotificationAccessSql } from './visibility.js';

function buildAttachmentCountSql(ownerIdSql) {
  return `(select count(*)::integer from media where owner_id = ${ownerIdSql})`;
}

const CURRENT_STATE_COLUMNS = db.raw(`
  coalesce(
    (select text from comments where id = notifications.comment_id),
    (select coalesce(text, '') from messages where id = notifications.message_id),
    (select concat_ws(chr(10), title, note) from releases where id = notifications.release_id)
  ) as full_quote,
  coalesce(comment_id, message_id) as quoted_id,
  ${buildAttachmentCountSql('coalesce(notifications.comment_id, notifications.message_id)')} as attachment_count,
  (select name from panels where id = notifications.panel_id) as panel_name,
  (
    select archived from projects
    where id = coalesce(notifications.project_id, (notifications.params ->> 'projectId')::uuid)
  ) as is_project_archived,
  (
    select json_build_object(
      'title', title, 'description', description, 'status', status, 'priority', priority, 'assigneeId', assignee_id,
      'awaitingParty', awaiting_party, 'dueAt', due_at, 'dueSetAt', due_set_at,
      'attachmentCount', ${buildAttachmentCountSql('tickets.id')}
    )
    from tickets where id = notifications.ticket_id
  ) as ticket,
  (
    select json_build_object('title', title, 'done', done, 'dueAt', deadline, 'dueSetAt', deadline_set_at)
    from goals where id = notifications.goal_id
  ) as goal,
  (
    select json_build_object('text', text, 'status', status, 'reason', reason)
    from approvals where id = (notifications.params ->> 'approvalId')::uuid
  ) as approval,
  (
    select json_build_object(
      'title', title, 'startAt', start_at, 'endAt', end_at, 'location', location, 'summary', summary, 'callUrl', call_url,
      'actorRsvpStatus', (
        select rsvp_status from meeting_participants
        where (meeting_id, user_id) = (meetings.id, notifications.actor_id)
      )
    )
    from meetings where id = notifications.meeting_id
  ) as meeting,
  exists (
    select from meeting_participants where (meeting_id, user_id) = (notifications.target_id, notifications.user_id)
  ) as is_participant`);

/** Leaves out the notifications whose reader may no longer read what they quote. */
export function listMailNotifications(connection, notificationIds) {
  const readers = db('memberships')
    .whereRaw('(memberships.panel_id, memberships.user_id) = (notifications.panel_id, notifications.user_id)')
    .whereRaw(buildNotificationAccessSql('notifications'));
  return connection('notifications')
    .whereRaw('id = any(?)', [notificationIds])
    .whereExists(readers)
    .select(...NOTIFICATION_COLUMNS, CURRENT_STATE_COLUMNS);
}

/**
 * Returns those of `messageIds` that an unread chat notification of the user still stands for. A later message
 * can have replaced the notification that was claimed, so each row names the current one.
 */
export function listUnreadChatMessages(connection, userId, messageIds) {
  return connection('messages')
    .join('notifications', 'notifications.targetId', 'messages.projectId')
    .join('messages as newest', 'newest.id', 'notifications.messageId')
    .where({ userId, template: 'chat' })
    .whereRaw('not read and messages.id = any(?)', [messageIds])
    .whereRaw('messages.created_at between coalesce(unread_since, newest.created_at) and newest.created_at')
    .distinctOn('messages.id')
    .select(
      'notifications.id as notificationId',
      'messages.id as quotedId',
      'messages.createdAt',
      selectPerson('messages.authorId', 'actor'),
      db.raw("coalesce(messages.text, '') as full_quote"),
      db.raw(`${buildAttachmentCountSql('messages.id')} as attachment_count`),
    );
}
