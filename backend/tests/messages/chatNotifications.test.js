import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPanel } from '../helpers/members.js';
import { listNotifications, listUnreadChatPreviews } from '../helpers/notifications.js';
import {
  createTestMessage,
  createTestProject,
  createTestTicket,
  listItems,
  readBody,
} from '../helpers/records.js';

function deleteMessage(member, message) {
  return readBody(member.delete(`/messages/${message.id}`));
}

test('keeps only the latest unread chat notification of a project', async () => {
  const { admin, client, project } = await createTestPanel();

  await createTestMessage(client, project, { text: 'First' });
  await createTestMessage(client, project, { text: 'Second' });

  const notifications = await listNotifications(admin, 'chat');
  assert.deepEqual(
    notifications.map((notification) => notification.preview),
    ['Second'],
  );
});

test('keeps a read chat notification when a new message arrives', async () => {
  const { admin, client, project } = await createTestPanel();
  await createTestMessage(client, project);
  await readBody(admin.post('/notifications/read-all'));

  await createTestMessage(client, project);

  const notifications = await listNotifications(admin, 'chat');
  assert.deepEqual(
    notifications.map((notification) => notification.read),
    [false, true],
  );
});

test('moves the unread notification of a deleted message to the previous one', async () => {
  const { admin, team, client, project } = await createTestPanel();
  await createTestMessage(client, project, { text: 'First' });

  await deleteMessage(team, await createTestMessage(team, project));

  const notifications = await listNotifications(admin, 'chat');
  assert.deepEqual(
    notifications.map(({ preview, actorId, read }) => ({ preview, actorId, read })),
    [{ preview: 'First', actorId: client.id, read: false }],
  );
});

test('keeps the notification of the first message when the later ones are deleted at once', async () => {
  const { admin, client, project } = await createTestPanel();
  await createTestMessage(client, project, { text: 'First' });
  const laterMessages = [await createTestMessage(client, project), await createTestMessage(client, project)];

  await Promise.all(laterMessages.map((message) => deleteMessage(client, message)));

  assert.deepEqual(await listUnreadChatPreviews(admin), ['First']);
});

test('moves no notification to a message that was read', async () => {
  const { admin, client, project } = await createTestPanel();
  await createTestMessage(client, project);
  await readBody(admin.post('/notifications/read-all'));

  await deleteMessage(client, await createTestMessage(client, project));

  assert.deepEqual(await listUnreadChatPreviews(admin), []);
});

test("moves no notification to the reader's own message", async () => {
  const { admin, client, project } = await createTestPanel();
  await createTestMessage(client, project, { text: 'First' });
  await createTestMessage(admin, project, { text: 'Own' });

  await deleteMessage(client, await createTestMessage(client, project));

  assert.deepEqual(await listUnreadChatPreviews(admin), ['First']);
});

test('marks only the notifications of the given projectId and template read', async () => {
  const { admin, team, project } = await createTestPanel();
  const otherProject = await createTestProject(admin, { name: 'Shop' });
  await createTestTicket(team, project);
  await createTestMessage(team, project);
  await createTestMessage(team, otherProject);

  await readBody(admin.post('/notifications/read-all').send({ projectId: project.id, template: 'chat' }));

  const notifications = await listItems(admin, '/notifications');
  assert.deepEqual(
    notifications.filter(({ read }) => read).map(({ projectId, template }) => ({ projectId, template })),
    [{ projectId: project.id, template: 'chat' }],
  );
});
