import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getStatusAndCode, postSignIn, postSignUp } from '../helpers/accounts.js';
import { addTestMembership, createApiClient, createTestPanel, TEST_PASSWORD } from '../helpers/members.js';
import { listItems, readBody, uploadTestPhoto } from '../helpers/records.js';
import { isMediaStored } from '../helpers/testServer.js';

describe('POST /panels', () => {
  test('signs a client in to a panel of their own, and keeps the first one', async () => {
    const { client } = await createTestPanel();

    const { token, panels } = await readBody(client.post('/panels').send({ name: 'Anna Design' }));

    assert.deepEqual(
      panels.map(({ name, isOwner }) => [name, isOwner]),
      [
        ['Studio', false],
        ['Anna Design', true],
      ],
    );
    await createApiClient(token).post('/projects').send({ name: 'Logo' }).expect(201);
  });

  test("defaults to the user's name", async () => {
    const { team } = await createTestPanel();

    assert.equal((await readBody(team.post('/panels'))).panel.name, 'Marek');
  });

  test('creates one panel for two concurrent requests', async () => {
    const { team } = await createTestPanel();

    const responses = await Promise.all([team.post('/panels'), team.post('/panels')]);

    assert.deepEqual(responses.map(getStatusAndCode).sort(), [
      [201, undefined],
      [409, 'already_owner'],
    ]);
  });
});

describe('DELETE /me/membership', () => {
  test('ends the membership and its token', async () => {
    const { admin, team, client } = await createTestPanel();

    await client.delete('/me/membership').expect(204);

    const members = await listItems(admin, '/members');
    assert.deepEqual(
      members.map(({ user }) => user.id),
      [admin.id, team.id],
    );
    await client.get('/me').expect(401);
  });

  test('leaves the panel in panelId, and keeps the token of another', async () => {
    const { client } = await createTestPanel();
    const { panelId } = await createTestPanel();
    const otherSession = await addTestMembership(client, { panelId, role: 'team' });

    await otherSession.delete('/me/membership').query({ panelId: client.panelId }).expect(204);

    const { panels } = await readBody(otherSession.get('/me'));
    assert.deepEqual(
      panels.map(({ id }) => id),
      [panelId],
    );
  });

  test('returns 404 for a panel that the caller is not in', async () => {
    const { client } = await createTestPanel();
    const { panelId } = await createTestPanel();

    await client.delete('/me/membership').query({ panelId }).expect(404);
  });

  test('is not reported as a removal', async () => {
    const { client } = await createTestPanel();
    await client.delete('/me/membership').expect(204);

    const { body } = await postSignIn(client);

    assert.deepEqual([body.code, body.reason], ['no_panel', undefined]);
  });
});

describe('POST /auth/account/delete', () => {
  function postAccountDeletion({ email }, password = TEST_PASSWORD) {
    return createApiClient().post('/auth/account/delete').send({ email, password });
  }

  test('deletes an account without a panel, with its photo, and frees its address', async () => {
    const { client } = await createTestPanel();
    const { url: avatarUrl } = await uploadTestPhoto(client);
    await readBody(client.patch('/me').send({ avatarUrl }));
    await readBody(client.delete('/me/membership'));

    await postAccountDeletion(client).expect(204);

    assert.equal(await isMediaStored(avatarUrl), false);
    assert.notEqual((await readBody(postSignUp({ email: client.email }))).user.id, client.id);
  });

  test('keeps the account for a wrong password', async () => {
    const { client } = await createTestPanel();
    await readBody(client.delete('/me/membership'));

    const response = await postAccountDeletion(client, 'another password');

    assert.deepEqual(getStatusAndCode(response), [401, 'invalid_credentials']);
    assert.deepEqual(getStatusAndCode(await postSignIn(client)), [403, 'no_panel']);
  });

  test('refuses an account that has a panel', async () => {
    const { client } = await createTestPanel();

    assert.deepEqual(getStatusAndCode(await postAccountDeletion(client)), [409, 'account_has_panel']);
  });
});
