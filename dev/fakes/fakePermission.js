/** A system permission whose prompt is always accepted. As on iOS, a denied one never prompts again. */
export function createFakePermission() {
  let status = 'undetermined';

  async function getPermission() {
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }

  return {
    getPermission,
    requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return getPermission();
    },
    getPermissionStatus: () => status,
    setPermission(newStatus) {
      status = newStatus;
    },
  };
}
