import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as runMigration } from '../migrations/019_unread_chat.js';
import { runTransaction } from '../src/config/database.js';
import { createTestMember, createTestPanel } from './helpers/members.js';
import { listUnreadChatPreviews } from './helpers/notifications.js';
import { createTestMessage, readBody } from './helpers/records.js';

/** Sends a message as the client, migrates from the table of 1.0.0, and deletes that message. */
async function deleteNewestAfterMigration({ client, project }) {
  const message = await createTestMessage(client, project, { text: 'Newest' });
  await runTransaction(async (transaction) => {
    await transaction.raw('alter table notifications drop unread_since');
    await runMigration(transaction);
  });
  await readBody(client.delete(`/messages/${message.id}`));
}

test('moves the notification of a deleted message to an earlier unread one', async () => {
  const panel = await createTestPanel();
  await createTestMessage(panel.client, panel.project, { text: 'Read' });
  await readBody(panel.admin.post('/notifications/read-all'));
  await createTestMessage(panel.client, panel.project, { text: 'Unread' });

  await deleteNewestAfterMigration(panel);

  assert.deepEqual(await listUnreadChatPreviews(panel.admin), ['Unread']);
});

test('moves the notification only for a member who has not read the earlier message', async () => {
  const panel = await createTestPanel();
  await createTestMessage(panel.client, panel.project, { text: 'First' });
  await readBody(panel.admin.post('/notifications/read-all'));

  await deleteNewestAfterMigration(panel);

  assert.deepEqual(await listUnreadChatPreviews(panel.admin), []);
  assert.deepEqual(await listUnreadChatPreviews(panel.team), ['First']);
});

test('moves no notification to a message that predates the membership', async () => {
  const panel = await createTestPanel();
  await createTestMessage(panel.client, panel.project);
  const newMember = await createTestMember(panel.panelId, 'team');

  await deleteNewestAfterMigration(panel);

  assert.deepEqual(await listUnreadChatPreviews(newMember), []);
});
