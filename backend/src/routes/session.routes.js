import { Router } from 'express';
import { revokeIdempotencyKey } from '../controllers/idempotency.controller.js';
import * as controller from '../controllers/session.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { revokeKeyRules } from '../validations/idempotency.validation.js';
import { pushTokenRules, switchPanelRules } from '../validations/session.validation.js';

const router = Router();

router.post('/auth/switch-panel', parseInput(switchPanelRules), controller.switchPanel);
router.post('/auth/logout', controller.endSession);
router.put('/me/push-token', parseInput(pushTokenRules), controller.setPushToken);
router.post('/idempotency-keys/revoke', parseInput(revokeKeyRules), revokeIdempotencyKey);

export default router;
