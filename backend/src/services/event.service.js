import { SOCKET_EVENTS } from '@kwitek/common';
import { publishEvent } from '../models/event.model.js';

/** Tells the members who may read `record` to refetch it. `audience` may set `roles` and `userIds`. */
export function publishChange(transaction, resource, record, audience) {
  const { id, panelId, projectId = null, ticketId } = record;
  const payload = { resource, id, projectId, ticketId };
  return publishEvent(transaction, SOCKET_EVENTS.resourceChanged, payload, {
    panelId,
    projectId,
    ...audience,
  });
}

/** Publishes a change that concerns one user alone, on all of their devices. */
export function publishUserChange(transaction, resource, userId) {
  return publishChange(transaction, resource, { id: userId }, { userIds: [userId] });
}
