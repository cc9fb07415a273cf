import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { listItems, readBody, updateTestProject, uploadTestFile } from '../helpers/records.js';
import { createTestRelease, getReleaseFilePath, updateTestRelease } from '../helpers/releases.js';
import { connectTestSocket } from '../helpers/sockets.js';
import { listStoredFileNames, serverUrl } from '../helpers/testServer.js';
import { cancelDownloadAfter } from '../helpers/transfers.js';

const FILE_LIMIT_BYTES = 100 * 1024 * 1024;

async function createPanelWithRelease(fileOptions) {
  const panel = await createTestPanel();
  const files = [await uploadTestFile(panel.admin, fileOptions)];
  const release = await createTestRelease(panel.admin, panel.project, { files });
  return { ...panel, release, filePath: getReleaseFilePath(release) };
}

function listDownloads(admin, release) {
  return listItems(admin, `/releases/${release.id}/downloads`);
}

test('serves a file of exactly 100 MB byte for byte under its original name', async () => {
  const name = 'Zażółć Отчёт #1.pdf';
  const content = randomBytes(FILE_LIMIT_BYTES);
  const { client, filePath } = await createPanelWithRelease({ name, content });

  const response = await client.get(filePath);

  const [, encodedName] = response.headers['content-disposition'].match(
    /^attachment;.*filename\*=UTF-8''(.+)$/,
  );
  assert.equal(decodeURIComponent(encodedName), name);
  assert.ok(response.body.equals(content));
});

test('returns 413 for one byte more and leaves nothing on disk', async () => {
  const { admin } = await createTestPanel();
  const previousFileNames = await listStoredFileNames();

  const response = await admin
    .post('/media?mediaType=file')
    .attach('file', Buffer.alloc(FILE_LIMIT_BYTES + 1), 'Build.zip');

  assert.deepEqual([response.status, response.body.code], [413, 'file_too_large']);
  assert.deepEqual(await listStoredFileNames(), previousFileNames);
});

for (const name of ['50% off?.html', 'Say "yes"; a+b.txt', '.env']) {
  test(`serves ${name} as a binary attachment`, async () => {
    const { client, release } = await createPanelWithRelease({ name });

    const response = await client.get(getReleaseFilePath(release, name));

    assert.deepEqual([response.type, response.body.toString()], ['application/octet-stream', 'handbook']);
  });
}

for (const [name, expectedHeader] of [
  ['a.txt"; filename="b.exe', 'attachment; filename="a.txt\\"; filename=\\"b.exe"'],
  ['a\r\nSet-Cookie: b=c', 'attachment; filename="a__Set-Cookie: b=c"'],
]) {
  test(`keeps the name ${JSON.stringify(name)} inside one header parameter`, async () => {
    const { client, filePath } = await createPanelWithRelease({ name });

    const response = await client.get(filePath);

    assert.equal(response.headers['content-disposition'], expectedHeader);
  });
}

test('records every download of a client', async () => {
  const { admin, client, release, filePath } = await createPanelWithRelease();

  await client.get(filePath);
  await client.get(filePath).set('Range', 'bytes=1-');

  const downloads = await listDownloads(admin, release);
  assert.deepEqual(
    downloads.map(({ user, fileName }) => `${user.name}: ${fileName}`),
    ['Anna: Handbook.pdf', 'Anna: Handbook.pdf'],
  );
});

test('does not record a download that is cancelled at 1 MB of 57', async () => {
  const content = Buffer.alloc(57 * 1024 ** 2);
  const { admin, client, release, filePath } = await createPanelWithRelease({ content });

  await cancelDownloadAfter(serverUrl + filePath, client, 1024 ** 2);

  // A whole download takes longer than the server would need to finish the cancelled one.
  await readBody(admin.get(filePath));
  assert.deepEqual(await listDownloads(admin, release), []);
});

for (const headers of [{ Range: 'bytes=1-' }, { 'If-None-Match': '*' }]) {
  test(`sends the whole file despite ${Object.keys(headers)}`, async () => {
    const { client, filePath } = await createPanelWithRelease();

    const { status, body } = await client.get(filePath).set(headers);

    assert.deepEqual([status, body.toString()], [200, 'handbook']);
  });
}

test('records the download of an empty file', async () => {
  const { admin, client, release, filePath } = await createPanelWithRelease({ content: Buffer.alloc(0) });

  await readBody(client.get(filePath));

  assert.equal((await listDownloads(admin, release)).length, 1);
});

test('does not count the download of a file that was replaced under the same name', async () => {
  const { admin, client, release, filePath } = await createPanelWithRelease();
  await readBody(client.get(filePath));

  const { downloaders, hasDownloads } = await updateTestRelease(admin, release, {
    files: [await uploadTestFile(admin)],
  });

  const [{ fileNames, lastDownloadedAt }] = downloaders;
  assert.deepEqual([fileNames, lastDownloadedAt, hasDownloads], [[], null, true]);
});

test('notifies clients of a replaced file, and not of a new title', async () => {
  const { admin, client, release } = await createPanelWithRelease();

  await updateTestRelease(admin, release, { title: 'Version 1.1', files: release.files });
  await updateTestRelease(admin, release, { files: [await uploadTestFile(admin)] });

  assert.deepEqual(
    (await listNotifications(client, 'release')).map(({ text }) => text),
    ['Olga updated the files of a release in Website', 'Olga published a release in Website'],
  );
});

test('does not record downloads of staff', async () => {
  const { admin, team, release, filePath } = await createPanelWithRelease();

  await readBody(admin.get(filePath));
  await readBody(team.get(filePath));

  assert.deepEqual(await listDownloads(admin, release), []);
});

test('does not record a HEAD request', async () => {
  const { admin, client, release, filePath } = await createPanelWithRelease();

  await readBody(client.head(filePath));

  assert.deepEqual(await listDownloads(admin, release), []);
});

test('returns 404 and records nothing for an unknown file name', async () => {
  const { admin, client, release } = await createPanelWithRelease();

  const response = await client.get(getReleaseFilePath(release, 'Missing.pdf'));

  assert.equal(response.status, 404);
  assert.deepEqual(await listDownloads(admin, release), []);
});

for (const query of ['', '?variant=thumbnail']) {
  test(`returns 404 to a client for a release file at /media/:id${query}`, async () => {
    const { client, release } = await createPanelWithRelease();

    const response = await client.get(release.files[0].url + query);

    assert.equal(response.status, 404);
  });
}

test('does not let a client attach a release file to a chat message', async () => {
  const { client, project, release } = await createPanelWithRelease();

  const response = await client
    .post(`/projects/${project.id}/messages`)
    .send({ photoUrl: release.files[0].url });

  assert.deepEqual(response.body.fields, { photoUrl: { code: 'unavailable' } });
});

test('serves and records a download from an archived project', async () => {
  const { admin, client, project, release, filePath } = await createPanelWithRelease();
  await updateTestProject(admin, project, { archived: true });

  await readBody(client.get(filePath));

  assert.equal((await listDownloads(admin, release)).length, 1);
});

test('lists who downloaded, then the clients who have not', async () => {
  const { panelId, admin, project, release, filePath } = await createPanelWithRelease();
  const secondClient = await createTestMember(panelId, 'client', { name: 'Piotr', projectIds: [project.id] });
  await secondClient.get(filePath);
  await secondClient.get(filePath);

  const { downloaders } = await readBody(admin.get(`/releases/${release.id}`));

  const [lastDownload] = await listDownloads(admin, release);
  assert.deepEqual(
    downloaders.map(({ user, ...downloader }) => ({ name: user.name, ...downloader })),
    [
      { name: 'Piotr', fileNames: ['Handbook.pdf'], lastDownloadedAt: lastDownload.at },
      { name: 'Anna', fileNames: [], lastDownloadedAt: null },
    ],
  );
});

test('keeps a downloader who has left the project', async () => {
  const { admin, client, project, filePath } = await createPanelWithRelease();
  await client.get(filePath);
  await updateTestProject(admin, project, { clientIds: [] });

  const [{ downloaders }] = await listItems(admin, `/projects/${project.id}/releases`);

  assert.equal(downloaders[0].user.id, client.id);
});

test('hides downloaders from a team member', async () => {
  const { team, project, release } = await createPanelWithRelease();

  const [listedRelease] = await listItems(team, `/projects/${project.id}/releases`);

  assert.equal('downloaders' in listedRelease, false);
  assert.equal((await team.get(`/releases/${release.id}/downloads`)).status, 403);
});

test('publishes a download to admins only', async () => {
  const { admin, team, client, project, release, filePath } = await createPanelWithRelease();
  const adminSocket = await connectTestSocket(admin);
  const teamSocket = await connectTestSocket(team);

  await client.get(filePath);

  assert.deepEqual(await adminSocket.readPayloads('resource.changed'), [
    { resource: 'release', id: release.id, projectId: project.id },
  ]);
  assert.deepEqual(await teamSocket.readFrames(), []);
});
