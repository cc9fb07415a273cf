import { Router } from 'express';
import * as controller from '../controllers/workspace.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  createWorkspaceRules,
  updateWorkspaceRules,
  workspaceIdRules,
} from '../validations/workspace.validation.js';

const router = Router();

router.get('/workspaces', controller.listWorkspaces);
router.post('/workspaces', parseInput(createWorkspaceRules), controller.createWorkspace);
router.patch('/workspaces/:workspaceId', parseInput(updateWorkspaceRules), controller.updateWorkspace);
router.delete('/workspaces/:workspaceId', parseInput(workspaceIdRules), controller.deleteWorkspace);

export default router;
