import { isStaff } from '@kwitek/common';

/** Returns whether `ticket` awaits the party that `membership` belongs to. */
export function isAwaitingMember(ticket, membership) {
  return ticket.awaitingParty === (isStaff(membership) ? 'staff' : 'client');
}
