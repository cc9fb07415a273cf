// Resolves a published event to `{sockets, payload}` pairs. Recipients are read from the database for each
// event, so an open socket holds no access rights of its own that could go stale.
import { SOCKET_EVENTS } from '@kwitek/common';
import { groupBy, uniq } from 'es-toolkit';
import { db } from '../config/database.js';
import { renderNotification } from '../locales/notificationText.js';
import { findVisibleComment } from '../models/comment.model.js';
import { findVisibleMessage } from '../models/message.model.js';
import { listNotificationsByIds } from '../models/notification.model.js';
import { listAudienceSessionMemberships } from '../models/session.model.js';
import { findVisibleTicket } from '../models/ticket.model.js';

const RECORD_FINDERS = {
  [SOCKET_EVENTS.commentCreated]: findVisibleComment,
  [SOCKET_EVENTS.messageCreated]: findVisibleMessage,
  [SOCKET_EVENTS.statusChanged]: findVisibleTicket,
};

async function listConnectedMemberships(registry, audience) {
  if (!registry.hasSockets(audience.panelId)) return [];
  const memberships = await listAudienceSessionMemberships(db, audience);
  return memberships.filter(({ sessionId }) => registry.hasSockets(sessionId));
}

function getSessionSockets(registry, memberships) {
  return memberships.flatMap(({ sessionId }) => registry.getSockets(sessionId));
}

async function resolveChange(registry, { audience, payload }) {
  const memberships = await listConnectedMemberships(registry, audience);
  const sockets = uniq([
    ...getSessionSockets(registry, memberships),
    ...audience.userIds.flatMap(registry.getSockets),
  ]);
  return [{ sockets, payload }];
}

/** Loads the record once per role, with the query that serves that role's requests. */
async function resolveRecord(registry, { event, audience, payload: { id } }) {
  const membershipsByRole = groupBy(await listConnectedMemberships(registry, audience), ({ role }) => role);
  const deliveries = await Promise.all(
    Object.values(membershipsByRole).map(async (memberships) => ({
      sockets: getSessionSockets(registry, memberships),
      payload: await RECORD_FINDERS[event](db, memberships[0], id),
    })),
  );
  return deliveries.filter(({ payload }) => payload);
}

async function resolveNotifications(registry, { audience, payload: { ids } }) {
  if (!audience.userIds.some(registry.hasSockets)) return [];

  const rows = await listNotificationsByIds(db, ids);
  return rows
    .filter(({ userId }) => registry.hasSockets(userId))
    .map((row) => ({ sockets: registry.getSockets(row.userId), payload: renderNotification(row) }));
}

export function resolveDeliveries(registry, message) {
  if (message.event === SOCKET_EVENTS.resourceChanged) return resolveChange(registry, message);
  if (message.event === SOCKET_EVENTS.notificationCreated) return resolveNotifications(registry, message);
  return resolveRecord(registry, message);
}
