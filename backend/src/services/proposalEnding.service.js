// The callers hold a lock that excludes an answer: that of the proposal, of its meeting or of its project.
import { STAFF_ROLES } from '@kwitek/common';
import { isFieldChanged } from '../domain/meetingEdits.js';
import * as proposalModel from '../models/proposal.model.js';
import { publishChange } from './event.service.js';

const OBSOLETE = { status: 'obsolete' };
// A summary shows that the meeting was held at its planned time.
const OBSOLETING_FIELDS = ['startAt', 'projectId', 'summary'];

export function publishProposalChange(transaction, { id, panelId, projectId, proposerId }) {
  const audience = { roles: STAFF_ROLES, userIds: [proposerId] };
  return publishChange(transaction, 'proposal', { id, panelId, projectId }, audience);
}

/** An ended proposal needs no answer, so its notifications are marked as read and are no longer mailed. */
export async function endProposals(transaction, proposals, outcome) {
  for (const proposal of proposals) {
    await proposalModel.endProposal(transaction, proposal.id, outcome);
    await proposalModel.markNotificationsRead(transaction, proposal);
    await publishProposalChange(transaction, proposal);
  }
}

export async function endProjectProposals(transaction, projectId) {
  await endProposals(
    transaction,
    await proposalModel.listOpenProposalKeys(transaction, { projectId }),
    OBSOLETE,
  );
}

export async function endInaccessibleProposals(transaction, member) {
  await endProposals(
    transaction,
    await proposalModel.listInaccessibleProposalKeys(transaction, member),
    OBSOLETE,
  );
}

function isObsoleteAfter(edit, { meetingId, proposerId }) {
  if (edit.previous.id !== meetingId) return false;
  return (
    !edit.updated?.participantIds.includes(proposerId) ||
    OBSOLETING_FIELDS.some((name) => isFieldChanged(edit, name))
  );
}

/** Ends the proposals for meetings that `edits` move, summarize, cancel, or remove the proposer from. */
export async function endEditedMeetingProposals(transaction, panelId, edits) {
  const changes = edits.filter((edit) => edit.previous);
  if (changes.length === 0) return;

  const proposals = await proposalModel.listOpenProposalKeys(transaction, { panelId });
  const obsoleteProposals = proposals.filter((proposal) =>
    changes.some((edit) => isObsoleteAfter(edit, proposal)),
  );
  await endProposals(transaction, obsoleteProposals, OBSOLETE);
}

export async function withdrawOwnProposals(transaction, { panelId, userId }, meetingIds) {
  const proposals = await proposalModel.listOpenProposalKeys(transaction, { panelId, proposerId: userId });
  await endProposals(
    transaction,
    proposals.filter(({ meetingId }) => meetingIds.includes(meetingId)),
    { status: 'withdrawn', endedById: userId },
  );
}
