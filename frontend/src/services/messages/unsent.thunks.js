import { selectUserId } from '../../store/auth/session.slice';
import { draftCleared } from '../../store/drafts.slice';
import { messageDiscarded } from '../../store/messages/offlineQueue.slice';

/** Takes an item of `selectUnsentItems`. */
export function discardUnsentItem({ id, type, panelId, targetId, status }) {
  return (dispatch, getState) => {
    const membership = { userId: selectUserId(getState()), panelId };
    dispatch(
      status === 'draft'
        ? draftCleared({ membership, draftKey: `${type}:${targetId}` })
        : messageDiscarded(id),
    );
  };
}
