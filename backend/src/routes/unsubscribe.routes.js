import { Router } from 'express';
import * as controller from '../controllers/unsubscribe.controller.js';
import { UNSUBSCRIBE_PATH } from '../domain/unsubscribeToken.js';
import { parseInput } from '../middleware/input.middleware.js';
import { unsubscribeRules } from '../validations/unsubscribe.validation.js';

const router = Router();

router.get(UNSUBSCRIBE_PATH, parseInput(unsubscribeRules), controller.getUnsubscribePage);
router.post(UNSUBSCRIBE_PATH, parseInput(unsubscribeRules), controller.unsubscribeUser);

export default router;
