import { createFollowUpTicket } from '../services/followUp.service.js';
import { createTicketFromMessage } from '../services/messageTicket.service.js';
import * as ticketService from '../services/ticket.service.js';
import * as ticketCreationService from '../services/ticketCreation.service.js';
import * as ticketListService from '../services/ticketList.service.js';
import * as ticketMoveService from '../services/ticketMove.service.js';
import * as ticketUpdateService from '../services/ticketUpdate.service.js';

export async function listTickets({ membership, input }, response) {
  const { projectId: projectIds, ...filters } = input;
  response.json(await ticketListService.listTickets(membership, { ...filters, projectIds }));
}

export async function getTicketCounts({ membership }, response) {
  response.json(await ticketListService.countQueueTickets(membership));
}

export async function getTicket({ membership, input }, response) {
  response.json(await ticketService.getVisibleTicket(membership, input.ticketId));
}

export async function listStatusChanges({ membership, input }, response) {
  response.json(await ticketService.listStatusChanges(membership, input.ticketId));
}

export async function listFieldChanges({ membership, input }, response) {
  response.json(await ticketService.listFieldChanges(membership, input.ticketId));
}

export async function getMovePreview({ membership, input }, response) {
  response.json(await ticketMoveService.getMovePreview(membership, input.ticketId, input.projectId));
}

/** A ticket has one source, and a message takes precedence. */
function createTicketFromSource(membership, { meetingId, ...fields }) {
  if (fields.messageId) return createTicketFromMessage(membership, fields);
  if (meetingId) return createFollowUpTicket(membership, { ...fields, meetingId });
  return ticketCreationService.createTicket(membership, fields);
}

export async function createTicket({ membership, input }, response) {
  response.status(201).json(await createTicketFromSource(membership, input));
}

export async function updateTicket({ membership, input }, response) {
  const { ticketId, ...fields } = input;
  response.json(await ticketUpdateService.updateTicket(membership, ticketId, fields));
}

export async function deleteTicket({ membership, input }, response) {
  await ticketService.deleteTicket(membership, input.ticketId);
  response.status(204).end();
}
