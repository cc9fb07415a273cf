import { db } from '../config/database.js';
import { selectProjectIds } from './member.model.js';
import { prepareStatement, runPreparedSql } from './query.js';
import { buildProjectAccessSql } from './visibility.js';

const FIND_SESSION_MEMBERSHIP_SQL = `
  select memberships.id, panel_id, user_id, role, ${selectProjectIds().toString()},
    sessions.id as session_id, sessions.last_used_at, replaced_session_id
  from sessions join memberships using (panel_id, user_id)
  where sessions.id = ?`;

export async function findSessionMembership(connection, sessionId) {
  const [membership] = await runPreparedSql(connection, FIND_SESSION_MEMBERSHIP_SQL, [sessionId]);
  return membership;
}

export function listAudienceSessionMemberships(connection, { panelId, projectId, roles }) {
  const query = connection('sessions')
    .joinRaw('join memberships using (panel_id, user_id)')
    .where({ panelId })
    .select('panelId', 'userId', 'role', 'sessions.id as sessionId', selectProjectIds());
  if (projectId) query.whereRaw(buildProjectAccessSql('?'), [projectId]);
  if (roles) query.whereIn('role', roles);
  return prepareStatement(query);
}

export async function insertSession(connection, { panelId, userId, replacedSessionId }) {
  const [session] = await connection('sessions')
    .insert({ panelId, userId, replacedSessionId })
    .returning('id');
  return session;
}

export async function markSessionUsed(connection, sessionId) {
  await connection('sessions').where('id', sessionId).update({ lastUsedAt: db.fn.now() });
}

export async function clearReplacedSession(transaction, sessionId) {
  await transaction('sessions').where('id', sessionId).update({ replacedSessionId: null });
}

export function listPushTokens(connection, userId) {
  return connection('sessions').where({ userId }).whereNotNull('pushToken').distinct('pushToken');
}

export async function findPushToken(connection, sessionId) {
  const session = await connection('sessions').where('id', sessionId).first('pushToken');
  return session?.pushToken;
}

/** Takes `pushToken` from any other session, so that a phone receives the pushes of one sign-in only. */
export async function assignPushToken(transaction, sessionId, pushToken) {
  await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [pushToken]);
  await transaction('sessions').where({ pushToken }).update({ pushToken: null });
  await transaction('sessions').where('id', sessionId).update({ pushToken });
}

/** Also deletes the session's unused replacements. Returns its push token, if it had one. */
export async function deleteSession(connection, sessionId) {
  const sessions = await connection('sessions')
    .where('id', sessionId)
    .orWhere('replacedSessionId', sessionId)
    .delete()
    .returning(['id', 'pushToken']);
  return sessions.find(({ id }) => id === sessionId)?.pushToken;
}

export async function deleteSessionsUsedBefore(connection, cutoff) {
  await connection('sessions').where('lastUsedAt', '<', cutoff).delete();
}

export async function deleteUserSessions(transaction, userId, { exceptSessionId = null } = {}) {
  await transaction('sessions').where({ userId }).whereNot('id', exceptSessionId).delete();
}
