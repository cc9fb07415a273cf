import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { isBefore } from 'date-fns/isBefore';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

const DEFAULT_DUE_HOUR = 17;

export function isTicketOverdue({ dueAt, status }, now) {
  return dueAt !== null && OPEN_TICKET_STATUSES.includes(status) && isBefore(dueAt, now);
}

/** After `DEFAULT_DUE_HOUR`, `today` is the day's last minute, so that it is not overdue at once. */
export function getDueDatePresets(now) {
  const dueToday = setHours(startOfDay(now), DEFAULT_DUE_HOUR);
  return {
    today: isBefore(now, dueToday) ? dueToday : startOfMinute(endOfDay(now)),
    tomorrow: addDays(dueToday, 1),
    nextWeek: addWeeks(dueToday, 1),
  };
}

export function getDefaultDueDate() {
  return getDueDatePresets(new Date()).tomorrow;
}
