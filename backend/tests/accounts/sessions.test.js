import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db } from '../../src/config/database.js';
import { deleteExpiredSessions } from '../../src/services/session.service.js';
import { getStatusAndCode, postSignIn } from '../helpers/accounts.js';
import { addTestMembership, createApiClient, createTestPanel, signInTestMember } from '../helpers/members.js';
import { listPushes } from '../helpers/notifications.js';
import { createTestTicket, readBody } from '../helpers/records.js';

/** The returned `client` is signed in to the first panel, and is also a team member of the other. */
async function createTwoPanels() {
  const panel = await createTestPanel();
  const { panelId: otherPanelId } = await createTestPanel();
  await addTestMembership(panel.client, { panelId: otherPanelId, role: 'team' });
  return { ...panel, otherPanelId };
}

function postPanelSwitch(member, panelId) {
  return member.post('/auth/switch-panel').send({ panelId });
}

/** Returns an API client with the new token, which has not been used yet. */
async function switchPanel(member, panelId) {
  const { token } = await readBody(postPanelSwitch(member, panelId));
  return createApiClient(token);
}

async function backdateLastUse(member, interval) {
  await db('sessions')
    .where('userId', member.id)
    .update({ lastUsedAt: db.raw('last_used_at - ?::interval', [interval]) });
}

function listSessionRowVersions(member) {
  return db('sessions').where('userId', member.id).select('xmin');
}

test('revokes only the token that signs out', async () => {
  const { client } = await createTestPanel();
  const secondSession = await signInTestMember(client);

  await readBody(client.post('/auth/logout'));

  assert.deepEqual(getStatusAndCode(await client.get('/me')), [401, 'unauthenticated']);
  assert.equal((await secondSession.get('/me')).status, 200);
});

test('takes a push token from the account that held it before', async () => {
  const { admin, client, project } = await createTestPanel();
  const { admin: nextPhoneUser } = await createTestPanel();

  await readBody(nextPhoneUser.put('/me/push-token').send({ token: client.pushToken }));
  await createTestTicket(admin, project);

  assert.deepEqual(await listPushes(client, 'ticket_new'), []);
});

test('gives a push token to one of two concurrent sessions', async () => {
  const { admin, team, client, project } = await createTestPanel();
  const pushToken = 'shared-phone';

  await Promise.all(
    [team, client].map((member) => readBody(member.put('/me/push-token').send({ token: pushToken }))),
  );
  await createTestTicket(admin, project);

  assert.equal((await listPushes({ pushToken }, 'ticket_new')).length, 1);
});

test("lists the user's panels with their role and unread count", async () => {
  const { admin, client, project, panelId, otherPanelId } = await createTwoPanels();
  await createTestTicket(admin, project);

  const { panels } = await readBody(client.get('/me'));

  const audience = { hasTeam: true, hasClients: true };
  assert.deepEqual(panels, [
    { id: panelId, name: 'Studio', role: 'client', isOwner: false, unreadCount: 1, ...audience },
    { id: otherPanelId, name: 'Studio', role: 'team', isOwner: false, unreadCount: 0, ...audience },
  ]);
});

test('replaces the token on a panel switch', async () => {
  const { client, otherPanelId } = await createTwoPanels();

  const { token } = await readBody(postPanelSwitch(client, otherPanelId));

  assert.equal((await readBody(createApiClient(token).get('/panel'))).id, otherPanelId);
  assert.equal((await client.get('/me')).status, 401);
});

test('keeps the push token on a panel switch', async () => {
  const { admin, client, project, otherPanelId } = await createTwoPanels();

  const replacement = await switchPanel(client, otherPanelId);
  await readBody(replacement.get('/me'));
  await createTestTicket(admin, project);

  assert.equal((await listPushes(client, 'ticket_new')).length, 1);
});

test('returns 404 and keeps the token for a switch to a foreign panel', async () => {
  const { client } = await createTestPanel();
  const { panelId: foreignPanelId } = await createTestPanel();

  const response = await postPanelSwitch(client, foreignPanelId);

  assert.equal(response.status, 404);
  assert.equal((await client.get('/me')).status, 200);
});

test('signs in to the panel that was used last', async () => {
  const { client, panelId, otherPanelId } = await createTwoPanels();
  const { token } = await readBody(postPanelSwitch(client, otherPanelId));
  await readBody(postPanelSwitch(createApiClient(token), panelId));

  const { panel } = await readBody(postSignIn(client));

  assert.equal(panel.id, panelId);
});

test('accepts a repeated switch while the new token is unused', async () => {
  const { client, otherPanelId } = await createTwoPanels();
  await switchPanel(client, otherPanelId);

  const replacement = await switchPanel(client, otherPanelId);

  assert.equal((await readBody(replacement.get('/panel'))).id, otherPanelId);
});

test("revokes the token of a lost switch response when the retry's token is used", async () => {
  const { client, otherPanelId } = await createTwoPanels();
  const lostReplacement = await switchPanel(client, otherPanelId);
  const replacement = await switchPanel(client, otherPanelId);

  await Promise.all([readBody(replacement.get('/me')), readBody(replacement.get('/me'))]);

  assert.equal((await lostReplacement.get('/me')).status, 401);
});

test('revokes the token of a lost switch response at sign-out', async () => {
  const { client, otherPanelId } = await createTwoPanels();
  const lostReplacement = await switchPanel(client, otherPanelId);

  await readBody(client.post('/auth/logout'));

  assert.equal((await lostReplacement.get('/me')).status, 401);
});

test('keeps an unused new token when the member is removed from the previous panel', async () => {
  const { admin, client, otherPanelId } = await createTwoPanels();
  const replacement = await switchPanel(client, otherPanelId);

  await readBody(admin.delete(`/members/${client.id}`));

  assert.equal((await replacement.get('/me')).status, 200);
});

test('rejects a token after 180 days without use', async () => {
  const { client } = await createTestPanel();

  await backdateLastUse(client, '180 days 2 hours');

  assert.deepEqual(getStatusAndCode(await client.get('/me')), [401, 'unauthenticated']);
});

test('counts the 180 days from the last use', async () => {
  const { client } = await createTestPanel();
  await backdateLastUse(client, '179 days');
  await readBody(client.get('/me'));

  await backdateLastUse(client, '179 days');

  assert.equal((await client.get('/me')).status, 200);
});

test('does not write to a session that was used within the hour', async () => {
  const { client } = await createTestPanel();
  await backdateLastUse(client, '50 minutes');
  const expectedRowVersions = await listSessionRowVersions(client);

  await readBody(client.get('/me'));

  assert.deepEqual(await listSessionRowVersions(client), expectedRowVersions);
});

test('deletes only the expired sessions', async () => {
  const { admin, client } = await createTestPanel();
  await backdateLastUse(admin, '179 days');
  await backdateLastUse(client, '181 days');

  await deleteExpiredSessions(new Date());

  const sessions = await db('sessions').whereIn('userId', [admin.id, client.id]).select('userId');
  assert.deepEqual(sessions, [{ userId: admin.id }]);
});
