import { MAX_AGENDA_TICKET_COUNT, MAX_PARTICIPANT_COUNT, validateMeetingInterval } from '@kwitek/common';
import { difference, uniqBy } from 'es-toolkit';
import { isFieldChanged, isUpcoming } from '../domain/meetingEdits.js';
import * as agendaModel from '../models/agenda.model.js';
import * as meetingModel from '../models/meeting.model.js';
import * as participantModel from '../models/participant.model.js';
import { ApiError, assertNoFieldError, assertValidField } from '../utils/errors.js';
import { assertWithinMeetingLimit } from './meetingLimit.service.js';

const LIST_LIMITS = { participantIds: MAX_PARTICIPANT_COUNT, ticketIds: MAX_AGENDA_TICKET_COUNT };

function listChangedMeetings(edits, fieldName) {
  return edits.filter((edit) => isFieldChanged(edit, fieldName)).map((edit) => edit.updated);
}

/** The input rules bound only the first occurrence's lists. The later ones also keep their own items. */
function assertMergedListsWithinLimits([firstEdit, ...laterEdits]) {
  for (const [name, limit] of Object.entries(LIST_LIMITS)) {
    const maxLength = Math.max(limit, firstEdit.updated[name].length);
    const isTooLong = listChangedMeetings(laterEdits, name).some(
      (meeting) => meeting[name].length > maxLength,
    );
    assertNoFieldError(name, isTooLong ? { code: 'too_many_in_series', limit } : null);
  }
}

/**
 * A past meeting keeps participants who have lost access since, so only those who join are checked. Everyone
 * joins a meeting that changes its project or becomes upcoming again.
 */
function listJoiningUserIds({ previous, updated }) {
  const isSameProject = previous?.projectId === updated.projectId;
  const becomesUpcoming = isUpcoming(updated) && !isUpcoming(previous);
  return difference(updated.participantIds, isSameProject && !becomesUpcoming ? previous.participantIds : []);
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

async function assertTicketsInProject(transaction, meeting) {
  if (meeting.ticketIds.length === 0) return;

  const availableIds = await agendaModel.listProjectTicketIds(transaction, meeting);
  const unavailableTicketIds = difference(meeting.ticketIds, availableIds);
  if (unavailableTicketIds.length > 0) {
    const fields = { ticketIds: { code: 'ticket_outside_project' } };
    throw new ApiError('invalid_input', { fields, unavailableTicketIds });
  }
}

/** Validates and stores the `updated` occurrence of each of `edits`, with its participants and agenda. */
export async function saveMeetingEdits(transaction, edits) {
  const meetings = edits.map((edit) => edit.updated);
  const [meeting] = meetings;
  assertNoFieldError('endAt', validateMeetingInterval(meeting.startAt, meeting.endAt));
  assertMergedListsWithinLimits(edits);
  await assertParticipantsHaveAccess(transaction, edits);
  const isAgendaAffected = ['projectId', 'ticketIds'].some((name) => isFieldChanged(edits[0], name));
  if (isAgendaAffected) await assertTicketsInProject(transaction, meeting);
  await assertWithinMeetingLimit(transaction, edits);

  await meetingModel.saveMeetings(transaction, meetings);
  await participantModel.replaceParticipants(transaction, listChangedMeetings(edits, 'participantIds'));
  await agendaModel.replaceAgendas(transaction, listChangedMeetings(edits, 'ticketIds'));
}
