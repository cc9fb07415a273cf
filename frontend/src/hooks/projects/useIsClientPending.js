import { canManagePanel } from '@kwitek/common';
import { useMembership } from '../useMembership';
import { useProjectInvites } from './useProjectInvites';

/** Returns whether `project` has an invite and no client yet. Only an admin can know that. */
export function useIsClientPending(project) {
  const membership = useMembership();
  const isCandidate = canManagePanel(membership) && project.clientIds.length === 0 && !project.archived;
  const invites = useProjectInvites(project.id, { skip: !isCandidate });
  return isCandidate && invites.length > 0;
}
