import { useListInvitesQuery } from '../../api/invite.api';

/** Lists the unused invites to `projectId`. Requires the admin role, unless `queryOptions` has `skip`. */
export function useProjectInvites(projectId, queryOptions) {
  const { data: invites = [] } = useListInvitesQuery(undefined, queryOptions);
  return invites.filter(({ projectIds }) => projectIds.includes(projectId));
}
