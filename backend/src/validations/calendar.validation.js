import { query } from 'express-validator';
import { checkId, checkInstant } from './fields.js';

export const listCalendarItemsRules = [
  checkInstant(query('from')),
  checkInstant(query('to')),
  checkId(query('projectId').optional()),
];
