import { Router } from 'express';
import * as controller from '../controllers/auth.controller.js';
import { identifyRequester } from '../middleware/auth.middleware.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  acceptInviteRules,
  confirmResetRules,
  requestResetRules,
  signInRules,
  signUpRules,
} from '../validations/auth.validation.js';

const router = Router();

router.post('/auth/signup', parseInput(signUpRules), identifyRequester, controller.signUp);
router.post('/auth/login', parseInput(signInRules), identifyRequester, controller.signIn);
router.post('/auth/invite/accept', parseInput(acceptInviteRules), identifyRequester, controller.acceptInvite);
router.post('/auth/reset/request', parseInput(requestResetRules), controller.requestPasswordReset);
router.post(
  '/auth/reset/confirm',
  parseInput(confirmResetRules),
  identifyRequester,
  controller.confirmPasswordReset,
);
router.post(
  '/auth/account/delete',
  parseInput(signInRules),
  identifyRequester,
  controller.deleteAccountWithoutPanel,
);

export default router;
