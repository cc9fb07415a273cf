import { Router } from 'express';
import * as controller from '../controllers/notification.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { pageRules } from '../validations/shared.validation.js';
import {
  markNotificationsReadRules,
  updateNotificationRules,
} from '../validations/notification.validation.js';

const router = Router();

router.get('/notifications', parseInput(pageRules), controller.listNotifications);
router.get('/notifications/alerts', controller.listAlerts);
router.get('/notifications/unread-targets', controller.listUnreadTargets);
router.post(
  '/notifications/read-all',
  parseInput(markNotificationsReadRules),
  controller.markNotificationsRead,
);
router.patch(
  '/notifications/:notificationId',
  parseInput(updateNotificationRules),
  controller.updateNotification,
);

export default router;
