import { Router } from 'express';
import * as controller from '../controllers/project.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { projectIdRules } from '../validations/shared.validation.js';
import {
  createProjectRules,
  deleteProjectRules,
  listProjectsRules,
  projectNotificationSettingsRules,
  updateProjectRules,
} from '../validations/project.validation.js';

const router = Router();

router.get('/projects', parseInput(listProjectsRules), controller.listProjects);
router.post('/projects', parseInput(createProjectRules), controller.createProject);
router.get('/projects/:projectId', parseInput(projectIdRules), controller.getProject);
router.patch('/projects/:projectId', parseInput(updateProjectRules), controller.updateProject);
router.patch(
  '/projects/:projectId/notification-settings',
  parseInput(projectNotificationSettingsRules),
  controller.updateNotificationSettings,
);
router.delete('/projects/:projectId', parseInput(deleteProjectRules), controller.deleteProject);

export default router;
