import { db } from '../config/database.js';

const UNMUTABLE_TEMPLATES = [
  'mention',
  'chat_mention',
  'approval_requested',
  'approval_approved',
  'approval_declined',
];

/**
 * Returns the SQL condition that the `memberships` row in scope has not muted the project of a notification
 * draft in `table`, or that the draft concerns that member personally.
 */
export function buildNotMutedSql(table) {
  return `(
    not exists (select from project_mutes where (project_id, user_id) = (${table}.project_id, memberships.user_id))
    or ${table}.template = any('{${UNMUTABLE_TEMPLATES}}')
    or (${table}.type = 'meeting' and memberships.user_id = any(${table}.recipient_ids))
    or memberships.user_id in (
      select unnest(array[author_id, requester_id, assignee_id] || commenter_ids)
      from tickets where id = ${table}.ticket_id
    )
  )`;
}

export function selectIsMuted({ userId }) {
  return db.raw(
    'exists (select from project_mutes where project_id = projects.id and user_id = ?) as is_muted',
    [userId],
  );
}

export async function insertMute(transaction, { panelId, userId }, projectId) {
  await transaction('projectMutes').insert({ panelId, projectId, userId }).onConflict().ignore();
}

export async function deleteMute(transaction, { userId }, projectId) {
  await transaction('projectMutes').where({ projectId, userId }).delete();
}
