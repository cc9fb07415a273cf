import { canAskForCalls, canSuggestTime, isAdmin, validateProposedTimes } from '@kwitek/common';
import { isFuture } from 'date-fns/isFuture';
import { compact } from 'es-toolkit';
import * as lockModel from '../models/lock.model.js';
import * as meetingModel from '../models/meeting.model.js';
import * as memberModel from '../models/member.model.js';
import * as proposalModel from '../models/proposal.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { ApiError, assertAllowed, assertNoFieldError, assertValidField } from '../utils/errors.js';
import { isStaffMember } from './access.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject } from './lock.service.js';
import { lockOccurrences } from './meeting.service.js';
import { createNotifications } from './notification.service.js';
import { getProposalWithConflicts } from './proposal.service.js';
import { publishProposalChange, withdrawOwnProposals } from './proposalEnding.service.js';

// Bounds the list of open proposals, which is not paged.
const MAX_OPEN_PROPOSALS_PER_MEMBER = 10;

/** A proposal expires unanswered, so it names each admin: unlike a role, an id reaches one who muted the project. */
async function listAdminIds(transaction, panelId) {
  const members = await memberModel.listPanelMemberships(transaction, panelId);
  return members.filter(isAdmin).map(({ userId }) => userId);
}

/** `draft` has the template and the recipients of the proposal's notification. */
async function insertProposal(transaction, membership, fields, { title = fields.title, ...draft }) {
  const { panelId, userId: proposerId } = membership;
  const { id, projectId, meetingId, startTimes } = fields;
  const openProposals = await proposalModel.listOpenProposalKeys(transaction, { panelId, proposerId });
  if (openProposals.length >= MAX_OPEN_PROPOSALS_PER_MEMBER)
    throw new ApiError('proposal_limit_reached', { limit: MAX_OPEN_PROPOSALS_PER_MEMBER });

  const row = { ...fields, panelId, proposerId };
  await proposalModel.insertProposal(transaction, row);
  await createNotifications(transaction, [
    {
      ...draft,
      panelId,
      projectId,
      meetingId,
      targetId: id,
      actorId: proposerId,
      params: { title, startTimes },
    },
  ]);
  await publishProposalChange(transaction, row);
}

async function lockProjectTicket(transaction, membership, { ticketId, projectId }) {
  const isInProject = await lockModel.lockProjectRow(transaction, 'tickets', { id: ticketId, projectId });
  assertValidField(isInProject, 'ticketId', 'unavailable');
  return ticketModel.findVisibleTicket(transaction, membership, ticketId);
}

async function askForCall(transaction, membership, fields) {
  await lockWritableProject(transaction, membership, fields.projectId);
  assertAllowed(canAskForCalls(membership));
  assertNoFieldError('startTimes', validateProposedTimes(fields.startTimes));
  const ticket = fields.ticketId && (await lockProjectTicket(transaction, membership, fields));
  const adminIds = await listAdminIds(transaction, membership.panelId);

  await insertProposal(transaction, membership, fields, {
    template: 'proposal_call',
    recipientIds: compact([...adminIds, ticket?.assigneeId]),
  });
}

/** Replaces the caller's earlier proposal for that meeting. Admins answer for an organizer who has left. */
async function suggestTime(
  transaction,
  membership,
  { id, meetingId, startTimes, durationMinutes, timeZone },
) {
  await lockOccurrences(transaction, membership, meetingId, { scope: 'this' });
  const meeting = await meetingModel.findVisibleMeeting(transaction, membership, meetingId);
  const { panelId, projectId, organizerId, title } = meeting;
  assertAllowed(canSuggestTime(membership, meeting) && isFuture(meeting.endAt));
  assertNoFieldError('startTimes', validateProposedTimes(startTimes, meeting.startAt));

  const isOrganizerStaff = await isStaffMember(transaction, { panelId, userId: organizerId });
  const recipientIds = isOrganizerStaff ? [organizerId] : await listAdminIds(transaction, panelId);
  await withdrawOwnProposals(transaction, membership, [meetingId]);
  await insertProposal(
    transaction,
    membership,
    { id, projectId, meetingId, startTimes, durationMinutes, timeZone },
    { template: 'proposal_move', title, recipientIds },
  );
}

export async function createProposal(membership, { idempotencyKey, ...fields }) {
  const storeProposal = fields.meetingId ? suggestTime : askForCall;
  const proposalId = await createRecordOnce(membership, idempotencyKey, (transaction, id) =>
    storeProposal(transaction, membership, { ...fields, id }),
  );
  return getProposalWithConflicts(membership, proposalId);
}
