import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTIFICATION_SETTINGS } from '@kwitek/common';
import { pick } from 'es-toolkit';
import { getStatusAndCode, postSignIn } from '../helpers/accounts.js';
import { createOtherProject, createTestPanel, signInTestMember, TEST_PASSWORD } from '../helpers/members.js';
import { readBody, uploadTestPhoto } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

const NEW_PASSWORD = 'a brand new password';

function putPassword(member, currentPassword = TEST_PASSWORD) {
  return member.put('/me/password').send({ currentPassword, password: NEW_PASSWORD });
}

async function uploadAvatar(member) {
  const { url } = await uploadTestPhoto(member);
  await readBody(member.patch('/me').send({ avatarUrl: url }));
  return url;
}

function buildSettings(isEnabled) {
  return Object.fromEntries(NOTIFICATION_SETTINGS.map((name) => [name, isEnabled]));
}

test('updates the profile', async () => {
  const { client } = await createTestPanel();
  const changes = { name: 'Анна', language: 'ru', timeZone: 'Europe/Warsaw', syncAllMeetings: true };

  const { user } = await readBody(client.patch('/me').send(changes));

  assert.deepEqual(pick(user, Object.keys(changes)), changes);
});

test('stores chosenLanguage and clears it with null', async () => {
  const { client } = await createTestPanel();

  for (const chosenLanguage of ['pl', null]) {
    const { user } = await readBody(client.patch('/me').send({ chosenLanguage }));

    assert.equal(user.chosenLanguage, chosenLanguage);
  }
});

test("publishes a client's new name to staff and not to another project's client", async () => {
  const { admin, client } = await createTestPanel();
  const { otherClient } = await createOtherProject(admin);
  const [adminSocket, otherClientSocket] = await Promise.all([admin, otherClient].map(connectTestSocket));

  await readBody(client.patch('/me').send({ name: 'Anna Lis' }));

  assert.deepEqual(await adminSocket.readPayloads('resource.changed'), [
    { resource: 'member', id: client.id, projectId: null },
  ]);
  assert.deepEqual(await otherClientSocket.readFrames(), []);
});

test("serves a client's avatar to staff and not to another project's client", async () => {
  const { admin, client } = await createTestPanel();
  const { otherClient } = await createOtherProject(admin);

  const avatarUrl = await uploadAvatar(client);

  assert.equal((await admin.get(avatarUrl)).status, 200);
  assert.equal((await otherClient.get(avatarUrl)).status, 404);
});

test('deletes a replaced avatar', async () => {
  const { client } = await createTestPanel();
  const previousUrl = await uploadAvatar(client);

  await uploadAvatar(client);

  assert.equal((await client.get(previousUrl)).status, 404);
});

test('enables every notification setting by default', async () => {
  const { client } = await createTestPanel();

  assert.deepEqual(await readBody(client.get('/me/notification-settings')), buildSettings(true));
});

test('keeps each of several concurrent setting changes', async () => {
  const { client } = await createTestPanel();

  await Promise.all(
    NOTIFICATION_SETTINGS.map((name) =>
      readBody(client.patch('/me/notification-settings').send({ [name]: false })),
    ),
  );

  assert.deepEqual(await readBody(client.get('/me/notification-settings')), buildSettings(false));
});

test('accepts only the new password after a change', async () => {
  const { client } = await createTestPanel();

  await readBody(putPassword(client));

  assert.equal((await postSignIn(client, NEW_PASSWORD)).status, 200);
  assert.equal((await postSignIn(client)).status, 401);
});

test('ends only the other sign-ins on a password change', async () => {
  const { client } = await createTestPanel();
  const secondSession = await signInTestMember(client);
  const socket = await connectTestSocket(secondSession);

  await readBody(putPassword(client));

  assert.equal(await socket.waitForCloseCode(), 4401);
  assert.equal((await secondSession.get('/me')).status, 401);
  assert.equal((await client.get('/me')).status, 200);
});

test('returns wrong_password for a wrong currentPassword', async () => {
  const { client } = await createTestPanel();

  assert.deepEqual(getStatusAndCode(await putPassword(client, 'wrong')), [401, 'wrong_password']);
});
