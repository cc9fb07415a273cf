import { Router } from 'express';
import * as controller from '../controllers/proposal.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  acceptProposalRules,
  createProposalRules,
  proposalIdRules,
} from '../validations/proposal.validation.js';

const router = Router();

router.get('/meeting-proposals', controller.listProposals);
router.post('/meeting-proposals', parseInput(createProposalRules), controller.createProposal);
router.get('/meeting-proposals/:proposalId', parseInput(proposalIdRules), controller.getProposal);
router.delete('/meeting-proposals/:proposalId', parseInput(proposalIdRules), controller.dismissProposal);
router.post(
  '/meeting-proposals/:proposalId/accept',
  parseInput(acceptProposalRules),
  controller.acceptProposal,
);

export default router;
