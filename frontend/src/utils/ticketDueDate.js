import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { isBefore, setHours, startOfTomorrow } from 'date-fns';

const DEFAULT_DUE_HOUR = 17;

export function isTicketOverdue({ dueAt, status }, now) {
  return dueAt !== null && OPEN_TICKET_STATUSES.includes(status) && isBefore(dueAt, now);
}

export function getDefaultDueDate() {
  return setHours(startOfTomorrow(), DEFAULT_DUE_HOUR);
}
