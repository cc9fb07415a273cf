import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { clickButton } from '../../helpers/controls.js';
import { createTestPanel, renderImage } from '../../helpers/index.js';
import { openProject } from '../../helpers/tickets.js';

/** A portrait photo as a camera stores it: 4000 x 3000, with EXIF orientation 6 (rotate 90° clockwise). */
async function createRotatedPhoto() {
  const image = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } });
  const buffer = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  return { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer };
}

/** Runs in the page. Measures the upload there, because the server would also rotate and resize it. */
function recordUploadedImageSize() {
  const { fileTransfer, photoPicker } = window.kwitekDevice.services;
  const { uploadFile } = fileTransfer;
  fileTransfer.uploadFile = async (upload) => {
    window.uploadedImageSize = await photoPicker.getImageSize(upload.file.uri);
    return uploadFile(upload);
  };
}

async function openPhotoSources(cameraPermission) {
  const { client } = await createTestPanel();
  const phone = await openProject(client);
  await phone.setPermission('camera', cameraPermission);
  await clickButton(phone.page, 'New ticket');
  await clickButton(phone.page, 'Attach a photo or file');
  return phone;
}

test('uploads a rotated 4000 px photo upright at 2048 px', async () => {
  const { page, pickFiles } = await openPhotoSources('undetermined');
  await page.evaluate(recordUploadedImageSize);

  await pickFiles(page.getByText('Take a photo'), [await createRotatedPhoto()]);

  const sizeHandle = await page.waitForFunction(() => window.uploadedImageSize);
  assert.deepEqual(await sizeHandle.jsonValue(), { width: 1536, height: 2048 });
});

test('offers only the gallery when camera permission is denied', async () => {
  const { page } = await openPhotoSources('denied');

  await page.getByText('Choose from gallery').waitFor();
  assert.equal(await page.getByText('Take a photo').count(), 0);
});

test('opens an attached photo on a tap at its centre', async () => {
  const { page, pickFiles } = await openPhotoSources('granted');
  await pickFiles(page.getByText('Choose from gallery'), [await renderImage('brokenCheckout')]);

  // Playwright taps the centre, and fails if another control covers that point.
  await page.getByRole('button', { name: 'Open photo 1 of 1' }).tap();

  await page.getByRole('dialog', { name: 'Photo' }).waitFor();
});
