import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStatusAndCode, postSignIn } from './helpers/accounts.js';
import { addTestMembership, createApiClient, createTestPanel, signInTestMember } from './helpers/members.js';
import { listPushes } from './helpers/notifications.js';
import { createTestTicket, readBody } from './helpers/records.js';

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

  assert.deepEqual(panels, [
    { id: panelId, name: 'Studio', role: 'client', isOwner: false, unreadCount: 1 },
    { id: otherPanelId, name: 'Studio', role: 'team', isOwner: false, unreadCount: 0 },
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

  await readBody(postPanelSwitch(client, otherPanelId));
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
