import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createPanelWithTicket } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { createTestComment, listItems, readBody, uploadTestPhoto } from '../helpers/records.js';

async function listTexts(member, ticket) {
  return (await listItems(member, `/tickets/${ticket.id}/comments`)).map((comment) => comment.text);
}

test('lists comments newest first', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();

  await createTestComment(client, ticket, { text: 'First' });
  await createTestComment(admin, ticket, { text: 'Second' });

  assert.deepEqual(await listTexts(client, ticket), ['Second', 'First']);
});

test('stores a comment once when it is retried with its idempotencyKey', async () => {
  const { client, ticket } = await createPanelWithTicket();
  const fields = { text: 'From the train', idempotencyKey: randomUUID() };

  await createTestComment(client, ticket, fields);
  await createTestComment(client, ticket, fields);

  assert.deepEqual(await listTexts(client, ticket), ['From the train']);
});

test('accepts a photo without text', async () => {
  const { client, ticket } = await createPanelWithTicket();
  const { url } = await uploadTestPhoto(client);

  const comment = await createTestComment(client, ticket, { text: undefined, photoUrls: [url] });

  assert.deepEqual([comment.text, comment.photoUrls], ['', [url]]);
});

test('rejects a comment with neither text nor a photo', async () => {
  const { client, ticket } = await createPanelWithTicket();

  const response = await client.post(`/tickets/${ticket.id}/comments`).send({ text: ' \n' });

  assert.deepEqual(response.body.fields, { text: { code: 'required' } });
});

test('rejects an edit that leaves a comment empty', async () => {
  const { client, ticket } = await createPanelWithTicket();
  const comment = await createTestComment(client, ticket);

  const response = await client.patch(`/comments/${comment.id}`).send({ text: '' });

  assert.deepEqual(response.body.fields, { text: { code: 'required' } });
});

test('sets editedAt when the author edits the text', async () => {
  const { client, ticket } = await createPanelWithTicket();
  const comment = await createTestComment(client, ticket);

  const { editedAt } = await readBody(client.patch(`/comments/${comment.id}`).send({ text: 'Solved' }));

  assert.ok(editedAt >= comment.createdAt);
});

test("returns 403 when an admin edits another author's comment", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const comment = await createTestComment(client, ticket);

  const response = await admin.patch(`/comments/${comment.id}`).send({ text: 'Solved' });

  assert.equal(response.status, 403);
});

test('keeps commentCount right after a delete', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await createTestComment(client, ticket);
  const comment = await createTestComment(client, ticket);

  await readBody(admin.delete(`/comments/${comment.id}`));

  assert.equal((await readBody(client.get(`/tickets/${ticket.id}`))).commentCount, 1);
});

test('notifies a commenter until their last comment is deleted', async () => {
  const { team, client, ticket } = await createPanelWithTicket();
  const ownComments = [await createTestComment(team, ticket), await createTestComment(team, ticket)];

  await readBody(team.delete(`/comments/${ownComments[0].id}`));
  await createTestComment(client, ticket, { text: 'One left' });
  await readBody(team.delete(`/comments/${ownComments[1].id}`));
  await createTestComment(client, ticket, { text: 'None left' });

  const notifications = await listNotifications(team, 'comment');
  assert.deepEqual(
    notifications.map(({ preview }) => preview),
    ['One left'],
  );
});
