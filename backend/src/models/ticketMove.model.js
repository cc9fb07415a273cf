import { db } from '../config/database.js';
import { selectPerson } from './query.js';
import { buildNotificationAccessSql } from './visibility.js';

// The only definition of the clients who appear in a ticket. A new way to name a client there adds a line.
const APPEARING_CLIENT_IDS_SQL = `
  with public_comments as (
    select distinct author_id, is_from_client, mentioned_user_ids from comments
    where ticket_id = :ticketId and not is_internal
  )
  select requester_id from tickets where id = :ticketId
  union select author_id from public_comments where is_from_client
  union select user_id from memberships where (panel_id, role) = (:panelId, 'client') and user_id in (
    select author_id from tickets where id = :ticketId
    union select author_id from public_comments
  )
  union select decided_by_id from approvals where ticket_id = :ticketId and status in ('approved', 'declined')
  union select unnest(mentioned_user_ids) from public_comments
  union select unnest(mentioned_user_ids || author_id) from messages where ticket_id = :ticketId`;

const LIST_AFFECTED_CLIENTS_SQL = `
  with candidates (user_id, project_id) as (
    select *, null::uuid from (${APPEARING_CLIENT_IDS_SQL}) as appearing
    union all
    select user_id, project_id from project_clients where project_id in (:sourceId, :targetId)
  )
  select :person,
    bool_or(memberships.role is null) as is_former,
    bool_or(project_id is null) as is_in_ticket,
    bool_or(project_id = :sourceId) is true as is_on_source,
    bool_or(project_id = :targetId) is true as is_on_target
  from candidates
  join users on users.id = candidates.user_id
  left join memberships on (memberships.panel_id, memberships.user_id) = (:panelId, users.id)
  where coalesce(memberships.role, 'client') = 'client'
  group by users.id
  order by users.name, users.id`;

/**
 * Lists the clients of both projects, and the current and former clients who appear in `ticket`. Anyone there
 * who has left the panel counts as a former client, because their role is no longer stored.
 */
export function listAffectedClients(connection, ticket, targetId) {
  return connection.raw(LIST_AFFECTED_CLIENTS_SQL, {
    person: selectPerson('users.id', 'person'),
    panelId: ticket.panelId,
    ticketId: ticket.id,
    sourceId: ticket.projectId,
    targetId,
  });
}

/** Limits `media` or `notifications` to the rows of a ticket and of its comments. */
function whereInThread(query, ticketId) {
  const commentIds = db('comments').where({ ticketId }).select('id');
  query.whereRaw('(ticket_id = ? or comment_id = any(array ?))', [ticketId, commentIds]);
}

export async function moveAttachments(transaction, ticketId, projectId) {
  await transaction('media').modify(whereInThread, ticketId).update({ projectId });
}

/** Also deletes the notifications of those who may not read the project. */
export async function moveNotifications(transaction, ticketId, projectId) {
  const readers = db('memberships')
    .whereRaw('(panel_id, user_id) = (notifications.panel_id, notifications.user_id)')
    .whereRaw(buildNotificationAccessSql('notifications'));

  await transaction('notifications').modify(whereInThread, ticketId).update({ projectId });
  await transaction('notifications').modify(whereInThread, ticketId).whereNotExists(readers).delete();
}

export async function deleteAgendaLinks(transaction, ticketId) {
  await transaction('meetingTickets').where({ ticketId }).delete();
}
