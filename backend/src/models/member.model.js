/** `userIds` must be distinct. */
export async function areMembersWithRole(connection, { panelId, userIds, roles }) {
  const members = await connection('memberships')
    .where({ panelId })
    .whereIn('userId', userIds)
    .whereIn('role', roles)
    .select('id');
  return members.length === userIds.length;
}
