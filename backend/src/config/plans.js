export const GIGABYTE = 1024 ** 3;

/** `null` is unlimited. `staff` counts admins, team members and open invites for those roles. */
export const PLAN_LIMITS = {
  free: { activeProjects: 5, staff: 10, storageBytes: GIGABYTE },
  pro: { activeProjects: null, staff: null, storageBytes: 100 * GIGABYTE },
};
