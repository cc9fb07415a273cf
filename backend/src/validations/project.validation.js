import { TEXT_RULES } from '@kwitek/common';
import { body } from 'express-validator';
import {
  checkBoolean,
  checkId,
  checkIds,
  checkMediaUrl,
  checkQueryBoolean,
  checkString,
  checkText,
} from './fields.js';
import { readNullableField, readOptionalField, readOptionalQuery } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, projectIdRules } from './shared.validation.js';

const MAX_CLIENT_COUNT = 1000;

const optionalFieldRules = [
  checkId(readOptionalField('workspaceId')),
  checkMediaUrl(readNullableField('coverUrl')),
  checkIds(readOptionalField('clientIds'), MAX_CLIENT_COUNT),
];

export const listProjectsRules = [
  checkId(readOptionalQuery('workspaceId')),
  checkQueryBoolean(readOptionalQuery('archived')),
];

export const createProjectRules = [
  checkText(body('name'), TEXT_RULES.projectName),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

export const updateProjectRules = [
  ...projectIdRules,
  ...addExpectedValuesRule([
    checkText(readOptionalField('name'), TEXT_RULES.projectName),
    checkBoolean(readOptionalField('archived')),
    ...optionalFieldRules,
  ]),
];

export const projectNotificationSettingsRules = [...projectIdRules, checkBoolean(body('isMuted'))];

export const deleteProjectRules = [...projectIdRules, checkString(readOptionalQuery('confirmName'))];
