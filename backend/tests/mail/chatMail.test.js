import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareDigestMail } from '../../src/services/digest.service.js';
import { db } from '../../src/config/database.js';
import { createTestPanel } from '../helpers/members.js';
import { listMailsAfter, listNotifications } from '../helpers/notifications.js';
import { createTestMessage, readBody } from '../helpers/records.js';

async function sendMessages({ admin, project }, numbers) {
  const messages = [];
  for (const number of numbers)
    messages.push(await createTestMessage(admin, project, { text: `Message ${number}` }));
  return messages;
}

function listMessageNumbers({ text }) {
  return Array.from(text.matchAll(/Message (\d)/g), ([, number]) => Number(number));
}

async function listMailedNumbers(minutes, { client }) {
  return (await listMailsAfter(minutes, client)).map(listMessageNumbers);
}

/** Returns the payload of a job that was queued for the messages 1 and 2. */
async function buildQueuedPayload(panel) {
  const messages = await sendMessages(panel, [1, 2]);
  const [{ id }] = await listNotifications(panel.client, 'chat');
  return {
    userId: panel.client.id,
    notificationIds: [id],
    messageIds: messages.map((message) => message.id),
  };
}

test('mails every unread message once, oldest first', async () => {
  const panel = await createTestPanel();
  await sendMessages(panel, [1, 2, 3]);
  await listMailedNumbers(15, panel);
  await sendMessages(panel, [4, 5]);

  assert.deepEqual(await listMailedNumbers(75, panel), [
    [1, 2, 3],
    [4, 5],
  ]);
});

test("omits read messages and the reader's own", async () => {
  const panel = await createTestPanel();
  await sendMessages(panel, [1]);
  await readBody(panel.client.post('/notifications/read-all').send({}));
  await sendMessages(panel, [2]);
  await createTestMessage(panel.client, panel.project, { text: 'Message 3' });
  await sendMessages(panel, [4]);

  assert.deepEqual(await listMailedNumbers(15, panel), [[2, 4]]);
});

test('mails a mention once among the messages around it', async () => {
  const panel = await createTestPanel();
  await sendMessages(panel, [1]);
  await createTestMessage(panel.admin, panel.project, {
    text: '@Anna Message 2',
    mentionedUserIds: [panel.client.id],
  });
  await sendMessages(panel, [3]);

  assert.deepEqual(await listMailedNumbers(15, panel), [[1, 2, 3]]);
});

test('omits deleted messages', async () => {
  const panel = await createTestPanel();
  const [first, , third] = await sendMessages(panel, [1, 2, 3]);
  for (const { id } of [first, third]) await readBody(panel.admin.delete(`/messages/${id}`));

  assert.deepEqual(await listMailedNumbers(15, panel), [[2]]);
});

test('does not mail a message again when a later one is deleted', async () => {
  const panel = await createTestPanel();
  await sendMessages(panel, [1]);
  await listMailedNumbers(15, panel);
  const [{ id }] = await sendMessages(panel, [2]);
  await readBody(panel.admin.delete(`/messages/${id}`));

  assert.deepEqual(await listMailedNumbers(75, panel), [[1]]);
});

test('does not let a new message postpone the mail', async () => {
  const panel = await createTestPanel();
  const [{ id }] = await sendMessages(panel, [1]);
  await db('messages')
    .where({ id })
    .update({ createdAt: db.raw("created_at - interval '16 minutes'") });
  await sendMessages(panel, [2]);

  assert.deepEqual(await listMailedNumbers(0, panel), [[1, 2]]);
});

test('keeps the messages of a queued mail when a new one replaces their notification', async () => {
  const panel = await createTestPanel();
  const payload = await buildQueuedPayload(panel);
  await sendMessages(panel, [3]);

  assert.deepEqual(listMessageNumbers(await prepareDigestMail(payload)), [1, 2]);
});

test('drops a queued mail whose messages were read before a new one', async () => {
  const panel = await createTestPanel();
  const payload = await buildQueuedPayload(panel);
  await readBody(panel.client.post('/notifications/read-all').send({}));
  await sendMessages(panel, [3]);

  assert.equal(await prepareDigestMail(payload), null);
});
