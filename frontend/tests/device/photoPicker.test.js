const ASKABLE_DENIAL = { status: 'denied', granted: false, canAskAgain: true };
const PERMANENT_DENIAL = { ...ASKABLE_DENIAL, canAskAgain: false };

/** Loads the wrapper as a new app process does, on a system that returns `permission`. */
function loadPhotoPicker(permission) {
  jest.resetModules();
  jest.doMock('expo-image-manipulator', () => ({}));
  jest.doMock('expo-image-picker', () => ({
    getCameraPermissionsAsync: async () => permission,
    requestCameraPermissionsAsync: async () => permission,
  }));
  return jest.requireActual('../../src/services/device/photoPicker').photoPicker;
}

test('reports an expired one-time camera grant as undetermined', async () => {
  const photoPicker = loadPhotoPicker(ASKABLE_DENIAL);

  expect(await photoPicker.getCameraPermission()).toMatchObject({ status: 'undetermined' });
});

test('reports the camera as denied after a denied request', async () => {
  const photoPicker = loadPhotoPicker(ASKABLE_DENIAL);

  await photoPicker.requestCameraPermission();

  expect(await photoPicker.getCameraPermission()).toMatchObject({ status: 'denied' });
});

test('reports a permanent camera denial as denied at launch', async () => {
  const photoPicker = loadPhotoPicker(PERMANENT_DENIAL);

  expect(await photoPicker.getCameraPermission()).toMatchObject({ status: 'denied' });
});
