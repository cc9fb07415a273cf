import { CLOSED_TICKET_STATUSES } from '@kwitek/common';

/**
 * Returns who must act on a ticket after `event`: `staff`, `client` or null. The first matching rule wins.
 * `hasClient` says that the ticket's project has a client. An internal note is not an event.
 *
 * An event has those of these fields that apply to it:
 * - `isFromClient`: a client created the ticket or commented.
 * - `isComment`, `isQuestion`: a public comment, and whether it was sent as a question.
 * - `fromStatus`, `toStatus`: a status change.
 * - `isDismissal`: staff marked the ticket as needing no reply.
 */
export function computeAwaitingParty({ awaitingParty, hasClient }, event) {
  if (event.isFromClient) return 'staff';
  if (event.isDismissal || CLOSED_TICKET_STATUSES.includes(event.toStatus)) return null;
  if (hasClient && (event.isQuestion || event.toStatus === 'unclear')) return 'client';
  if (awaitingParty === 'staff' && (event.isComment || event.fromStatus === 'new')) return null;
  if (awaitingParty === 'client' && event.fromStatus === 'unclear') return null;
  return awaitingParty;
}

/** Returns the ticket's `{awaitingParty, awaitingSince}` after `event`, which happened at `event.at`. */
export function applyAwaitingEvent(ticket, event) {
  const awaitingParty = computeAwaitingParty(ticket, event);
  if (awaitingParty === ticket.awaitingParty) return { awaitingParty, awaitingSince: ticket.awaitingSince };
  return { awaitingParty, awaitingSince: awaitingParty && event.at };
}

/** `events` are ordered oldest first. */
export function replayAwaitingEvents({ hasClient, ...initialState }, events) {
  return events.reduce((state, event) => applyAwaitingEvent({ ...state, hasClient }, event), initialState);
}
