import { canAnswerProposal, canWithdrawProposal, DEFAULT_REMINDER_MINUTES } from '@kwitek/common';
import { addMinutes } from 'date-fns/addMinutes';
import { isEqual } from 'date-fns/isEqual';
import { isFuture } from 'date-fns/isFuture';
import { compact, pick } from 'es-toolkit';
import { v7 as createUuid } from 'uuid';
import { runTransaction } from '../config/database.js';
import { computeMeetingEdits } from '../domain/meetingEdits.js';
import * as agendaModel from '../models/agenda.model.js';
import * as lockModel from '../models/lock.model.js';
import * as participantModel from '../models/participant.model.js';
import * as proposalModel from '../models/proposal.model.js';
import { ApiError, assertAllowed, assertValidField } from '../utils/errors.js';
import { lockWritableProject } from './lock.service.js';
import { getVisibleMeeting, lockOccurrences } from './meeting.service.js';
import { applyMeetingEdits, insertMeeting } from './meetingWrite.service.js';
import { createNotifications } from './notification.service.js';
import { getVisibleProposal } from './proposal.service.js';
import { endProposals } from './proposalEnding.service.js';

/** Returns the proposal as it is under the lock, with the `occurrences` that it would move, if any. */
async function lockProposal(transaction, membership, proposalId) {
  const { meetingId, projectId } = await getVisibleProposal(transaction, membership, proposalId);
  let occurrences = [];
  if (meetingId) occurrences = await lockOccurrences(transaction, membership, meetingId, { scope: 'this' });
  else await lockWritableProject(transaction, membership, projectId);
  await lockModel.lockRow(transaction, 'meetingProposals', proposalId);
  return { ...(await getVisibleProposal(transaction, membership, proposalId)), occurrences };
}

async function bookCall(transaction, organizer, proposal, interval) {
  const id = createUuid();
  const ticketIds = await agendaModel.listProjectTicketIds(transaction, {
    ...proposal,
    ticketIds: compact([proposal.ticketId]),
  });
  await insertMeeting(transaction, organizer, {
    ...pick(proposal, ['projectId', 'title', 'timeZone']),
    ...interval,
    id,
    ticketIds,
    participantIds: [proposal.proposerId],
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    isFromProposal: true,
  });
  return id;
}

async function moveMeeting(transaction, actor, { meetingId, occurrences }, interval) {
  await applyMeetingEdits(transaction, actor, computeMeetingEdits(occurrences, interval, 'this'));
  return meetingId;
}

/** Returns the meeting, also if the caller has accepted the proposal before. */
export async function acceptProposal(membership, proposalId, startAt) {
  const { userId } = membership;

  const bookedMeetingId = await runTransaction(async (transaction) => {
    const proposal = await lockProposal(transaction, membership, proposalId);
    assertAllowed(canAnswerProposal(membership, proposal));
    if (proposal.status === 'accepted' && proposal.endedById === userId) return proposal.bookedMeetingId;
    if (proposal.status !== 'open') throw new ApiError('proposal_ended', { reason: proposal.status });
    const isProposed = proposal.startTimes.some((startTime) => isEqual(startTime, startAt));
    assertValidField(isProposed, 'startAt', 'unavailable');
    if (!isFuture(startAt)) throw new ApiError('time_passed');

    // It ends first, because a move makes every open proposal for that meeting obsolete.
    await endProposals(transaction, [proposal], { status: 'accepted', endedById: userId });
    const saveMeeting = proposal.meetingId ? moveMeeting : bookCall;
    const endAt = addMinutes(startAt, proposal.durationMinutes);
    const meetingId = await saveMeeting(transaction, membership, proposal, { startAt, endAt });
    await proposalModel.setBookedMeeting(transaction, proposalId, meetingId);
    for (const attendeeId of [userId, proposal.proposerId]) {
      await participantModel.updateAttendance(transaction, [meetingId], attendeeId, {
        rsvpStatus: 'accepted',
      });
    }
    return meetingId;
  });
  return getVisibleMeeting(membership, bookedMeetingId);
}

function notifyProposerOfDecline(transaction, actor, proposal) {
  return createNotifications(transaction, [
    {
      ...pick(proposal, ['panelId', 'projectId', 'meetingId']),
      template: 'proposal_declined',
      targetId: proposal.id,
      actorId: actor.userId,
      params: pick(proposal, ['title', 'startTimes']),
      recipientIds: [proposal.proposerId],
    },
  ]);
}

/** Withdraws the caller's own proposal, and declines another's. One that has ended unbooked stays as it is. */
export function dismissProposal(membership, proposalId) {
  return runTransaction(async (transaction) => {
    const proposal = await lockProposal(transaction, membership, proposalId);
    if (proposal.status === 'accepted') throw new ApiError('proposal_ended', { reason: proposal.status });
    if (proposal.status !== 'open') return;

    const status = canWithdrawProposal(membership, proposal) ? 'withdrawn' : 'declined';
    await endProposals(transaction, [proposal], { status, endedById: membership.userId });
    if (status === 'declined') await notifyProposerOfDecline(transaction, membership, proposal);
  });
}
