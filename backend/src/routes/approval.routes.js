import { Router } from 'express';
import * as controller from '../controllers/approval.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { createApprovalRules, decideApprovalRules } from '../validations/approval.validation.js';
import { ticketIdRules } from '../validations/shared.validation.js';

const router = Router();

router.get('/tickets/:ticketId/approvals', parseInput(ticketIdRules), controller.listApprovals);
router.post('/tickets/:ticketId/approvals', parseInput(createApprovalRules), controller.createApproval);
router.post('/approvals/:approvalId/decision', parseInput(decideApprovalRules), controller.decideApproval);

export default router;
