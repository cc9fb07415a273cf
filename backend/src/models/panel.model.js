import { db } from '../config/database.js';
import { runLongStatement } from './query.js';

const PANEL_COLUMNS = ['id', 'name', 'ownerId', 'plan'];

export function findPanel(connection, panelId) {
  return connection('panels').where('id', panelId).first(PANEL_COLUMNS);
}

export function findPanelByOwner(connection, ownerId) {
  return connection('panels').where({ ownerId }).first(PANEL_COLUMNS);
}

export function listUserPanels(connection, userId) {
  return connection('memberships')
    .join('panels', 'panels.id', 'memberships.panelId')
    .where({ userId })
    .orderBy('memberships.createdAt')
    .select(
      'panels.id',
      'name',
      'role',
      db.raw('owner_id = user_id as is_owner'),
      db.raw(`(
        select count(*) from notifications
        where (user_id, panel_id) = (memberships.user_id, memberships.panel_id) and not read
      )::integer as unread_count`),
      db.raw(`(
        select count(*) > 1 from memberships as staff where staff.panel_id = panels.id and staff.role <> 'client'
      ) as has_team`),
      // An invited client counts, because they will read what is written before they join.
      db.raw(`(
        exists (select from memberships as clients where clients.panel_id = panels.id and clients.role = 'client')
        or exists (select from invites where panel_id = panels.id and invites.role = 'client' and used_at is null)
      ) as has_clients`),
    );
}

export async function insertPanel(transaction, { ownerId, name }) {
  const [panel] = await transaction('panels').insert({ ownerId, name }).returning('id');
  return panel;
}

export async function updatePanel(transaction, panelId, changes) {
  await transaction('panels').where('id', panelId).update(changes);
}

export async function deletePanel(transaction, panelId) {
  await runLongStatement(transaction, transaction('panels').where('id', panelId).delete());
}
