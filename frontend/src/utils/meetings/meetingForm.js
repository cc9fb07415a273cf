import {
  DEFAULT_REMINDER_MINUTES,
  isStaff,
  MAX_AGENDA_TICKET_COUNT,
  MAX_PARTICIPANT_COUNT,
  validateMeetingInterval,
} from '@kwitek/common';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { pick } from 'es-toolkit';
import { mergeGuestInput } from './guests';

const DEFAULT_START_HOUR = 10;
const DEFAULT_OCCURRENCE_COUNT = 4;

/** Suggests the next half hour if `day` is today, and mid-morning otherwise. */
export function getDefaultStart(day, now) {
  if (isSameDay(day, now)) return roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' });
  return setHours(startOfDay(day), DEFAULT_START_HOUR);
}

/** `presets` are the parameters of the MeetingEditor route. */
export function getNewMeetingValues(presets, { user, timeZone, now }) {
  const { startAt = getDefaultStart(now, now).toISOString(), projectId = null, ticketIds = [] } = presets;

  return {
    title: presets.title ?? '',
    startAt,
    endAt: addHours(startAt, 1).toISOString(),
    timeZone,
    frequency: null,
    occurrenceCount: String(DEFAULT_OCCURRENCE_COUNT),
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    projectId,
    participantIds: [user.id],
    syncToDevice: user.syncAllMeetings,
    ticketIds,
    callUrl: '',
    location: '',
    notes: '',
    guestEmails: [],
    guestInput: '',
  };
}

export function getMeetingValues(meeting) {
  return {
    ...pick(meeting, [
      'title',
      'startAt',
      'endAt',
      'reminderMinutes',
      'projectId',
      'participantIds',
      'ticketIds',
    ]),
    syncToDevice: meeting.attendance?.syncToDevice ?? false,
    callUrl: meeting.callUrl ?? '',
    location: meeting.location ?? '',
    notes: meeting.notes ?? '',
    guestEmails: meeting.guestEmails ?? [],
    guestInput: '',
  };
}

export function buildNewMeetingBody({ frequency, occurrenceCount, ...values }) {
  const fields = mergeGuestInput(values);
  if (!frequency) return fields;
  return { ...fields, recurrence: { frequency, occurrenceCount: Number(occurrenceCount) } };
}

/** Returns the end that keeps the duration. An invalid interval keeps its end if `newStart` corrects it. */
export function getShiftedEnd({ startAt, endAt }, newStart) {
  if (!validateMeetingInterval(startAt, endAt))
    return addMilliseconds(newStart, differenceInMilliseconds(endAt, startAt));
  return validateMeetingInterval(newStart, endAt) ? addHours(newStart, 1) : new Date(endAt);
}

export function canJoinMeeting(member, projectId) {
  return isStaff(member) || member.projectIds.includes(projectId);
}

/** Returns those of `presetIds` who may join, and the project's client if it has only one. */
export function listSuggestedParticipantIds(members, projectId, presetIds = []) {
  const candidates = members.filter((member) => canJoinMeeting(member, projectId));
  const hasOneClient = candidates.filter((member) => !isStaff(member)).length === 1;
  return candidates
    .filter((member) => presetIds.includes(member.user.id) || (hasOneClient && !isStaff(member)))
    .map(({ user }) => user.id);
}

export function validateParticipants(participantIds, projectId, members) {
  if (participantIds.length > MAX_PARTICIPANT_COUNT)
    return { code: 'too_many', limit: MAX_PARTICIPANT_COUNT };
  const participants = members.filter(({ user }) => participantIds.includes(user.id));
  return participants.every((member) => canJoinMeeting(member, projectId))
    ? null
    : { code: 'participant_without_access' };
}

export function validateAgenda(ticketIds) {
  return ticketIds.length > MAX_AGENDA_TICKET_COUNT
    ? { code: 'too_many', limit: MAX_AGENDA_TICKET_COUNT }
    : null;
}
