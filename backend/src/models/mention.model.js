import { db } from '../config/database.js';
import { buildProjectAccessSql } from './visibility.js';

/** Selects `{id, name}` of each existing account that the `table` row in scope mentions. */
export function selectMentionedUsers(table) {
  return db.raw(`to_json(array(
    select json_build_object('id', id, 'name', name) from users
    where cardinality(${table}.mentioned_user_ids) > 0 and id = any(${table}.mentioned_user_ids) and deleted_at is null
  )) as mentioned_users`);
}

/** Returns those of `userIds` who have one of `roles` and may read the project. */
export function listReaderIds(connection, { panelId, projectId, roles }, userIds) {
  return connection('memberships')
    .where({ panelId })
    .whereIn('userId', userIds)
    .whereIn('role', roles)
    .whereRaw(buildProjectAccessSql('?'), [projectId])
    .pluck('user_id');
}

/** Recomputes the ticket's `mentioned_user_ids` from its comments. */
export async function updateTicketMentions(transaction, ticketId) {
  const mentionedUserIds = db.raw(
    'array(select distinct unnest(comments.mentioned_user_ids) from comments where ticket_id = tickets.id)',
  );
  await transaction('tickets').where('id', ticketId).update({ mentionedUserIds });
}
