import { TEXT_RULES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkBoolean, checkId, checkInstant, checkNullableText, checkText } from './fields.js';
import { selectOptionalBody } from './optionalFields.js';
import { addExpectedValuesRule, idempotencyKeyRule, projectIdRules } from './shared.validation.js';

const optionalFieldRules = [
  checkNullableText('description', TEXT_RULES.description),
  checkBoolean(selectOptionalBody('done')),
];

export const goalIdRules = [checkId(param('goalId'))];

export const createGoalRules = [
  ...projectIdRules,
  checkText(body('title'), TEXT_RULES.title),
  checkInstant(body('deadline')),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

export const updateGoalRules = [
  ...goalIdRules,
  ...addExpectedValuesRule([
    checkText(selectOptionalBody('title'), TEXT_RULES.title),
    checkInstant(selectOptionalBody('deadline')),
    ...optionalFieldRules,
  ]),
];
