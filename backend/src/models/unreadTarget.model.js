import { CLOSED_TICKET_STATUSES } from '@kwitek/common';
import { db } from '../config/database.js';

const MAX_TARGET_COUNT = 500;

const IS_CLOSED_COLUMN = db.raw(
  'coalesce((select status = any(?) from tickets where id = targets.target_id), false) as is_closed',
  [CLOSED_TICKET_STATUSES],
);

/** Lists one row per template and target of the member's newest unread notifications of `templates`. */
export function listUnreadTargets(connection, { userId, panelId }, templates) {
  const columns = ['template', 'projectId', 'targetId'];
  const targets = db('notifications')
    .where({ userId, panelId })
    .whereRaw('not read')
    .whereIn('template', templates)
    .groupBy(columns)
    .orderByRaw('max(created_at) desc')
    .limit(MAX_TARGET_COUNT)
    .select(columns);
  return connection.from(targets.as('targets')).select(...columns, IS_CLOSED_COLUMN);
}
