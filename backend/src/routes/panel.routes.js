import { Router } from 'express';
import * as controller from '../controllers/panel.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { createPanelRules, updatePanelRules } from '../validations/panel.validation.js';

const router = Router();

router.get('/panel', controller.getPanel);
router.patch('/panel', parseInput(updatePanelRules), controller.updatePanel);
router.post('/panels', parseInput(createPanelRules), controller.createPanel);

export default router;
