import { groupBy } from 'es-toolkit';
import { CALENDAR_APPEARANCE } from '../../constants/calendarAppearance';
import { formatTicketName } from '../ticketName';

export function isMeetingEntry(entry) {
  return entry.item.type === 'meeting';
}

export function getItemTitle(item) {
  return item.type === 'ticket' ? formatTicketName(item) : item.title;
}

export function isItemDeclined(item) {
  return item.rsvpStatus === 'declined';
}

/** Returns `closed`, `done`, `declined`, `overdue`, or null for an item in none of these states. */
export function getItemState(item, now) {
  if (item.type === 'meeting') return isItemDeclined(item) ? 'declined' : null;
  if (item.isDone) return item.type === 'goal' ? 'done' : 'closed';
  return new Date(item.startAt) < now ? 'overdue' : null;
}

export function isItemDimmed(item) {
  return item.isDone || isItemDeclined(item);
}

/** Returns `{type, items, isDimmed}` for each item type among a day's `entries`. */
export function summarizeEntries(entries) {
  const itemsByType = groupBy(
    entries.map((entry) => entry.item),
    (item) => item.type,
  );

  return Object.keys(CALENDAR_APPEARANCE)
    .filter((type) => type in itemsByType)
    .map((type) => ({ type, items: itemsByType[type], isDimmed: itemsByType[type].every(isItemDimmed) }));
}

/** Returns the arguments of `navigation.navigate` that open the item. */
export function getItemRoute({ type, id, projectId }) {
  if (type === 'meeting') return ['MeetingDetail', { meetingId: id }];
  if (type === 'ticket') return ['TicketDetail', { ticketId: id }];
  return ['ProjectDetail', { projectId, tab: 'goals' }];
}
