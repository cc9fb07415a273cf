import { canMoveTickets } from '@kwitek/common';
import { db } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import * as awaitingModel from '../models/awaiting.model.js';
import * as messageModel from '../models/message.model.js';
import * as ticketModel from '../models/ticket.model.js';
import * as ticketMoveModel from '../models/ticketMove.model.js';
import { ApiError, assertAllowed, requireRecord } from '../utils/errors.js';
import { assertProjectVisible } from './access.service.js';
import { withdrawApprovalsWithoutClient } from './approvalWithdrawal.service.js';
import { publishChange } from './event.service.js';
import { lockPanel, lockWritableProjectsExclusively } from './lock.service.js';
import { updateCounters } from './ticketCounters.service.js';

async function getTicket(connection, membership, ticketId) {
  return requireRecord(await ticketModel.findVisibleTicket(connection, membership, ticketId));
}

async function groupAffectedClients(connection, ticket, targetId) {
  const clients = await ticketMoveModel.listAffectedClients(connection, ticket, targetId);
  const listPeople = (predicate) => clients.filter(predicate).map(({ person }) => person);
  return {
    gainingClients: listPeople((client) => client.isOnTarget && !client.isOnSource),
    losingClients: listPeople((client) => client.isOnSource && !client.isOnTarget),
    blockingClients: listPeople((client) => client.isInTicket && !client.isFormer && !client.isOnTarget),
    formerClients: listPeople((client) => client.isFormer),
  };
}

export async function getMovePreview(membership, ticketId, projectId) {
  const ticket = await getTicket(db, membership, ticketId);
  assertAllowed(canMoveTickets(membership));
  await assertProjectVisible(membership, projectId);
  return groupAffectedClients(db, ticket, projectId);
}

/** It takes the panel's lock, so it must be the first step of `transaction`. */
export async function moveTicket(transaction, membership, ticketId, { projectId, expectedValues }) {
  await lockPanel(transaction, membership);
  const { projectId: sourceId } = await getTicket(transaction, membership, ticketId);
  if (sourceId === projectId) return;
  assertAllowed(canMoveTickets(membership));
  assertNoEditConflict({ projectId: sourceId }, { projectId }, expectedValues);

  await lockWritableProjectsExclusively(transaction, membership, [sourceId, projectId]);
  const ticket = await getTicket(transaction, membership, ticketId);
  const { blockingClients } = await groupAffectedClients(transaction, ticket, projectId);
  if (blockingClients.length > 0) throw new ApiError('client_outside_project');

  await ticketModel.updateTicket(transaction, ticket, { projectId });
  await updateCounters(transaction, ticket.projectId, { from: ticket.status, to: null });
  await updateCounters(transaction, projectId, { from: null, to: ticket.status });
  await ticketMoveModel.moveAttachments(transaction, ticketId, projectId);
  await ticketMoveModel.moveNotifications(transaction, ticketId, projectId);
  await ticketMoveModel.deleteAgendaLinks(transaction, ticketId);
  await withdrawApprovalsWithoutClient(transaction, ticket.panelId);
  await awaitingModel.clearWaitsWithoutClient(transaction, ticket.panelId);

  const sourceMessage = await messageModel.findSourceMessage(transaction, ticketId);
  if (sourceMessage) await publishChange(transaction, 'message', sourceMessage);
  await publishChange(transaction, 'ticket', ticket);
  await publishChange(transaction, 'ticket', { ...ticket, projectId });
}
