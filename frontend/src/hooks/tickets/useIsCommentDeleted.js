import { commentApi } from '../../api/comment.api';
import { getPageItems } from '../../api/lists';

/** Returns whether the cached thread lacks `comment`, although its pages reach back to that comment's time. */
export function useIsCommentDeleted({ id, ticketId, createdAt }) {
  const { currentData, hasNextPage } = commentApi.endpoints.listComments.useInfiniteQueryState(ticketId);
  const comments = getPageItems(currentData);
  if (!currentData || comments.some((comment) => comment.id === id)) return false;
  return !hasNextPage || comments.some((comment) => comment.createdAt < createdAt);
}
