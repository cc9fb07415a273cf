import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { listItems, readBody, uploadTestFile } from '../helpers/records.js';
import { createTestRelease, postRelease, updateTestRelease } from '../helpers/releases.js';
import { isMediaStored } from '../helpers/testServer.js';

function uploadNamedFiles(admin, names) {
  return Promise.all(names.map((name) => uploadTestFile(admin, { name })));
}

function getFileNames(release) {
  return release.files.map((file) => file.name);
}

test('returns a release with its files and normalized links, and no downloaders, to a client', async () => {
  const { admin, client, project } = await createTestPanel();
  const files = await uploadNamedFiles(admin, ['Logo.svg', 'Handbook.pdf']);
  const links = [' staging.example.com ', 'Http://example.com/changes'];

  const { id, createdAt } = await createTestRelease(admin, project, { files, links });

  assert.deepEqual(await readBody(client.get(`/releases/${id}`)), {
    id,
    projectId: project.id,
    title: 'Version 1.0',
    note: null,
    files,
    links: ['https://staging.example.com', 'http://example.com/changes'],
    createdAt,
  });
});

test('pages releases, newest first', async () => {
  const { admin, client, project } = await createTestPanel();
  const path = `/projects/${project.id}/releases`;
  for (const title of ['1.0', '1.1', '1.2']) await createTestRelease(admin, project, { title });

  const firstPage = await readBody(client.get(path).query({ limit: 2 }));
  const laterItems = await listItems(client, path, { cursor: firstPage.nextCursor });

  const titles = [...firstPage.items, ...laterItems].map((release) => release.title);
  assert.deepEqual(titles, ['1.2', '1.1', '1.0']);
});

test('returns the first release for a repeated idempotencyKey', async () => {
  const { admin, project } = await createTestPanel();
  const fields = { files: [await uploadTestFile(admin)], idempotencyKey: randomUUID() };
  const release = await createTestRelease(admin, project, fields);

  assert.deepEqual(await createTestRelease(admin, project, fields), release);
});

test("notifies the project's clients and not the team", async () => {
  const { admin, team, client, project } = await createTestPanel();

  const release = await createTestRelease(admin, project);

  const [{ text, preview, targetId }] = await listNotifications(client, 'release');
  assert.deepEqual(
    [text, preview, targetId],
    ['Olga published a release in Website', 'Version 1.0', release.id],
  );
  assert.deepEqual(await listNotifications(team, 'release'), []);
});

test('rejects a release without a file or a link', async () => {
  const { admin, project } = await createTestPanel();

  const response = await postRelease(admin, project, { files: [], links: [] });

  assert.deepEqual(response.body.fields, { files: { code: 'attachment_required' } });
});

for (const link of ['javascript:alert(1)', ' JavaScript:alert(1)', 'ftp://example.com', 'two words', 42]) {
  test(`rejects the link ${JSON.stringify(link)}`, async () => {
    const { admin, project } = await createTestPanel();

    const response = await postRelease(admin, project, { links: ['example.com', link] });

    assert.deepEqual([response.status, response.body.fields], [400, { links: { code: 'invalid_link' } }]);
  });
}

test("rejects another admin's upload", async () => {
  const { panelId, admin, project } = await createTestPanel();
  const file = await uploadTestFile(await createTestMember(panelId, 'admin'));

  const response = await postRelease(admin, project, { files: [file] });

  assert.deepEqual(response.body.fields, { files: { code: 'unavailable' } });
});

test('rejects a file of another release', async () => {
  const { admin, project } = await createTestPanel();
  const { files } = await createTestRelease(admin, project);

  const response = await postRelease(admin, project, { files });

  assert.deepEqual(response.body.fields, { files: { code: 'unavailable' } });
});

test('adds a suffix to equal file names', async () => {
  const { admin, project } = await createTestPanel();
  const files = await uploadNamedFiles(admin, ['Logo.pdf', 'Logo (2).pdf', 'logo.PDF', 'README', 'README']);

  const release = await createTestRelease(admin, project, { files });

  assert.deepEqual(getFileNames(release), [
    'Logo.pdf',
    'Logo (2).pdf',
    'logo (3).PDF',
    'README',
    'README (2)',
  ]);
});

test('replaces the parts of a file name that are path syntax', async () => {
  const { admin, project } = await createTestPanel();
  const files = await uploadNamedFiles(admin, ['Invoice 1/2027.pdf', '..']);

  const release = await createTestRelease(admin, project, { files });

  assert.deepEqual(getFileNames(release), ['Invoice 1_2027.pdf', '_']);
});

test('keeps the name of an existing file when an equally named one is put before it', async () => {
  const { admin, project } = await createTestPanel();
  const release = await createTestRelease(admin, project);

  const updated = await updateTestRelease(admin, release, {
    files: [await uploadTestFile(admin), ...release.files],
  });

  assert.deepEqual(getFileNames(updated), ['Handbook (2).pdf', 'Handbook.pdf']);
});

test('changes only the fields of an edit', async () => {
  const { admin, project } = await createTestPanel();
  const release = await createTestRelease(admin, project, { note: 'Final', links: ['example.com'] });

  const updated = await updateTestRelease(admin, release, { title: 'Version 1.1' });

  assert.deepEqual(updated, { ...release, title: 'Version 1.1' });
});

test('deletes a removed file from disk', async () => {
  const { admin, project } = await createTestPanel();
  const release = await createTestRelease(admin, project, { links: ['example.com'] });

  await updateTestRelease(admin, release, { files: [] });

  assert.equal(await isMediaStored(release.files[0].url), false);
});

test('keeps the only attachment when an edit would remove it', async () => {
  const { admin, project } = await createTestPanel();
  const release = await createTestRelease(admin, project);

  const response = await admin.patch(`/releases/${release.id}`).send({ files: [] });

  assert.equal(response.status, 400);
  assert.equal(await isMediaStored(release.files[0].url), true);
});

test('deletes the files of a deleted release', async () => {
  const { admin, project } = await createTestPanel();
  const release = await createTestRelease(admin, project);

  await readBody(admin.delete(`/releases/${release.id}`));

  assert.equal(await isMediaStored(release.files[0].url), false);
});

test('deletes the notifications of a deleted release', async () => {
  const { admin, client, project } = await createTestPanel();
  const release = await createTestRelease(admin, project);

  await readBody(admin.delete(`/releases/${release.id}`));

  assert.deepEqual(await listNotifications(client, 'release'), []);
});
