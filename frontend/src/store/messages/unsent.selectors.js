// An unsent item is a queued message or a draft with text or files:
// `{id, type, panelId, targetId, targetName?, text, files, isInternal?, signOff?, status, error?, draftKey?}`.
// `type` is a key of the `network.unsent.types` texts. `status` is `pending`, `failed` or `draft`.
import { createSelector } from '@reduxjs/toolkit';
import { compact, pick } from 'es-toolkit';
import { selectExpiredUserId, selectUserId } from '../auth/session.slice';
import { isDiscarded } from './offlineQueue.slice';

function buildMessageItem({ id, threadType, panelId, threadId, deliveryStatus, files = [], ...message }) {
  const details = pick(message, ['targetName', 'text', 'isInternal', 'signOff', 'error']);
  return { id, type: threadType, panelId, targetId: threadId, status: deliveryStatus, files, ...details };
}

/** A composer's draft has `content`, and a new ticket's has `title`, `description` and `files`. */
function buildDraftItem([entryKey, { targetName, content, title, description, files = [] }]) {
  const [panelId, ...draftKeyParts] = entryKey.split(':');
  const [type, targetId] = draftKeyParts;
  const text = compact([content?.text, title, description]).join('\n\n').trim();
  return {
    id: entryKey,
    draftKey: draftKeyParts.join(':'),
    type,
    panelId,
    targetId,
    targetName,
    text,
    files: content?.files ?? files,
    isInternal: content?.isInternal,
    status: 'draft',
  };
}

/** A user who lost their last panel cannot sign in, but still owns their unsent items. */
export function selectUnsentOwnerId(state) {
  return selectUserId(state) ?? selectExpiredUserId(state);
}

/** Selects the user's unsent items in all panels, including those whose target or panel is gone. */
export const selectUnsentItems = createSelector(
  [(state) => state.offlineQueue.messages, (state) => state.drafts.byUserId, selectUnsentOwnerId],
  (messages, draftsByUserId, userId) => {
    const ownMessages = messages.filter((message) => message.authorId === userId && !isDiscarded(message));
    const draftItems = Object.entries(draftsByUserId[userId] ?? {}).map(buildDraftItem);
    return [
      ...ownMessages.map(buildMessageItem),
      ...draftItems.filter(({ text, files }) => text !== '' || files.length > 0),
    ];
  },
);

export function selectUnsentCount(state) {
  return selectUnsentItems(state).length;
}
