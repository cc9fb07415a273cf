import { query } from 'express-validator';
import { checkId, checkInstant } from './fields.js';
import { readOptionalQuery } from './optionalFields.js';

export const listCalendarItemsRules = [
  checkInstant(query('from')),
  checkInstant(query('to')),
  checkId(readOptionalQuery('projectId')),
];
