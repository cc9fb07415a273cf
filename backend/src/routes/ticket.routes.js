import { Router } from 'express';
import * as controller from '../controllers/ticket.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { ticketIdRules } from '../validations/shared.validation.js';
import { createTicketRules, movePreviewRules, updateTicketRules } from '../validations/ticket.validation.js';
import { listTicketsRules } from '../validations/ticketList.validation.js';

const router = Router();

router.get('/tickets', parseInput(listTicketsRules), controller.listTickets);
router.post('/tickets', parseInput(createTicketRules), controller.createTicket);
router.get('/tickets/counts', controller.getTicketCounts);
router.get('/tickets/:ticketId', parseInput(ticketIdRules), controller.getTicket);
router.patch('/tickets/:ticketId', parseInput(updateTicketRules), controller.updateTicket);
router.delete('/tickets/:ticketId', parseInput(ticketIdRules), controller.deleteTicket);
router.get('/tickets/:ticketId/status-changes', parseInput(ticketIdRules), controller.listStatusChanges);
router.get('/tickets/:ticketId/field-changes', parseInput(ticketIdRules), controller.listFieldChanges);
router.get('/tickets/:ticketId/move-preview', parseInput(movePreviewRules), controller.getMovePreview);

export default router;
