import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { normalizePermission } from './permissionStatus';

const JPEG_QUALITY = 0.85;

let hasRequestedCameraPermission = false;

function getAssets(pickerResult) {
  return pickerResult?.assets ?? [];
}

/** Passes the upright, optionally resized image to `readImage`, then frees its native memory. */
async function renderImage(uri, size, readImage) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    if (size) context.resize(size);
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

export const photoPicker = {
  async getCameraPermission() {
    const permission = await ImagePicker.getCameraPermissionsAsync();
    // Android's "Only this time" grant ends with the process, and the next launch reads it as `denied`.
    return hasRequestedCameraPermission ? permission : normalizePermission(permission);
  },

  requestCameraPermission() {
    hasRequestedCameraPermission = true;
    return ImagePicker.requestCameraPermissionsAsync();
  },

  async launchCamera() {
    return getAssets(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  /** Only recording a video needs the microphone permission, so the camera takes photos only. */
  async launchGallery({ limit, includesVideos }) {
    const mediaTypes = includesVideos ? ['images', 'videos'] : ['images'];
    const options = { mediaTypes, allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return getAssets(await ImagePicker.launchImageLibraryAsync(options));
  },

  /** Returns the selection that was made while Android had destroyed the activity. */
  async getPendingAssets() {
    return getAssets(await ImagePicker.getPendingResultAsync());
  },

  getImageSize: (uri) => renderImage(uri, null, ({ width, height }) => ({ width, height })),

  getFileSize: async (uri) => new File(uri).size,

  /** `format` is `'jpeg'` or `'png'`; `size` is `{width}` or `{height}`. Resolves to the new file's URI. */
  async convertImage(uri, { format, size }) {
    const savedImage = await renderImage(uri, size, (image) =>
      image.saveAsync({ format, compress: JPEG_QUALITY }),
    );
    return savedImage.uri;
  },
};
