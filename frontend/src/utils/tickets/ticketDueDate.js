import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { isBefore } from 'date-fns/isBefore';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

const DEFAULT_DUE_HOUR = 17;

export function isTicketOverdue({ dueAt, status }, now) {
  return dueAt !== null && OPEN_TICKET_STATUSES.includes(status) && isBefore(dueAt, now);
}

export function getDefaultDueDate() {
  return setHours(startOfTomorrow(), DEFAULT_DUE_HOUR);
}
