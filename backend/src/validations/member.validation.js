import { ROLES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { allowNull, checkEnum, checkId, checkIds, checkOptionalQuery } from './fields.js';
import { addExpectedValuesRule } from './shared.validation.js';

const MAX_PROJECT_COUNT = 1000;

export const projectIdsRule = checkIds(allowNull(body('projectIds')), MAX_PROJECT_COUNT);

const userIdRules = [checkId(param('userId'))];

export const listMembersRules = [checkOptionalQuery('projectId', checkId)];
export const updateMemberRules = [
  ...userIdRules,
  ...addExpectedValuesRule([checkEnum(body('role').optional(), ROLES), projectIdsRule]),
];
export const removeMemberRules = [...userIdRules, checkOptionalQuery('successorId', checkId)];
export const leavePanelRules = [checkOptionalQuery('panelId', checkId)];
