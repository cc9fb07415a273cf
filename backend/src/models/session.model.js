import { selectProjectIds } from './member.model.js';
import { prepareStatement } from './query.js';
import { buildProjectAccessSql } from './visibility.js';

function selectSessionMemberships(connection) {
  return connection('sessions')
    .join('memberships', {
      'memberships.panelId': 'sessions.panelId',
      'memberships.userId': 'sessions.userId',
    })
    .select(
      'memberships.id',
      'memberships.panelId',
      'memberships.userId',
      'memberships.role',
      'sessions.id as sessionId',
      selectProjectIds(),
    );
}

export function findSessionMembership(connection, sessionId) {
  return selectSessionMemberships(connection)
    .where('sessions.id', sessionId)
    .first()
    .modify(prepareStatement);
}

export function listAudienceSessionMemberships(connection, { panelId, projectId, roles }) {
  const query = selectSessionMemberships(connection).where('memberships.panelId', panelId);
  if (projectId) query.whereRaw(buildProjectAccessSql('?'), [projectId]);
  if (roles) query.whereIn('memberships.role', roles);
  return prepareStatement(query);
}

export async function insertSession(connection, { panelId, userId, pushToken }) {
  const [session] = await connection('sessions').insert({ panelId, userId, pushToken }).returning('id');
  return session;
}

export function listPushTokens(connection, userId) {
  return connection('sessions').where({ userId }).whereNotNull('pushToken').distinct('pushToken');
}

/** Takes `pushToken` from any other session, so that a phone receives the pushes of one sign-in only. */
export async function assignPushToken(transaction, sessionId, pushToken) {
  await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [pushToken]);
  await transaction('sessions').where({ pushToken }).update({ pushToken: null });
  await transaction('sessions').where('id', sessionId).update({ pushToken });
}

export async function deleteSession(connection, sessionId) {
  const [session] = await connection('sessions').where('id', sessionId).delete().returning('pushToken');
  return session;
}

export async function deleteUserSessions(transaction, userId, { exceptSessionId = null } = {}) {
  await transaction('sessions').where({ userId }).whereNot('id', exceptSessionId).delete();
}
