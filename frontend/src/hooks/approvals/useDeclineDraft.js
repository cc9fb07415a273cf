import { useDraft } from '../useDraft';

/** Holds the typed reason for declining one approval. As an unsent item, its target is the ticket. */
export function useDeclineDraft(approval) {
  return useDraft(`declineReason:${approval.ticketId}:${approval.id}`);
}
