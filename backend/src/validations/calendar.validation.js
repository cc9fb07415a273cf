import { query } from 'express-validator';
import { checkId, checkInstant } from './fields.js';
import { selectOptionalQuery } from './optionalFields.js';

export const listCalendarItemsRules = [
  checkInstant(query('from')),
  checkInstant(query('to')),
  checkId(selectOptionalQuery('projectId')),
];
