import { ROLES } from '@kwitek/common';
import { body, param, query } from 'express-validator';
import { allowNull, checkEnum, checkId, checkIds } from './fields.js';

const MAX_PROJECT_COUNT = 1000;

export const projectIdsRule = checkIds(allowNull(body('projectIds')), MAX_PROJECT_COUNT);

export const userIdRules = [checkId(param('userId'))];
export const listMembersRules = [checkId(query('projectId').optional())];
export const updateMemberRules = [...userIdRules, checkEnum(body('role').optional(), ROLES), projectIdsRule];
