import { ROLES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkEmail, checkEnum, checkId } from './fields.js';
import { projectIdsRule } from './member.validation.js';
import { idempotencyKeyRule } from './shared.validation.js';

export const inviteIdRules = [checkId(param('inviteId'))];

export const createInviteRules = [
  checkEmail(body('email')),
  checkEnum(body('role'), ROLES),
  projectIdsRule,
  idempotencyKeyRule,
];

export const resendInviteRules = [...inviteIdRules, idempotencyKeyRule];
