import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { partition, sortBy } from 'es-toolkit';

const MAX_GROUP_GAP_MINUTES = 10;

/** A queued message and its stored record share `idempotencyKey`, so their row stays mounted on delivery. */
export function getMessageKey({ authorId, idempotencyKey, id }) {
  return `${authorId}:${idempotencyKey ?? id}`;
}

/**
 * Merges a ticket's `comments` and `changes` of status and other fields, both newest first, into one list, oldest first.
 * Unsent comments come last, because their `createdAt` is from the phone's clock.
 */
export function buildActivityItems({ comments, changes, hasOlderComments }) {
  const commentItems = comments.map((comment) => ({
    key: getMessageKey(comment),
    at: comment.createdAt,
    comment,
  }));
  const [unsentItems, storedItems] = partition(
    commentItems.reverse(),
    ({ comment }) => comment.deliveryStatus,
  );
  const changeItems = changes
    .filter(({ at }) => !hasOlderComments || at >= storedItems[0]?.at)
    .map((change) => ({ key: change.id, at: change.at, change }))
    .reverse();

  return [...sortBy([...changeItems, ...storedItems], ['at']), ...unsentItems];
}

function isSameGroup(olderMessage, newerMessage) {
  if (!olderMessage || !newerMessage) return false;
  return (
    olderMessage.authorId === newerMessage.authorId &&
    isSameDay(olderMessage.createdAt, newerMessage.createdAt) &&
    differenceInMinutes(newerMessage.createdAt, olderMessage.createdAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** `messages` and the result are newest first. A group is a run of one author's messages close in time. */
export function buildChatItems(messages) {
  return messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    return {
      key: getMessageKey(message),
      message,
      isFirstOfDay: !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt),
      isFirstOfGroup: !isSameGroup(olderMessage, message),
      isLastOfGroup: !isSameGroup(message, messages[index - 1]),
    };
  });
}
