import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { partition, sortBy } from 'es-toolkit';

const MAX_GROUP_GAP_MINUTES = 10;

/** A queued message and its stored record share `idempotencyKey`, so their row stays mounted on delivery. */
export function getMessageKey({ authorId, idempotencyKey, id }) {
  return `${authorId}:${idempotencyKey ?? id}`;
}

/**
 * Merges a ticket's `comments`, `approvals` and `changes` of status and other fields, all newest first, and its
 * ended `meetings` into one list, oldest first. A pending approval is listed even if the comments around it are
 * not loaded. Unsent comments come last, because their `createdAt` is from the phone's clock.
 */
export function buildActivityItems({ comments, changes, approvals = [], meetings = [], hasOlderComments }) {
  const commentItems = comments.map((comment) => ({
    key: getMessageKey(comment),
    at: comment.createdAt,
    comment,
  }));
  const [unsentItems, storedItems] = partition(
    commentItems.reverse(),
    ({ comment }) => comment.deliveryStatus,
  );
  const isInLoadedRange = ({ at }) => !hasOlderComments || at >= storedItems[0]?.at;
  const changeItems = changes
    .filter(isInLoadedRange)
    .map((change) => ({ key: change.id, at: change.at, change }))
    .reverse();
  const approvalItems = approvals
    .map((approval) => ({ key: approval.id, at: approval.createdAt, approval }))
    .filter((item) => item.approval.status === 'pending' || isInLoadedRange({ at: item.approval.decidedAt }));
  const meetingItems = meetings
    .map((meeting) => ({ key: meeting.id, at: meeting.startAt, meeting }))
    .filter(isInLoadedRange);

  return [
    ...sortBy([...changeItems, ...approvalItems, ...meetingItems, ...storedItems], ['at']),
    ...unsentItems,
  ];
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
