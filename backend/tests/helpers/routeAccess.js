// Each value maps a caller to the expected result of their request: success, or an error status.
export const OK = 'ok';
export const PUBLIC = {
  anonymous: OK,
  removedMember: OK,
  otherAdmin: OK,
  otherClient: OK,
  client: OK,
  team: OK,
  admin: OK,
};
export const MEMBERS = { ...PUBLIC, anonymous: 401, removedMember: 401 };
export const STAFF = { ...MEMBERS, otherClient: 403, client: 403 };
export const ADMINS = { ...STAFF, team: 403 };
export const PROJECT_MEMBERS = { ...MEMBERS, otherAdmin: 404, otherClient: 404 };
export const PROJECT_ADMIN = { ...PROJECT_MEMBERS, client: 403, team: 403 };
export const PANEL_ADMIN = { ...ADMINS, otherAdmin: 404 };
