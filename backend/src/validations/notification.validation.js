import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkBoolean, checkEnum, checkId } from './fields.js';

export const updateNotificationRules = [checkId(param('notificationId')), checkBoolean(body('read'))];

export const markNotificationsReadRules = [
  checkId(body('targetId').optional()),
  checkId(body('projectId').optional()),
  checkEnum(body('template').optional(), Object.keys(NOTIFICATION_TEMPLATES)),
];
