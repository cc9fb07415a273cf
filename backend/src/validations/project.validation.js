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
import { selectNullableBody, selectOptionalBody, selectOptionalQuery } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, projectIdRules } from './shared.validation.js';

const MAX_CLIENT_COUNT = 1000;

const optionalFieldRules = [
  checkId(selectOptionalBody('workspaceId')),
  checkMediaUrl(selectNullableBody('coverUrl')),
  checkIds(selectOptionalBody('clientIds'), MAX_CLIENT_COUNT),
];

export const listProjectsRules = [
  checkId(selectOptionalQuery('workspaceId')),
  checkQueryBoolean(selectOptionalQuery('archived')),
];

export const createProjectRules = [
  checkText(body('name'), TEXT_RULES.projectName),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

export const updateProjectRules = [
  ...projectIdRules,
  ...addExpectedValuesRule([
    checkText(selectOptionalBody('name'), TEXT_RULES.projectName),
    checkBoolean(selectOptionalBody('archived')),
    ...optionalFieldRules,
  ]),
];

export const projectNotificationSettingsRules = [...projectIdRules, checkBoolean(body('isMuted'))];

export const deleteProjectRules = [...projectIdRules, checkString(selectOptionalQuery('confirmName'))];
