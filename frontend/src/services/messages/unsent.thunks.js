import { draftCleared } from '../../store/drafts.slice';
import { messageDiscarded } from '../../store/messages/offlineQueue.slice';
import { selectUnsentOwnerId } from '../../store/messages/unsent.selectors';

/** Takes an item of `selectUnsentItems`. */
export function discardUnsentItem({ id, panelId, draftKey, status }) {
  return (dispatch, getState) => {
    const membership = { userId: selectUnsentOwnerId(getState()), panelId };
    dispatch(status === 'draft' ? draftCleared({ membership, draftKey }) : messageDiscarded(id));
  };
}
