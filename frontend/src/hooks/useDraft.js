import { cloneDeep } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectMembership } from '../store/auth/session.slice';
import { draftCleared, draftSaved, selectDraft } from '../store/drafts.slice';

/**
 * Keeps a JSON value under `draftKey` across restarts, for the current account and panel.
 * `initialDraft` is read once per key, so saving a keystroke renders nothing.
 * The key of a typed text starts with `<type>:<targetId>`, which `selectUnsentItems` parses.
 */
export function useDraft(draftKey) {
  const store = useStore();

  return useMemo(() => {
    const membership = selectMembership(store.getState());
    const selectCurrentDraft = (state) => selectDraft(state, membership, draftKey);
    return {
      initialDraft: selectCurrentDraft(store.getState()),
      selectCurrentDraft,
      // `draft` is cloned because Redux freezes its state, while react-hook-form mutates its values.
      saveDraft(draft) {
        store.dispatch(draftSaved({ membership, draftKey, draft: cloneDeep(draft) }));
      },
      clearDraft() {
        store.dispatch(draftCleared({ membership, draftKey }));
      },
    };
  }, [draftKey, store]);
}
