import { ROLES } from '@kwitek/common';
import { param } from 'express-validator';
import { checkEnum, checkId, checkIds } from './fields.js';
import { selectNullableBody, selectOptionalBody, selectOptionalQuery } from './optionalFields.js';
import { addExpectedValuesRule } from './shared.validation.js';

const MAX_PROJECT_COUNT = 1000;

export const projectIdsRule = checkIds(selectNullableBody('projectIds'), MAX_PROJECT_COUNT);

const userIdRules = [checkId(param('userId'))];

export const listMembersRules = [checkId(selectOptionalQuery('projectId'))];
export const updateMemberRules = [
  ...userIdRules,
  ...addExpectedValuesRule([checkEnum(selectOptionalBody('role'), ROLES), projectIdsRule]),
];
export const removeMemberRules = [...userIdRules, checkId(selectOptionalQuery('successorId'))];
export const leavePanelRules = [checkId(selectOptionalQuery('panelId'))];
