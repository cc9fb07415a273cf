import { ROLES } from '@kwitek/common';
import { param } from 'express-validator';
import { checkEnum, checkId, checkIds } from './fields.js';
import { readNullableField, readOptionalField, readOptionalQuery } from './optionalFields.js';
import { addExpectedValuesRule } from './shared.validation.js';

const MAX_PROJECT_COUNT = 1000;

export const projectIdsRule = checkIds(readNullableField('projectIds'), MAX_PROJECT_COUNT);

const userIdRules = [checkId(param('userId'))];

export const listMembersRules = [checkId(readOptionalQuery('projectId'))];
export const updateMemberRules = [
  ...userIdRules,
  ...addExpectedValuesRule([checkEnum(readOptionalField('role'), ROLES), projectIdsRule]),
];
export const removeMemberRules = [...userIdRules, checkId(readOptionalQuery('successorId'))];
export const leavePanelRules = [checkId(readOptionalQuery('panelId'))];
