import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkBoolean, checkEnum, checkId } from './fields.js';
import { selectOptionalBody } from './optionalFields.js';

export const updateNotificationRules = [checkId(param('notificationId')), checkBoolean(body('read'))];

export const markNotificationsReadRules = [
  checkId(selectOptionalBody('targetId')),
  checkId(selectOptionalBody('projectId')),
  checkEnum(selectOptionalBody('template'), Object.keys(NOTIFICATION_TEMPLATES)),
];
