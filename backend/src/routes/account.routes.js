import { Router } from 'express';
import * as controller from '../controllers/account.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  changePasswordRules,
  confirmEmailRules,
  deleteAccountRules,
  notificationSettingsRules,
  requestConfirmationRules,
  updateAccountRules,
} from '../validations/account.validation.js';

const router = Router();

router.get('/me', controller.getAccount);
router.patch('/me', parseInput(updateAccountRules), controller.updateAccount);
router.delete('/me', parseInput(deleteAccountRules), controller.deleteAccount);
router.put('/me/password', parseInput(changePasswordRules), controller.changePassword);
router.post('/me/email/request', parseInput(requestConfirmationRules), controller.requestConfirmation);
router.post('/me/email/confirm', parseInput(confirmEmailRules), controller.confirmEmail);
router.get('/me/notification-settings', controller.getNotificationSettings);
router.patch(
  '/me/notification-settings',
  parseInput(notificationSettingsRules),
  controller.updateNotificationSettings,
);

export default router;
