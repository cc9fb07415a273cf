import { useSelector } from 'react-redux';
import { selectAccount } from '../store/auth/session.slice';

/** Returns `{user, panel, membership, panels}`, or null when signed out. */
export function useAccount() {
  return useSelector(selectAccount);
}
