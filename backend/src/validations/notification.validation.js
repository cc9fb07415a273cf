import { body, param } from 'express-validator';
import { checkBoolean, checkId } from './fields.js';

export const updateNotificationRules = [checkId(param('notificationId')), checkBoolean(body('read'))];

export const markNotificationsReadRules = [checkId(body('targetId').optional())];
