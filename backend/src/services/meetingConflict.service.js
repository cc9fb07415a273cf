import { canCreateMeetings, validateMeetingInterval } from '@kwitek/common';
import { sortBy, uniq } from 'es-toolkit';
import { db } from '../config/database.js';
import { computeMeetingEdits, isOverlapping } from '../domain/meetingEdits.js';
import { expandSchedule } from '../domain/recurrence.js';
import * as meetingModel from '../models/meeting.model.js';
import * as participantModel from '../models/participant.model.js';
import { assertAllowed, assertNoFieldError, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { getVisibleMeeting } from './meeting.service.js';

/** Returns the occurrences that a save would store. Only those that exist already have an `id`. */
async function listPlannedOccurrences(
  membership,
  { excludeId, scope, frequency, occurrenceCount, timeZone, ...fields },
) {
  if (excludeId && scope === 'following') {
    const meeting = await getVisibleMeeting(membership, excludeId);
    const occurrences = await meetingModel.listVisibleOccurrences(db, membership, meeting, scope);
    requireRecord(occurrences.find(({ id }) => id === meeting.id));
    return computeMeetingEdits(occurrences, fields, scope).map((edit) => edit.updated);
  }

  const schedules = frequency
    ? expandSchedule({ ...fields, timeZone }, { frequency, occurrenceCount })
    : [fields];
  return schedules.map((schedule) => ({ ...fields, ...schedule, id: excludeId }));
}

function isConflictOf(occurrence, conflict) {
  return isOverlapping(occurrence, conflict) && occurrence.participantIds.includes(conflict.user.id);
}

/** Also returns the `intervals` of the occurrences, which the phone compares with its own calendar. */
export async function listConflicts(membership, input) {
  assertAllowed(canCreateMeetings(membership));
  assertNoFieldError('endAt', validateMeetingInterval(input.startAt, input.endAt));

  const occurrences = sortBy(await listPlannedOccurrences(membership, input), ['startAt']);
  const intervals = occurrences.map(({ id, startAt, endAt }) => ({ meetingId: id, startAt, endAt }));
  const participantIds = uniq(occurrences.flatMap((occurrence) => occurrence.participantIds));
  const candidates = await participantModel.listConflicts(db, membership, { intervals, participantIds });
  const conflicts = candidates.filter((conflict) =>
    occurrences.some((occurrence) => isConflictOf(occurrence, conflict)),
  );
  return { ...toSinglePage(conflicts), intervals };
}
