// An event reaches the sockets of its `audience` and of its `userIds`. An audience is
// `{panelId, projectId?, roles?}`: the members signed in to that panel who have one of the roles and may read
// the project. `userIds` reaches those users in whichever panel they are signed in to.
import { STAFF_ROLES } from '@kwitek/common';
import { publishEvents } from '../models/event.model.js';

function createChangeEvent({ audience, userIds, ...payload }) {
  return { event: 'resource.changed', audience, userIds, payload: { projectId: null, ...payload } };
}

/** Each change is `{resource, id, projectId?, ticketId?, audience?, userIds?}`, with at most 150 `userIds`. */
export function publishChanges(transaction, changes) {
  return publishEvents(transaction, changes.map(createChangeEvent));
}

/** Describes a change for the members who may read `record`, narrowed to `roles` if given. */
export function describeChange(resource, { id, panelId, projectId = null }, roles) {
  return { resource, id, projectId, audience: { panelId, projectId, roles } };
}

export function describeMeetingChange(meeting) {
  return { ...describeChange('meeting', meeting, STAFF_ROLES), userIds: meeting.participantIds };
}

/** Describes a change that concerns one user alone, on all of their devices. */
export function describeUserChange(resource, userId) {
  return { resource, id: userId, userIds: [userId] };
}

export function publishResourceChange(transaction, resource, record, roles) {
  return publishChanges(transaction, [describeChange(resource, record, roles)]);
}

/** Publishes `comment.new`, `chat.message` or `ticket.status`. Each server process loads the record itself. */
export function publishRecordEvent(transaction, event, { id, panelId, projectId }, roles) {
  return publishEvents(transaction, [{ event, id, audience: { panelId, projectId, roles } }]);
}
