import { TEXT_RULES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkId, checkInteger, checkText } from './fields.js';
import { selectOptionalBody } from './optionalFields.js';
import { idempotencyKeyRule } from './shared.validation.js';

const MAX_ORDER = 100_000;

const orderRule = checkInteger(selectOptionalBody('order'), { min: 0, max: MAX_ORDER });

export const workspaceIdRules = [checkId(param('workspaceId'))];

export const createWorkspaceRules = [
  checkText(body('name'), TEXT_RULES.workspaceName),
  orderRule,
  idempotencyKeyRule,
];

export const updateWorkspaceRules = [
  ...workspaceIdRules,
  checkText(selectOptionalBody('name'), TEXT_RULES.workspaceName),
  orderRule,
];
