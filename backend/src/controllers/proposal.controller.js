import * as proposalService from '../services/proposal.service.js';
import * as answerService from '../services/proposalAnswer.service.js';
import * as creationService from '../services/proposalCreation.service.js';

export async function listProposals({ membership }, response) {
  response.json(await proposalService.listOpenProposals(membership));
}

export async function getProposal({ membership, input }, response) {
  response.json(await proposalService.getProposalWithConflicts(membership, input.proposalId));
}

export async function createProposal({ membership, input }, response) {
  response.status(201).json(await creationService.createProposal(membership, input));
}

export async function acceptProposal({ membership, input }, response) {
  response.json(await answerService.acceptProposal(membership, input.proposalId, input.startAt));
}

export async function dismissProposal({ membership, input }, response) {
  await answerService.dismissProposal(membership, input.proposalId);
  response.status(204).end();
}
