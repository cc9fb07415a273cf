import { Router } from 'express';
import * as controller from '../controllers/calendar.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { listCalendarItemsRules } from '../validations/calendar.validation.js';

const router = Router();

router.get('/calendar', parseInput(listCalendarItemsRules), controller.listCalendarItems);

export default router;
