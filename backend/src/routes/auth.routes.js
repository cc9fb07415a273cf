import { Router } from 'express';
import * as controller from '../controllers/auth.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  acceptInviteRules,
  confirmResetRules,
  requestResetRules,
  signInRules,
  signUpRules,
} from '../validations/auth.validation.js';

const router = Router();

router.post('/auth/signup', parseInput(signUpRules), controller.signUp);
router.post('/auth/login', parseInput(signInRules), controller.signIn);
router.post('/auth/invite/accept', parseInput(acceptInviteRules), controller.acceptInvite);
router.post('/auth/reset/request', parseInput(requestResetRules), controller.requestPasswordReset);
router.post('/auth/reset/confirm', parseInput(confirmResetRules), controller.confirmPasswordReset);
router.post('/auth/account/delete', parseInput(signInRules), controller.deleteAccountWithoutPanel);

export default router;
