import { Router } from 'express';
import * as controller from '../controllers/comment.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  commentIdRules,
  createCommentRules,
  listCommentsRules,
  updateCommentRules,
} from '../validations/comment.validation.js';

const router = Router();

router.get('/tickets/:ticketId/comments', parseInput(listCommentsRules), controller.listComments);
router.post('/tickets/:ticketId/comments', parseInput(createCommentRules), controller.createComment);
router.patch('/comments/:commentId', parseInput(updateCommentRules), controller.updateComment);
router.delete('/comments/:commentId', parseInput(commentIdRules), controller.deleteComment);

export default router;
