import { CLOSED_TICKET_STATUSES } from '@kwitek/common';

/** The first matching rule wins. */
function matchAwaitingRule({ awaitingParty, hasClient }, event) {
  if (event.signOff === 'accepted') return awaitingParty;
  if (event.isFromClient) return 'staff';
  if (event.isDismissal) return null;
  if (hasClient && (event.isQuestion || event.toStatus === 'unclear')) return 'client';
  if (awaitingParty === 'staff' && (event.isComment || event.fromStatus === 'new')) return null;
  if (awaitingParty === 'client' && (event.isWithdrawal || event.fromStatus === 'unclear')) return null;
  return awaitingParty;
}

/**
 * Returns who must act on a ticket after `event`: `staff`, `client` or null. An internal note is not an event.
 * `hasClient` says that the ticket's project has a client. `hasPendingApproval` is the state after `event`,
 * except that closing a ticket implies the withdrawal.
 *
 * An event has those of these fields that apply to it:
 * - `isFromClient`: a client created the ticket, commented or answered an approval.
 * - `isComment`, `signOff`: a public comment, and its verdict if it has one.
 * - `isQuestion`: staff sent a comment as a question, or requested an approval.
 * - `isWithdrawal`: an approval was withdrawn.
 * - `fromStatus`, `toStatus`: a status change.
 * - `isDismissal`: staff marked the ticket as needing no reply.
 */
export function computeAwaitingParty(ticket, event) {
  if (CLOSED_TICKET_STATUSES.includes(event.toStatus)) return null;
  return matchAwaitingRule(ticket, event) ?? (ticket.hasPendingApproval ? 'client' : null);
}

/** Returns the ticket's `{awaitingParty, awaitingSince}` after `event`, which happened at `event.at`. */
export function applyAwaitingEvent(ticket, event) {
  const awaitingParty = computeAwaitingParty(ticket, event);
  if (awaitingParty === ticket.awaitingParty) return { awaitingParty, awaitingSince: ticket.awaitingSince };
  return { awaitingParty, awaitingSince: awaitingParty && event.at };
}

/** `events` are ordered oldest first, and each has the `hasPendingApproval` of its time. */
export function replayAwaitingEvents({ hasClient, ...checkpoint }, events) {
  const isObsolete = checkpoint.awaitingParty === 'client' && !hasClient;
  const initialState = isObsolete ? { awaitingParty: null, awaitingSince: null } : checkpoint;
  return events.reduce(
    (state, event) =>
      applyAwaitingEvent({ ...state, hasClient, hasPendingApproval: event.hasPendingApproval }, event),
    initialState,
  );
}
