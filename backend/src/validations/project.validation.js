import { TEXT_RULES } from '@kwitek/common';
import { body, query } from 'express-validator';
import {
  allowNull,
  checkBoolean,
  checkId,
  checkIds,
  checkMediaUrl,
  checkQueryBoolean,
  checkString,
  checkText,
} from './fields.js';
import { addExpectedValuesRule, idempotencyKeyRule, projectIdRules } from './shared.validation.js';

const MAX_CLIENT_COUNT = 1000;

const optionalFieldRules = [
  checkId(body('workspaceId').optional()),
  checkMediaUrl(allowNull(body('coverUrl'))),
  checkIds(body('clientIds').optional(), MAX_CLIENT_COUNT),
];

export const listProjectsRules = [
  checkId(query('workspaceId').optional()),
  checkQueryBoolean(query('archived').optional()),
];

export const createProjectRules = [
  checkText(body('name'), TEXT_RULES.projectName),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

export const updateProjectRules = [
  ...projectIdRules,
  ...addExpectedValuesRule([
    checkText(body('name').optional(), TEXT_RULES.projectName),
    checkBoolean(body('archived').optional()),
    ...optionalFieldRules,
  ]),
];

export const projectNotificationSettingsRules = [...projectIdRules, checkBoolean(body('isMuted'))];

export const deleteProjectRules = [...projectIdRules, checkString(query('confirmName').optional())];
