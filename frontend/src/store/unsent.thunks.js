import { draftCleared } from './drafts.slice';
import { messageDequeued } from './offlineQueue.slice';
import { selectUserId } from './session.slice';

/** Takes an item of `selectUnsentItems`. */
export function discardUnsentItem({ id, type, panelId, targetId, status }) {
  return (dispatch, getState) => {
    const membership = { userId: selectUserId(getState()), panelId };
    dispatch(
      status === 'draft'
        ? draftCleared({ membership, draftKey: `${type}:${targetId}` })
        : messageDequeued(id),
    );
  };
}
