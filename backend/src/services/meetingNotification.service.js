// An edit is `{previous, updated}`: one occurrence before and after an action. `previous` is absent for a
// created occurrence and `updated` for a deleted one.
import { NOTIFICATION_TEMPLATES, STAFF_ROLES } from '@kwitek/common';
import { difference, intersection, uniq, uniqBy } from 'es-toolkit';
import { isTimeChanged } from '../domain/meetingEdits.js';
import { publishChange } from './event.service.js';
import { createNotifications } from './notification.service.js';

function buildDrafts(actor, template, meeting, userIds) {
  // A notification that leads to the calendar must outlive the meeting, so it does not reference it.
  const meetingId = NOTIFICATION_TEMPLATES[template].target === 'meeting' ? meeting.id : null;
  return userIds.map((userId) => ({
    template,
    panelId: meeting.panelId,
    projectId: meeting.projectId,
    meetingId,
    targetId: meeting.id,
    actorId: actor.userId,
    params: { title: meeting.title, startAt: meeting.startAt },
    recipientIds: [userId],
  }));
}

function buildEditDrafts(actor, { previous, updated }) {
  if (!previous) return buildDrafts(actor, 'meeting_invited', updated, updated.participantIds);
  if (!updated) return buildDrafts(actor, 'meeting_cancelled', previous, previous.participantIds);

  const retainedIds = intersection(previous.participantIds, updated.participantIds);
  return [
    ...buildDrafts(actor, 'meeting_invited', updated, difference(updated.participantIds, retainedIds)),
    ...buildDrafts(actor, 'meeting_removed', previous, difference(previous.participantIds, retainedIds)),
    ...buildDrafts(actor, 'meeting_moved', updated, isTimeChanged({ previous, updated }) ? retainedIds : []),
  ];
}

/** Notifies each participant once per action, about the first occurrence that concerns them. */
export function notifyMeetingEdits(transaction, actor, edits) {
  const drafts = edits.flatMap((edit) => buildEditDrafts(actor, edit));
  const distinctDrafts = uniqBy(drafts, ({ template, recipientIds }) => `${template} ${recipientIds}`);
  return createNotifications(transaction, distinctDrafts);
}

export function notifyMeetingDeclined(transaction, actor, meeting) {
  const drafts = buildDrafts(actor, 'meeting_declined', meeting, [meeting.organizerId]);
  return createNotifications(transaction, drafts);
}

/** Publishes one change for the first of `meetings`, to staff and to the participants of any of them. */
export function publishMeetingChange(transaction, meetings) {
  const userIds = uniq(meetings.flatMap((meeting) => meeting.participantIds));
  // Participants of occurrences in different projects must not learn of each other's project.
  const projectIds = uniq(meetings.map((meeting) => meeting.projectId));
  const record = { ...meetings[0], projectId: projectIds.length === 1 ? projectIds[0] : null };
  return publishChange(transaction, 'meeting', record, { roles: STAFF_ROLES, userIds });
}
