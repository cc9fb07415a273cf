import { Router } from 'express';
import * as controller from '../controllers/message.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { createMessageRules, listMessagesRules, messageIdRules } from '../validations/message.validation.js';

const router = Router();

router.get('/projects/:projectId/messages', parseInput(listMessagesRules), controller.listMessages);
router.post('/projects/:projectId/messages', parseInput(createMessageRules), controller.createMessage);
router.delete('/messages/:messageId', parseInput(messageIdRules), controller.deleteMessage);

export default router;
