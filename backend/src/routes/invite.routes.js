import { Router } from 'express';
import * as controller from '../controllers/invite.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { createInviteRules, inviteIdRules, resendInviteRules } from '../validations/invite.validation.js';

const router = Router();

router.get('/invites', controller.listInvites);
router.post('/invites', parseInput(createInviteRules), controller.createInvite);
router.post('/invites/:inviteId/resend', parseInput(resendInviteRules), controller.resendInvite);
router.delete('/invites/:inviteId', parseInput(inviteIdRules), controller.revokeInvite);

export default router;
