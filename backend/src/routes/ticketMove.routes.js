import { Router } from 'express';
import * as controller from '../controllers/ticketMove.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { movePreviewRules } from '../validations/ticketMove.validation.js';

const router = Router();

router.get('/tickets/:ticketId/move-preview', parseInput(movePreviewRules), controller.getMovePreview);

export default router;
