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
  'mailStatus',
  db.raw('expires_at <= clock_timestamp() as is_expired'),
  // An archived project accepts no client. Its grant applies again if it is restored before the invite is used.
  db.raw(`array(
    select project_id from invite_projects join projects on projects.id = project_id
    where invite_id = invites.id and not archived order by position
  ) as project_ids`),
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

/** `conditions` is `{code}`, `{id, panelId}` or `{email, panelId}`. */
export function findUnusedInvite(connection, conditions) {
  return queryUnusedInvites(connection).where(conditions).first(INVITE_COLUMNS);
}

export function findInvite(connection, conditions) {
  return connection('invites').where(conditions).first(INVITE_COLUMNS);
}

/** Returns `{panelId, email}` of the user who has used `code`, while they are a member of its panel. */
export function findMemberByUsedCode(connection, code) {
  return connection('invites')
    .join('memberships', {
      'memberships.panelId': 'invites.panelId',
      'memberships.userId': 'invites.usedById',
    })
    .join('users', 'users.id', 'invites.usedById')
    .where({ code })
    .first('invites.panelId', 'users.email');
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

export async function addInviteProjects(transaction, inviteId, projectIds) {
  if (projectIds.length === 0) return;
  await transaction('inviteProjects')
    .insert(projectIds.map((projectId) => ({ inviteId, projectId })))
    .onConflict()
    .ignore();
}

export async function insertInvite(transaction, { projectIds, ...invite }) {
  await transaction('invites').insert(invite);
  await addInviteProjects(transaction, invite.id, projectIds);
}

export async function updateInvite(transaction, inviteId, changes) {
  await transaction('invites').where('id', inviteId).update(changes);
}

/** Keeps `rate_limited`, which describes a later mail than the one that has just been attempted. */
export async function setDeliveryStatus(transaction, inviteId, mailStatus) {
  const [invite] = await transaction('invites')
    .where('id', inviteId)
    .whereNot('mailStatus', 'rate_limited')
    .update({ mailStatus })
    .returning(['id', 'panelId']);
  return invite;
}

export function markInviteUsed(transaction, inviteId, usedById) {
  return updateInvite(transaction, inviteId, { usedAt: getDatabaseTime(), usedById });
}

export function expireOpenInvites(transaction, panelId, now) {
  return queryUnusedInvites(transaction)
    .where({ panelId })
    .where('expiresAt', '>', now)
    .update({ expiresAt: now })
    .returning(['id', 'panelId']);
}

export async function deleteInvite(transaction, inviteId) {
  await transaction('invites').where('id', inviteId).delete();
}

export async function insertRevokedCode(transaction, code) {
  await transaction('revokedInviteCodes').insert({ code }).onConflict().ignore();
}

export async function isCodeRevoked(connection, code) {
  return Boolean(await connection('revokedInviteCodes').where({ code }).first('code'));
}
