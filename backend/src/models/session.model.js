import { db } from '../config/database.js';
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
      db.raw(`array(
        select project_id from project_clients
        where user_id = memberships.user_id and panel_id = memberships.panel_id
        order by position
      ) as project_ids`),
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

export async function insertSession(connection, { panelId, userId }) {
  const [session] = await connection('sessions').insert({ panelId, userId }).returning('id');
  return session;
}

export function listPushTokens(connection, userId) {
  return connection('sessions').where({ userId }).whereNotNull('pushToken').distinct('pushToken');
}
