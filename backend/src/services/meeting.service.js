import { canCreateMeetings, canEditMeeting, validateMeetingInterval } from '@kwitek/common';
import { difference, uniq, uniqBy } from 'es-toolkit';
import { v7 as createUuid } from 'uuid';
import { db, runTransaction } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import { computeMeetingEdits, isTimeChanged } from '../domain/meetingEdits.js';
import { expandSchedule } from '../domain/recurrence.js';
import * as meetingModel from '../models/meeting.model.js';
import * as participantModel from '../models/participant.model.js';
import { assertAllowed, assertNoFieldError, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { getUtcOffsetMinutes } from '../utils/timeZones.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProjects } from './lock.service.js';
import { assertWithinMeetingLimit } from './meetingLimit.service.js';
import { notifyMeetingEdits, publishMeetingChange } from './meetingNotification.service.js';
import { getVisibleTicket } from './ticket.service.js';

function assertValidInterval({ startAt, endAt }) {
  assertNoFieldError('endAt', validateMeetingInterval(startAt, endAt));
}

function getProjectIds(meetings) {
  return uniq(meetings.map((meeting) => meeting.projectId));
}

function includeOrganizer(participantIds, organizerId) {
  return participantIds.includes(organizerId) ? participantIds : [organizerId, ...participantIds];
}

/** A past meeting keeps participants who have lost access since, so only those who join are checked. */
function listJoiningUserIds({ previous, updated }) {
  const isSameProject = previous?.projectId === updated.projectId;
  return difference(updated.participantIds, isSameProject ? previous.participantIds : []);
}

async function assertParticipantsHaveAccess(transaction, edits) {
  const distinctEdits = uniqBy(edits, (edit) => `${edit.updated.projectId} ${listJoiningUserIds(edit)}`);
  for (const edit of distinctEdits) {
    const hasAccess = await participantModel.haveProjectAccess(
      transaction,
      edit.updated,
      listJoiningUserIds(edit),
    );
    assertValidField(hasAccess, 'participantIds', 'participant_without_access');
  }
}

async function assertTicketsInProjects(transaction, ticketIds, meetings) {
  for (const projectId of getProjectIds(meetings)) {
    const areInProject = await meetingModel.areTicketsInProject(transaction, ticketIds, projectId);
    assertValidField(areInProject, 'ticketIds', 'ticket_outside_project');
  }
}

/** `participantIds` and `ticketIds`, where given, replace those of every edited occurrence. */
async function saveEdits(transaction, edits, { participantIds, ticketIds }) {
  const meetings = edits.map((edit) => edit.updated);
  const meetingIds = meetings.map((meeting) => meeting.id);
  assertValidInterval(meetings[0]);
  await assertParticipantsHaveAccess(transaction, edits);
  if (ticketIds) await assertTicketsInProjects(transaction, ticketIds, meetings);
  await assertWithinMeetingLimit(transaction, edits);

  await meetingModel.saveMeetings(transaction, meetings);
  if (participantIds) await participantModel.replaceParticipants(transaction, meetingIds, participantIds);
  if (ticketIds) await meetingModel.replaceAgendas(transaction, meetingIds, ticketIds);
}

function expandSeries(meeting, { frequency, occurrenceCount }) {
  const seriesId = createUuid();
  return expandSchedule(meeting, { frequency, occurrenceCount }).map((schedule, index) => ({
    ...meeting,
    ...schedule,
    id: index === 0 ? meeting.id : createUuid(),
    seriesId,
    recurrence: { frequency, occurrenceCount, occurrenceNumber: index + 1 },
  }));
}

function getMeetingIds(edits) {
  return edits.map((edit) => edit.updated.id);
}

/**
 * Starts a write to a meeting, which may move it to `projectId`. Returns the occurrences that `scope` covers,
 * starting with that meeting, as they are under the lock.
 */
export async function lockOccurrences(transaction, membership, meetingId, { scope, projectId }) {
  const meeting = requireRecord(await meetingModel.findVisibleMeeting(transaction, membership, meetingId));
  const listOccurrences = () => meetingModel.listVisibleOccurrences(transaction, membership, meeting, scope);
  const projectIds = [projectId, ...getProjectIds(await listOccurrences())];
  await lockWritableProjects(transaction, membership, projectIds);
  await meetingModel.lockSeries(transaction, meeting);

  // The previous holder of the lock may have deleted the meeting, or moved it to another project.
  const occurrences = await listOccurrences();
  requireRecord(occurrences.find(({ id }) => id === meetingId));
  await lockWritableProjects(transaction, membership, difference(getProjectIds(occurrences), projectIds));
  return occurrences;
}

export async function getVisibleMeeting(membership, meetingId) {
  const meeting = requireRecord(await meetingModel.findVisibleMeeting(db, membership, meetingId));
  return { ...meeting, utcOffsetMinutes: getUtcOffsetMinutes(meeting.startAt, meeting.timeZone) };
}

export async function listTicketMeetings(membership, ticketId) {
  await getVisibleTicket(membership, ticketId);
  return toSinglePage(await meetingModel.listUpcomingTicketMeetings(db, membership, ticketId));
}

/** Also returns the `intervals` of the occurrences, which the phone compares with its own calendar. */
export async function listConflicts(
  membership,
  { participantIds, excludeId, frequency, occurrenceCount, ...schedule },
) {
  assertAllowed(canCreateMeetings(membership));
  assertValidInterval(schedule);

  const schedules = frequency ? expandSchedule(schedule, { frequency, occurrenceCount }) : [schedule];
  const intervals = schedules.map(({ startAt, endAt }) => ({ startAt, endAt }));
  const filters = { intervals, participantIds, excludeId };
  return { ...toSinglePage(await participantModel.listConflicts(db, membership, filters)), intervals };
}

export async function createMeeting(membership, { idempotencyKey, recurrence, syncToDevice, ...fields }) {
  const { projectId = null, ticketIds } = fields;
  const { panelId, userId: organizerId } = membership;
  const participantIds = includeOrganizer(fields.participantIds, organizerId);

  const meetingId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableProjects(transaction, membership, [projectId]);
    assertAllowed(canCreateMeetings(membership));

    const meeting = { ...fields, id, panelId, projectId, organizerId, participantIds };
    const occurrences = recurrence ? expandSeries(meeting, recurrence) : [meeting];
    const edits = occurrences.map((updated) => ({ updated }));
    await saveEdits(transaction, edits, { participantIds, ticketIds });
    await participantModel.updateAttendance(transaction, getMeetingIds(edits), organizerId, {
      rsvpStatus: 'accepted',
      syncToDevice,
    });
    await notifyMeetingEdits(transaction, membership, edits);
    await publishMeetingChange(transaction, occurrences);
  });
  return getVisibleMeeting(membership, meetingId);
}

export async function updateMeeting(
  membership,
  meetingId,
  { scope, syncToDevice, expectedValues, ...fields },
) {
  const { projectId } = fields;

  await runTransaction(async (transaction) => {
    const occurrences = await lockOccurrences(transaction, membership, meetingId, { scope, projectId });
    const [meeting] = occurrences;
    assertAllowed(canEditMeeting(membership, meeting));
    // An organizer who was removed from the panel is no longer a participant, and must not be added again.
    if (fields.participantIds && meeting.participantIds.includes(meeting.organizerId)) {
      fields.participantIds = includeOrganizer(fields.participantIds, meeting.organizerId);
    }
    assertNoEditConflict(meeting, fields, expectedValues);

    const edits = computeMeetingEdits(occurrences, fields, scope);
    const meetingIds = getMeetingIds(edits);
    const movedIds = getMeetingIds(edits.filter(isTimeChanged));
    await saveEdits(transaction, edits, fields);
    await participantModel.resetOtherRsvps(transaction, movedIds, membership.userId);
    if (projectId !== undefined) await meetingModel.applyProjectChange(transaction, meetingIds, projectId);
    if (syncToDevice !== undefined) {
      await participantModel.updateAttendance(transaction, meetingIds, membership.userId, { syncToDevice });
    }
    await notifyMeetingEdits(transaction, membership, edits);
    await publishMeetingChange(transaction, [...edits.map((edit) => edit.updated), ...occurrences]);
  });
  return getVisibleMeeting(membership, meetingId);
}

export function deleteMeeting(membership, meetingId, scope) {
  return runTransaction(async (transaction) => {
    const occurrences = await lockOccurrences(transaction, membership, meetingId, { scope });
    const [meeting] = occurrences;
    assertAllowed(canEditMeeting(membership, meeting));

    const meetingIds = occurrences.map((occurrence) => occurrence.id);
    const edits = occurrences.map((previous) => ({ previous }));
    // A series has one invitation per participant, which would be deleted with the occurrence that it names.
    if (meeting.seriesId && scope !== 'following') {
      await meetingModel.moveInvitationsToNextOccurrence(transaction, meeting);
    }
    await meetingModel.deleteMeetings(transaction, meetingIds);
    await notifyMeetingEdits(transaction, membership, edits);
    await publishMeetingChange(transaction, occurrences);
  });
}
