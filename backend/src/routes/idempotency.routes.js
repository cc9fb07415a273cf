import { Router } from 'express';
import * as controller from '../controllers/idempotency.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { revokeKeyRules } from '../validations/idempotency.validation.js';

const router = Router();

router.post('/idempotency-keys/revoke', parseInput(revokeKeyRules), controller.revokeIdempotencyKey);

export default router;
