import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkBoolean, checkEnum, checkId } from './fields.js';
import { readOptionalField } from './optionalFields.js';

export const updateNotificationRules = [checkId(param('notificationId')), checkBoolean(body('read'))];

export const markNotificationsReadRules = [
  checkId(readOptionalField('targetId')),
  checkId(readOptionalField('projectId')),
  checkEnum(readOptionalField('template'), Object.keys(NOTIFICATION_TEMPLATES)),
];
