import { test } from 'node:test';
import { createTestMeeting } from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';

async function getEtag(member, path) {
  const response = await member.get(path).expect(200).expect('Cache-Control', 'no-store');
  return response.headers.etag;
}

test('responds to an unchanged read with a 304 that no HTTP cache may store', async () => {
  const { admin } = await createTestPanel();
  await createTestMeeting(admin);

  for (const path of ['/me', '/me/meetings', '/notifications', '/projects', '/workspaces']) {
    const etag = await getEtag(admin, path);

    await admin.get(path).set('If-None-Match', etag).expect(304).expect('Cache-Control', 'no-store');
  }
});

test('sends a list again after it has changed', async () => {
  const { admin } = await createTestPanel();
  const etag = await getEtag(admin, '/me/meetings');
  await createTestMeeting(admin);

  await admin.get('/me/meetings').set('If-None-Match', etag).expect(200);
});

test('returns 401 for a current ETag after sign-out', async () => {
  const { admin } = await createTestPanel();
  const etag = await getEtag(admin, '/projects');
  await admin.post('/auth/logout').expect(204);

  await admin.get('/projects').set('If-None-Match', etag).expect(401);
});
