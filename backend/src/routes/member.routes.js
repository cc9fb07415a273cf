import { Router } from 'express';
import * as controller from '../controllers/member.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  leavePanelRules,
  listMembersRules,
  removeMemberRules,
  updateMemberRules,
} from '../validations/member.validation.js';

const router = Router();

router.get('/members', parseInput(listMembersRules), controller.listMembers);
router.patch('/members/:userId', parseInput(updateMemberRules), controller.updateMember);
router.delete('/members/:userId', parseInput(removeMemberRules), controller.removeMember);
router.delete('/me/membership', parseInput(leavePanelRules), controller.leavePanel);

export default router;
