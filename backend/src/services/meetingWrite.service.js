import { canCreateMeetings, canEditMeeting, canFollowUpMeeting } from '@kwitek/common';
import { v7 as createUuid } from 'uuid';
import { runTransaction } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import { computeMeetingEdits, countUnmovedOccurrences, isFieldChanged } from '../domain/meetingEdits.js';
import { expandSchedule } from '../domain/recurrence.js';
import * as meetingModel from '../models/meeting.model.js';
import * as participantModel from '../models/participant.model.js';
import { hasAnyField } from '../utils/changes.js';
import { assertAllowed, assertValidField } from '../utils/errors.js';
import { recordSummaryChange } from './followUp.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProjects } from './lock.service.js';
import { getVisibleMeeting, lockOccurrences } from './meeting.service.js';
import { propagateMeetingEdits } from './meetingChange.service.js';
import { saveMeetingEdits } from './meetingStorage.service.js';

function includeOrganizer(participantIds, organizerId) {
  return participantIds.includes(organizerId) ? participantIds : [organizerId, ...participantIds];
}

function getMeetingIds(edits) {
  return edits.map(({ previous, updated }) => (updated ?? previous).id);
}

function assertNoGuests({ guestEmails = [] }) {
  assertValidField(guestEmails.length === 0, 'guestEmails', 'guests_in_series');
}

function assertCanUpdate(membership, meeting, { summary, ...otherFields }) {
  const isSummaryOnly = summary !== undefined && !hasAnyField(otherFields);
  assertAllowed(
    isSummaryOnly ? canFollowUpMeeting(membership, meeting) : canEditMeeting(membership, meeting),
  );
}

function expandSeries(meeting, { frequency, occurrenceCount }) {
  const seriesId = createUuid();
  return expandSchedule(meeting, { frequency, occurrenceCount }).map((schedule, index) => ({
    ...meeting,
    ...schedule,
    id: index === 0 ? meeting.id : createUuid(),
    seriesId,
    seriesStartAt: schedule.startAt,
    recurrence: { frequency, occurrenceCount, occurrenceNumber: index + 1 },
  }));
}

/** Stores a meeting or series that `organizer` attends. The caller holds the lock of `fields.projectId`. */
export async function insertMeeting(transaction, organizer, { recurrence, syncToDevice, ...fields }) {
  const { panelId, userId: organizerId } = organizer;
  const participantIds = includeOrganizer(fields.participantIds, organizerId);
  const meeting = { ticketIds: [], ...fields, panelId, organizerId, participantIds };
  const edits = (recurrence ? expandSeries(meeting, recurrence) : [meeting]).map((updated) => ({ updated }));

  await saveMeetingEdits(transaction, edits);
  await participantModel.updateAttendance(transaction, getMeetingIds(edits), organizerId, {
    rsvpStatus: 'accepted',
    syncToDevice,
  });
  await propagateMeetingEdits(transaction, organizer, edits);
}

/** Stores the result of `computeMeetingEdits`. The caller holds the locks of `lockOccurrences`. */
export async function applyMeetingEdits(transaction, actor, edits) {
  const getChangedIds = (name) => getMeetingIds(edits.filter((edit) => isFieldChanged(edit, name)));

  await saveMeetingEdits(transaction, edits);
  await participantModel.resetOtherRsvps(transaction, getChangedIds('startAt'), actor.userId);
  await meetingModel.moveNotificationsToProject(
    transaction,
    getChangedIds('projectId'),
    edits[0].updated.projectId,
  );
  await propagateMeetingEdits(transaction, actor, edits);
}

export async function createMeeting(membership, { idempotencyKey, projectId = null, ...fields }) {
  const meetingId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableProjects(transaction, membership, [projectId]);
    assertAllowed(canCreateMeetings(membership));
    if (fields.recurrence) assertNoGuests(fields);

    await insertMeeting(transaction, membership, { ...fields, id, projectId });
  });
  return getVisibleMeeting(membership, meetingId);
}

export async function updateMeeting(
  membership,
  meetingId,
  { scope, syncToDevice, expectedValues, ...fields },
) {
  const { projectId } = fields;

  const unmovedOccurrenceCount = await runTransaction(async (transaction) => {
    const occurrences = await lockOccurrences(transaction, membership, meetingId, { scope, projectId });
    const [meeting] = occurrences;
    assertCanUpdate(membership, meeting, fields);
    if (scope === 'following') assertNoGuests(fields);
    // An organizer who was removed from the panel is no longer a participant, and must not be added again.
    if (fields.participantIds && meeting.participantIds.includes(meeting.organizerId)) {
      fields.participantIds = includeOrganizer(fields.participantIds, meeting.organizerId);
    }
    assertNoEditConflict(meeting, fields, expectedValues);

    const edits = computeMeetingEdits(occurrences, fields, scope);
    await applyMeetingEdits(transaction, membership, edits);
    if (isFieldChanged(edits[0], 'summary'))
      await recordSummaryChange(transaction, membership, edits[0].updated);
    if (syncToDevice !== undefined) {
      await participantModel.updateAttendance(transaction, getMeetingIds(edits), membership.userId, {
        syncToDevice,
      });
    }
    return countUnmovedOccurrences(edits, fields);
  });

  const meeting = await getVisibleMeeting(membership, meetingId);
  return scope === 'following' ? { ...meeting, unmovedOccurrenceCount } : meeting;
}

export function deleteMeeting(membership, meetingId, scope) {
  return runTransaction(async (transaction) => {
    const occurrences = await lockOccurrences(transaction, membership, meetingId, { scope });
    const [meeting] = occurrences;
    assertAllowed(canEditMeeting(membership, meeting));

    const edits = occurrences.map((previous) => ({ previous }));
    await propagateMeetingEdits(transaction, membership, edits);
    // A series has one invitation per participant, which would be deleted with the occurrence that it names.
    if (meeting.seriesId && scope !== 'following') {
      await meetingModel.moveInvitationsToNextOccurrence(transaction, meeting);
    }
    await meetingModel.deleteMeetings(transaction, getMeetingIds(edits));
    if (meeting.seriesId) await meetingModel.updateOccurrenceCount(transaction, meeting.seriesId);
  });
}
