import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import sharp from 'sharp';
import { db } from '../src/config/database.js';
import { GIGABYTE } from '../src/config/plans.js';
import { createTestPanel } from './helpers/members.js';
import { createTestImage, readBody, uploadTestPhoto } from './helpers/records.js';
import { listStoredFileNames } from './helpers/testServer.js';

async function uploadAndReadMetadata(image, query = {}) {
  const { client } = await createTestPanel();
  const { url } = await uploadTestPhoto(client, image);
  return sharp(await readBody(client.get(url).query(query))).metadata();
}

test('stores a rotated 4000 px photo upright at 2048 px', async () => {
  const image = createTestImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 }).jpeg();

  const { width, height, orientation } = await uploadAndReadMetadata(image);

  assert.deepEqual([width, height, orientation], [1536, 2048, undefined]);
});

test('does not enlarge a small photo', async () => {
  const metadata = await uploadAndReadMetadata(createTestImage({ width: 300, height: 200 }).jpeg());

  assert.deepEqual(pick(metadata, ['width', 'height']), { width: 300, height: 200 });
});

test('strips GPS metadata', async () => {
  const image = createTestImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 13/1 0/1' } });

  const { exif } = await uploadAndReadMetadata(image.jpeg());

  assert.equal(exif, undefined);
});

test('keeps a PNG as PNG although it is named .jpg', async () => {
  const { format } = await uploadAndReadMetadata(createTestImage().png());

  assert.equal(format, 'png');
});

test('serves a thumbnail of 720 px', async () => {
  const image = createTestImage({ width: 2000, height: 1000 }).jpeg();

  const { width } = await uploadAndReadMetadata(image, { variant: 'thumbnail' });

  assert.equal(width, 720);
});

test("takes a non-ASCII name from the part's file name", async () => {
  const { admin } = await createTestPanel();

  const upload = await readBody(
    admin.post('/media?mediaType=file').attach('file', Buffer.from('x'), 'Zażółć Отчёт.pdf'),
  );

  assert.equal(upload.name, 'Zażółć Отчёт.pdf');
});

for (const [description, createContent] of [
  ['an empty file', () => Buffer.alloc(0)],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a WebP', () => createTestImage().webp().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createTestImage({ width: 900, height: 900 }).jpeg().toBuffer()).subarray(0, 900),
  ],
]) {
  test(`returns 415 and keeps no file for ${description}`, async () => {
    const { client } = await createTestPanel();
    const expectedFileNames = await listStoredFileNames();

    const response = await client.post('/media').attach('file', await createContent(), 'photo.jpg');

    assert.deepEqual([response.status, await listStoredFileNames()], [415, expectedFileNames]);
  });
}

test('refuses a photo over 64 megapixels from its header alone', async () => {
  const { client } = await createTestPanel();
  const content = await createTestImage().jpeg().toBuffer();
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(8001, frameHeaderOffset + 5);
  content.writeUInt16BE(8000, frameHeaderOffset + 7);

  const response = await client.post('/media').attach('file', content, 'photo.jpg');

  assert.deepEqual([response.status, response.body.code], [413, 'image_too_large']);
});

test('rejects a file name of 201 characters', async () => {
  const { admin } = await createTestPanel();

  const response = await admin
    .post('/media?mediaType=file')
    .attach('file', Buffer.from('x'), 'x'.repeat(201));

  assert.deepEqual(response.body.fields, { name: { code: 'too_long', limit: 200 } });
});

test('returns 400 without a file part', async () => {
  const { client } = await createTestPanel();

  const response = await client.post('/media').field('name', 'photo.jpg');

  assert.deepEqual(response.body.fields, { file: { code: 'required' } });
});

test('returns 403 and keeps no file when the storage limit is reached', async () => {
  const { admin, panelId } = await createTestPanel();
  await db('panelStorage').insert({ panelId, usedBytes: GIGABYTE });
  const expectedFileNames = await listStoredFileNames();

  const response = await admin.post('/media?mediaType=file').attach('file', Buffer.from('x'), 'a.txt');

  assert.deepEqual(
    [response.body.code, await listStoredFileNames()],
    ['storage_limit_reached', expectedFileNames],
  );
});
