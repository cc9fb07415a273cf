import { canSignOffTickets } from '@kwitek/common';
import { useState } from 'react';
import { useMembership } from '../useMembership';

/** The ticket's `signOffs` lacks a comment that is still queued, or that is newer than the cached ticket. */
function hasSignedOff(userId, { signOffs = [], updatedAt }, comments) {
  const newerComments = comments.filter(
    ({ deliveryStatus, createdAt }) => deliveryStatus || createdAt > updatedAt,
  );
  return [...signOffs, ...newerComments].some(({ signOff, authorId }) => signOff && authorId === userId);
}

/**
 * `isAwaited` says that the user may still sign off the ticket, and `isDisputing` that they are describing
 * what is not fixed.
 */
export function useSignOff(ticket, comments) {
  const membership = useMembership();
  const [isDisputing, setIsDisputing] = useState(false);
  const isAwaited =
    ticket.status === 'done' &&
    canSignOffTickets(membership) &&
    !hasSignedOff(membership.userId, ticket, comments);
  if (isDisputing && !isAwaited) setIsDisputing(false);

  return { isAwaited, isDisputing, setIsDisputing };
}
