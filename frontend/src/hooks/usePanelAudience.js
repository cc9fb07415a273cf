import { shallowEqual, useSelector } from 'react-redux';
import { selectAccount } from '../store/auth/session.slice';

function selectPanelAudience(state) {
  const account = selectAccount(state);
  const panel = account?.panels.find(({ id }) => id === account.panel.id);
  // An account that 1.0.0 stored has neither flag until it is refetched.
  return { hasTeam: panel?.hasTeam ?? true, hasClients: panel?.hasClients ?? true };
}

/** Returns `{hasTeam, hasClients}`, by which screens omit the controls that the panel has no use for. */
export function usePanelAudience() {
  return useSelector(selectPanelAudience, shallowEqual);
}
