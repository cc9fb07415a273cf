import { useSelector } from 'react-redux';
import { selectMembership } from '../store/auth/session.slice';

/** Returns the `{userId, role, panelId, projectIds}` that the permission predicates take. */
export function useMembership() {
  return useSelector(selectMembership);
}
