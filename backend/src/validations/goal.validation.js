import { TEXT_RULES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkBoolean, checkId, checkInstant, checkNullableText, checkText } from './fields.js';
import { addExpectedValuesRule, idempotencyKeyRule, projectIdRules } from './shared.validation.js';

const optionalFieldRules = [
  checkNullableText(body('description'), TEXT_RULES.description),
  checkBoolean(body('done').optional()),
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
    checkText(body('title').optional(), TEXT_RULES.title),
    checkInstant(body('deadline').optional()),
    ...optionalFieldRules,
  ]),
];
