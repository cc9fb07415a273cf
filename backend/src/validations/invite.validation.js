import { ROLES } from '@kwitek/common';
import { body, param, query } from 'express-validator';
import { checkEmail, checkEnum, checkId, checkIds, splitCommaList } from './fields.js';
import { projectIdsRule } from './member.validation.js';
import { idempotencyKeyRule } from './shared.validation.js';

const MAX_REVOKED_PROJECT_COUNT = 100;

const inviteIdRules = [checkId(param('inviteId'))];

export const createInviteRules = [
  checkEmail(body('email')),
  checkEnum(body('role'), ROLES),
  projectIdsRule,
  idempotencyKeyRule,
];

export const resendInviteRules = [...inviteIdRules, idempotencyKeyRule];

export const revokeInviteRules = [
  ...inviteIdRules,
  checkIds(splitCommaList(query('projectIds').optional()), MAX_REVOKED_PROJECT_COUNT),
];
