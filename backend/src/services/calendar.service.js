import { addHours } from 'date-fns/addHours';
import { db } from '../config/database.js';
import * as calendarModel from '../models/calendar.model.js';
import { assertValidField } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { assertProjectVisible } from './access.service.js';

const MAX_RANGE_HOURS = 400 * 24;

export async function listCalendarItems(membership, { from, to, projectId }) {
  assertValidField(to > from, 'to', 'end_not_after_start');
  assertValidField(to <= addHours(from, MAX_RANGE_HOURS), 'to', 'invalid');
  if (projectId) await assertProjectVisible(membership, projectId);
  return toSinglePage(await calendarModel.listCalendarItems(db, membership, { from, to, projectId }));
}
