import { ROLES } from '@kwitek/common';
import { body, param, query } from 'express-validator';
import { allowNull, checkEnum, checkId, checkIds } from './fields.js';
import { addExpectedValuesRule } from './shared.validation.js';

const MAX_PROJECT_COUNT = 1000;

export const projectIdsRule = checkIds(allowNull(body('projectIds')), MAX_PROJECT_COUNT);

const userIdRules = [checkId(param('userId'))];

export const listMembersRules = [checkId(query('projectId').optional())];
export const updateMemberRules = [
  ...userIdRules,
  ...addExpectedValuesRule([checkEnum(body('role').optional(), ROLES), projectIdsRule]),
];
export const removeMemberRules = [...userIdRules, checkId(query('successorId').optional())];
export const leavePanelRules = [checkId(query('panelId').optional())];
