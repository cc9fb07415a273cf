import { Router } from 'express';
import * as controller from '../controllers/goal.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { createGoalRules, goalIdRules, updateGoalRules } from '../validations/goal.validation.js';
import { projectIdRules } from '../validations/shared.validation.js';

const router = Router();

router.get('/projects/:projectId/goals', parseInput(projectIdRules), controller.listGoals);
router.post('/projects/:projectId/goals', parseInput(createGoalRules), controller.createGoal);
router.patch('/goals/:goalId', parseInput(updateGoalRules), controller.updateGoal);
router.delete('/goals/:goalId', parseInput(goalIdRules), controller.deleteGoal);

export default router;
