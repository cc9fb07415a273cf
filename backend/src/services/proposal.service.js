import { canAnswerProposal, canWithdrawProposal } from '@kwitek/common';
import { addMinutes } from 'date-fns/addMinutes';
import { omit, sortBy } from 'es-toolkit';
import { db } from '../config/database.js';
import { isOverlapping } from '../domain/meetingEdits.js';
import * as participantModel from '../models/participant.model.js';
import * as proposalModel from '../models/proposal.model.js';
import { requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';

function isVisibleTo(membership, proposal) {
  return canWithdrawProposal(membership, proposal) || canAnswerProposal(membership, proposal);
}

function listIntervals({ startTimes, durationMinutes }) {
  return startTimes.map((startAt) => ({ startAt, endAt: addMinutes(startAt, durationMinutes) }));
}

function isConflictOf(proposal, conflict) {
  return (
    conflict.meetingId !== proposal.meetingId &&
    listIntervals(proposal).some((interval) => isOverlapping(interval, conflict))
  );
}

/** Adds `conflicts`: the caller's own meetings that overlap a proposed time. */
async function addConflicts(membership, proposals) {
  if (proposals.length === 0) return [];

  const rows = await participantModel.listConflicts(db, membership, {
    intervals: sortBy(proposals.flatMap(listIntervals), ['startAt']),
    participantIds: [membership.userId],
  });
  const conflicts = rows.map((row) => omit(row, ['user']));
  return proposals.map((proposal) => ({
    ...proposal,
    conflicts: conflicts.filter((conflict) => isConflictOf(proposal, conflict)),
  }));
}

export async function getVisibleProposal(connection, membership, proposalId) {
  const proposal = requireRecord(await proposalModel.findProposal(connection, membership, proposalId));
  requireRecord(isVisibleTo(membership, proposal));
  return proposal;
}

export async function getProposalWithConflicts(membership, proposalId) {
  const [proposal] = await addConflicts(membership, [await getVisibleProposal(db, membership, proposalId)]);
  return proposal;
}

export async function listOpenProposals(membership) {
  const proposals = await proposalModel.listOpenProposals(db, membership);
  const visibleProposals = proposals.filter((proposal) => isVisibleTo(membership, proposal));
  return toSinglePage(await addConflicts(membership, visibleProposals));
}
