// An edit is `{previous, updated}`: one occurrence before and after an action. `previous` is absent for a
// created occurrence and `updated` for a deleted one.
import { chunk, difference, intersection, uniq, uniqBy } from 'es-toolkit';
import { isTimeChanged } from '../domain/meetingEdits.js';
import { describeMeetingChange, publishChanges } from './event.service.js';
import { createNotifications } from './notification.service.js';

const USERS_PER_EVENT = 150;
// Stored without `meetingId`, so that the deletion of the meeting does not cascade to them.
const DETACHED_TEMPLATES = ['meeting_removed', 'meeting_cancelled'];

function createDraft(actor, { template, meeting, userId }) {
  return {
    template,
    panelId: meeting.panelId,
    projectId: meeting.projectId,
    meetingId: DETACHED_TEMPLATES.includes(template) ? null : meeting.id,
    targetId: meeting.id,
    actorId: actor.userId,
    params: { title: meeting.title, startAt: meeting.startAt },
    recipientIds: [userId],
  };
}

function createNotices(template, meeting, userIds) {
  return userIds.map((userId) => ({ template, meeting, userId }));
}

function listNotices({ previous, updated }) {
  if (!previous) return createNotices('meeting_invited', updated, updated.participantIds);
  if (!updated) return createNotices('meeting_cancelled', previous, previous.participantIds);

  const retainedIds = intersection(previous.participantIds, updated.participantIds);
  return [
    ...createNotices('meeting_invited', updated, difference(updated.participantIds, retainedIds)),
    ...createNotices('meeting_removed', previous, difference(previous.participantIds, retainedIds)),
    ...createNotices('meeting_moved', updated, isTimeChanged({ previous, updated }) ? retainedIds : []),
  ];
}

/** Publishes one change for the first of `meetings`, to staff and to the participants of any of them. */
export function publishMeetingChange(transaction, meetings) {
  const userIds = uniq(meetings.flatMap((meeting) => meeting.participantIds));
  // Participants of occurrences in different projects must not learn of each other's project.
  const projectIds = uniq(meetings.map((meeting) => meeting.projectId));
  const change = { ...meetings[0], projectId: projectIds.length === 1 ? projectIds[0] : null };
  // Staff need the event even when every participant has left the panel.
  const userIdBatches = userIds.length > 0 ? chunk(userIds, USERS_PER_EVENT) : [[]];
  return publishChanges(
    transaction,
    userIdBatches.map((participantIds) => describeMeetingChange({ ...change, participantIds })),
  );
}

/** Notifies each participant once per action, about the first occurrence that concerns them. */
export async function announceMeetingEdits(transaction, actor, edits) {
  const meetings = edits.flatMap(({ previous, updated }) => [updated, previous]).filter(Boolean);
  await publishMeetingChange(transaction, meetings);

  const notices = uniqBy(edits.flatMap(listNotices), ({ template, userId }) => `${template} ${userId}`);
  await createNotifications(
    transaction,
    notices.map((notice) => createDraft(actor, notice)),
  );
}

export async function notifyMeetingDeclined(transaction, actor, meeting) {
  // An organizer who was removed from the panel and rejoined as a client may not see the meeting.
  if (!meeting.participantIds.includes(meeting.organizerId)) return;

  const notice = { template: 'meeting_declined', meeting, userId: meeting.organizerId };
  await createNotifications(transaction, [createDraft(actor, notice)]);
}
