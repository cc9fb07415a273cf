import { isStaff } from '@kwitek/common';
import { useListMembersQuery } from '../../api/member.api';

/** Returns the people who can be assigned a ticket, and the `query` that loads them. */
export function useStaff() {
  const query = useListMembersQuery();
  return { query, staff: query.data?.filter(isStaff).map(({ user }) => user) ?? [] };
}
