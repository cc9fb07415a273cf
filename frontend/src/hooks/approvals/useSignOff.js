import { canSignOffTickets } from '@kwitek/common';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDraft } from '../useDraft';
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
 * what is not fixed. That flag is a draft, so that it is restored together with the composer's text.
 */
export function useSignOff(ticket, comments) {
  const membership = useMembership();
  const { selectCurrentDraft, saveDraft, clearDraft } = useDraft(`dispute:${ticket.id}`);
  const isDisputing = Boolean(useSelector(selectCurrentDraft));
  const isAwaited =
    ticket.status === 'done' &&
    canSignOffTickets(membership) &&
    !hasSignedOff(membership.userId, ticket, comments);

  useEffect(() => {
    if (isDisputing && !isAwaited) clearDraft();
  }, [clearDraft, isAwaited, isDisputing]);

  return { isAwaited, isDisputing, startDispute: () => saveDraft(true), cancelDispute: clearDraft };
}
