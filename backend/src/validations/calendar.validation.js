import { query } from 'express-validator';
import { checkId, checkInstant, checkOptionalQuery } from './fields.js';

export const listCalendarItemsRules = [
  checkInstant(query('from')),
  checkInstant(query('to')),
  checkOptionalQuery('projectId', checkId),
];
