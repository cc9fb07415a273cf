import { canManagePanel, ROLES } from '@kwitek/common';
import { db } from '../config/database.js';
import { getDatabaseTime } from './query.js';
import { buildProjectAccessSql, whereMemberVisibleTo, whereVisibleTo } from './visibility.js';

/** Selects the projects of the `memberships` row in scope, narrowed to those that `viewer` may read. */
export function selectProjectIds(viewer) {
  const grants = db('projectClients')
    .whereRaw('(user_id, panel_id) = (memberships.user_id, memberships.panel_id)')
    .orderBy('position')
    .select('projectId');
  if (viewer) grants.modify(whereVisibleTo, viewer, 'projectClients');
  return db.raw('array? as project_ids', [grants]);
}

function selectMemberships(connection) {
  return connection('memberships').select('id', 'panelId', 'userId', 'role', selectProjectIds());
}

function selectVisibleMembers(connection, membership) {
  const userSql = canManagePanel(membership)
    ? "person::jsonb || jsonb_build_object('email', email, 'isEmailVerified', is_email_verified)"
    : 'person';
  return connection('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .join('people', 'people.id', 'memberships.userId')
    .modify(whereMemberVisibleTo, membership)
    .select(db.raw(`${userSql} as user`), 'role', selectProjectIds(membership));
}

export function listVisibleMembers(connection, membership, { projectId }) {
  const query = selectVisibleMembers(connection, membership);
  if (projectId) query.whereRaw(buildProjectAccessSql('?'), [projectId]);
  return query.orderByRaw('array_position(?, role), lower(name), users.id', [ROLES]);
}

export function findVisibleMember(connection, membership, userId) {
  return selectVisibleMembers(connection, membership).where('users.id', userId).first();
}

export function findMembership(connection, { panelId, userId }) {
  return selectMemberships(connection).where({ panelId, userId }).first();
}

export function findLastUsedMembership(connection, userId) {
  return selectMemberships(connection).where({ userId }).orderBy('lastUsedAt', 'desc').first();
}

/** Ordered by panel id, which is the order in which a transaction must lock several panels. */
export function listUserMemberships(connection, userId) {
  return selectMemberships(connection).where({ userId }).orderBy('panelId');
}

export function listPanelMemberships(connection, panelId) {
  return selectMemberships(connection).where({ panelId });
}

/** `userIds` must be distinct. */
export async function areMembersWithRole(connection, { panelId, userIds, roles }) {
  const members = await connection('memberships')
    .where({ panelId })
    .whereIn('userId', userIds)
    .whereIn('role', roles)
    .select('id');
  return members.length === userIds.length;
}

export async function insertMembership(transaction, { panelId, userId, role }) {
  await transaction('memberships').insert({ panelId, userId, role });
}

export async function setRole(transaction, { panelId, userId }, role) {
  await transaction('memberships').where({ panelId, userId }).update({ role });
}

/** Returns the number of changed rows. */
export function markMembershipUsed(transaction, { panelId, userId }) {
  return transaction('memberships').where({ panelId, userId }).update({ lastUsedAt: getDatabaseTime() });
}

export async function replaceMemberProjects(transaction, { panelId, userId }, projectIds) {
  await transaction('projectClients').where({ panelId, userId }).delete();
  if (projectIds.length === 0) return;
  await transaction('projectClients').insert(projectIds.map((projectId) => ({ panelId, projectId, userId })));
}

export async function deleteMembership(transaction, { panelId, userId }) {
  await transaction('memberships').where({ panelId, userId }).delete();
}

export async function isMemberEmail(connection, { panelId, email }) {
  const member = await connection('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ 'memberships.panelId': panelId, email })
    .first('users.id');
  return Boolean(member);
}
