/** Android also reports `denied` for a permission that it would prompt for; this makes it `undetermined`. */
export function normalizePermission(permission) {
  const canPrompt = !permission.granted && permission.canAskAgain;
  return canPrompt ? { ...permission, status: 'undetermined' } : permission;
}
