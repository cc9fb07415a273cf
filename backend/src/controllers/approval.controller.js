import * as approvalService from '../services/approval.service.js';

export async function listApprovals({ membership, input }, response) {
  response.json(await approvalService.listApprovals(membership, input.ticketId));
}

export async function createApproval({ membership, input }, response) {
  const { ticketId, ...fields } = input;
  response.status(201).json(await approvalService.createApproval(membership, ticketId, fields));
}

export async function decideApproval({ membership, input }, response) {
  const { approvalId, ...decision } = input;
  response.json(await approvalService.decideApproval(membership, approvalId, decision));
}
