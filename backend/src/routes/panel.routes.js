import { Router } from 'express';
import * as controller from '../controllers/panel.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { updatePanelRules } from '../validations/panel.validation.js';

const router = Router();

router.get('/panel', controller.getPanel);
router.patch('/panel', parseInput(updatePanelRules), controller.updatePanel);

export default router;
