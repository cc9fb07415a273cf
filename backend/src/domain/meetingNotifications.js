// Builds the drafts for `createNotifications`: one per participant and action, not one per occurrence.
import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { difference, groupBy, intersection, minBy, uniq } from 'es-toolkit';
import { isFieldChanged, isUpcoming } from './meetingEdits.js';

const VENUE_FIELDS = ['location', 'callUrl'];
const MAX_LISTED_MEETING_COUNT = 10;

function findEarliestMeeting(meetings) {
  return minBy(meetings, ({ startAt }) => new Date(startAt).getTime());
}

function summarizeMeetings(meetings) {
  const { title, startAt } = findEarliestMeeting(meetings);
  return { title, startAt, ...(meetings.length > 1 && { meetingCount: meetings.length }) };
}

/** Counts the upcoming ones of `meetings` and names the earliest. Ended ones are named only if all have ended. */
export function buildMeetingDraft(actor, { template, userId, meetings, changedFields = [] }) {
  const countedMeetings = meetings.some(isUpcoming) ? meetings.filter(isUpcoming) : meetings;
  const meeting = findEarliestMeeting(countedMeetings);
  // An invitation has no count, because it is kept while occurrences of its series are cancelled.
  const summary = summarizeMeetings(template === 'meeting_invited' ? [meeting] : countedMeetings);

  return {
    template,
    panelId: meeting.panelId,
    projectId: meeting.projectId,
    // A notification that leads to the calendar must outlive the meeting, so it does not reference it.
    meetingId: NOTIFICATION_TEMPLATES[template].target === 'meeting' ? meeting.id : null,
    targetId: meeting.id,
    actorId: actor.userId,
    params: { ...summary, ...(changedFields.length > 0 && { changedFields }) },
    recipientIds: [userId],
  };
}

function buildEntries(template, meeting, userIds, changedFields = []) {
  return userIds.map((userId) => ({ template, userId, meeting, changedFields }));
}

/** An entry is what one participant is told about one occurrence. A notification groups several. */
function listEntries(edit) {
  const { previous, updated } = edit;
  if (!isUpcoming(previous) && !isUpcoming(updated)) return [];
  if (!previous) {
    const template = updated.isFromProposal ? 'meeting_booked' : 'meeting_invited';
    return buildEntries(template, updated, updated.participantIds);
  }
  if (!updated) return buildEntries('meeting_cancelled', previous, previous.participantIds);

  const retainedIds = intersection(previous.participantIds, updated.participantIds);
  const listOtherIds = (meeting) =>
    isUpcoming(meeting) ? difference(meeting.participantIds, retainedIds) : [];
  const entries = [
    ...buildEntries('meeting_invited', updated, listOtherIds(updated)),
    ...buildEntries('meeting_removed', previous, listOtherIds(previous)),
  ];

  const isMoved = isFieldChanged(edit, 'startAt');
  const changedFields = VENUE_FIELDS.filter((name) => isFieldChanged(edit, name));
  if (!isMoved && changedFields.length === 0) return entries;
  const template = isMoved ? 'meeting_moved' : 'meeting_updated';
  return [...entries, ...buildEntries(template, updated, retainedIds, changedFields)];
}

export function buildEditDrafts(actor, edits) {
  const entryGroups = groupBy(edits.flatMap(listEntries), ({ template, userId }) => `${template} ${userId}`);
  return Object.values(entryGroups).map((entries) =>
    buildMeetingDraft(actor, {
      ...entries[0],
      meetings: entries.map((entry) => entry.meeting),
      changedFields: VENUE_FIELDS.filter((name) =>
        entries.some((entry) => entry.changedFields.includes(name)),
      ),
    }),
  );
}

/** Counts the chronological `meetings` and lists the first of them, with one item per series. */
export function buildMeetingListParams(meetings) {
  const groups = Object.values(groupBy(meetings, ({ id, seriesId, title }) => `${seriesId ?? id} ${title}`));
  return {
    meetingCount: meetings.length,
    meetings: groups.slice(0, MAX_LISTED_MEETING_COUNT).map(summarizeMeetings),
  };
}

/** `edits` cancel or restore all upcoming meetings of a project, in chronological order. */
export function buildProjectDrafts(actor, edits) {
  const isRestored = !edits[0].previous;
  const meetings = edits.map(({ previous, updated }) => previous ?? updated);
  const [{ projectId }] = meetings;

  return uniq(meetings.flatMap((meeting) => meeting.participantIds)).map((userId) => {
    const ownMeetings = meetings.filter(({ participantIds }) => participantIds.includes(userId));
    return {
      template: isRestored ? 'project_meetings_restored' : 'project_meetings_cancelled',
      panelId: actor.panelId,
      // A cancellation must outlive the project, so only its `params` has the id.
      projectId: isRestored ? projectId : null,
      actorId: actor.userId,
      params: { projectId, ...buildMeetingListParams(ownMeetings) },
      recipientIds: [userId],
    };
  });
}
