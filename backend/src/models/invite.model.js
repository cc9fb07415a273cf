import { db } from '../config/database.js';
import { getDatabaseTime, selectPerson } from './query.js';

const INVITE_COLUMNS = [
  'id',
  'panelId',
  'email',
  'role',
  'code',
  'expiresAt',
  'usedAt',
  db.raw(
    'array(select project_id from invite_projects where invite_id = invites.id order by position) as project_ids',
  ),
];

function queryUnusedInvites(connection) {
  return connection('invites').whereNull('usedAt');
}

export function listUnusedInvites(connection, panelId) {
  return queryUnusedInvites(connection)
    .where({ panelId })
    .orderBy('createdAt', 'desc')
    .select(INVITE_COLUMNS);
}

/** `conditions` is `{code}` or `{id, panelId}`. */
export function findUnusedInvite(connection, conditions) {
  return queryUnusedInvites(connection).where(conditions).first(INVITE_COLUMNS);
}

export function findInvite(connection, { id, panelId }) {
  return connection('invites').where({ id, panelId }).first(INVITE_COLUMNS);
}

/** `language` is that of the invited address's account or, without one, the inviter's. */
export function findInviteMailFields(connection, inviteId) {
  return queryUnusedInvites(connection)
    .where('id', inviteId)
    .where('expiresAt', '>', db.fn.now())
    .first(
      'email',
      'role',
      'code',
      selectPerson('invites.inviterId', 'inviter'),
      db.raw('(select name from panels where id = invites.panel_id) as panel_name'),
      db.raw('exists (select from users where email = invites.email) as has_account'),
      db.raw(`coalesce(
        (select language from users where email = invites.email),
        (select language from users where id = invites.inviter_id)
      ) as language`),
    );
}

export async function insertInvite(transaction, { projectIds, ...invite }) {
  await transaction('invites').insert(invite);
  if (projectIds.length === 0) return;
  await transaction('inviteProjects').insert(
    projectIds.map((projectId) => ({ inviteId: invite.id, projectId })),
  );
}

export async function updateInvite(transaction, inviteId, changes) {
  await transaction('invites').where('id', inviteId).update(changes);
}

export function markInviteUsed(transaction, inviteId) {
  return updateInvite(transaction, inviteId, { usedAt: getDatabaseTime() });
}

export function expireOpenInvites(transaction, panelId, now) {
  return queryUnusedInvites(transaction)
    .where({ panelId })
    .where('expiresAt', '>', now)
    .update({ expiresAt: now })
    .returning(['id', 'panelId']);
}

/** A panel has at most one unused invite per address. */
export async function deleteUnusedInvite(transaction, { panelId, email }) {
  await queryUnusedInvites(transaction).where({ panelId, email }).delete();
}
