import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createPanelWithTicket,
  createTestMember,
  createTestPanel,
  signInTestMember,
} from '../helpers/members.js';
import { listNotifications, listPushes } from '../helpers/notifications.js';
import {
  createTestComment,
  createTestTicket,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';

/** Returns the roles of the panel's members who have a notification of `type`. */
async function listNotifiedRoles(panel, type) {
  const roles = [];
  for (const role of ['admin', 'team', 'client']) {
    if ((await listNotifications(panel[role], type)).length > 0) roles.push(role);
  }
  return roles;
}

async function getUnreadCount(member) {
  return (await readBody(member.get('/notifications'))).unreadCount;
}

test('notifies everyone on the project but the author of a new ticket', async () => {
  const panel = await createTestPanel();

  await createTestTicket(panel.team, panel.project);

  assert.deepEqual(await listNotifiedRoles(panel, 'ticket_new'), ['admin', 'client']);
});

test('does not notify an uninvolved team member of a comment', async () => {
  const panel = await createPanelWithTicket();

  await createTestComment(panel.client, panel.ticket);

  assert.deepEqual(await listNotifiedRoles(panel, 'comment'), ['admin']);
});

test('notifies a team member who commented earlier', async () => {
  const { team, client, ticket } = await createPanelWithTicket();
  await createTestComment(team, ticket);

  await createTestComment(client, ticket);

  assert.equal((await listNotifications(team, 'comment')).length, 1);
});

test('notifies the new assignee', async () => {
  const panel = await createPanelWithTicket();

  await updateTestTicket(panel.admin, panel.ticket, { assigneeId: panel.team.id });

  assert.deepEqual(await listNotifiedRoles(panel, 'assigned'), ['team']);
});

test('notifies the author and the assignee of a status change', async () => {
  const panel = await createPanelWithTicket();

  await updateTestTicket(panel.admin, panel.ticket, { assigneeId: panel.team.id, status: 'on_hold' });

  assert.deepEqual(await listNotifiedRoles(panel, 'status'), ['team', 'client']);
});

test('pushes who commented on what and where', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();

  await createTestComment(admin, ticket, { text: 'Fixed' });

  const pushes = await listPushes(client, 'comment');
  assert.deepEqual(
    pushes.map(({ title, body, data }) => [title, body, data.targetId]),
    [['Olga commented on #1 in Website', 'Fixed', ticket.id]],
  );
});

test('pushes the commentId of a comment', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();

  const comment = await createTestComment(admin, ticket);

  const [{ data }] = await listPushes(client, 'comment');
  assert.equal(data.params.commentId, comment.id);
});

test('pushes only to the phones that are still signed in', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const secondSession = await signInTestMember(client);
  await readBody(client.post('/auth/logout'));

  await createTestComment(admin, ticket);

  const pushCounts = [
    (await listPushes(client, 'comment')).length,
    (await listPushes(secondSession, 'comment')).length,
  ];
  assert.deepEqual(pushCounts, [0, 1]);
});

test('gives a muted type no push and no list entry', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await readBody(client.patch('/me/notification-settings').send({ comments: false }));

  await createTestComment(admin, ticket);

  assert.deepEqual(
    [await listPushes(client, 'comment'), await listNotifications(client, 'comment')],
    [[], []],
  );
});

for (const [language, expectedText] of [
  ['en', 'Olga set #1 in Website to On hold'],
  ['pl', 'Olga zmienia status zgłoszenia #1 w projekcie „Website” na „Wstrzymane”'],
  ['ru', 'Olga переводит заявку #1 проекта «Website» в статус «На паузе»'],
]) {
  test(`renders an existing notification after the reader switches to ${language}`, async () => {
    const { admin, client, ticket } = await createPanelWithTicket();
    await updateTestTicket(admin, ticket, { status: 'on_hold' });

    await readBody(client.patch('/me').send({ language }));

    const [notification] = await listNotifications(client, 'status');
    assert.equal(notification.text, expectedText);
  });
}

test('keeps template syntax in names as text', async () => {
  const { admin, project, panelId } = await createTestPanel();
  const author = await createTestMember(panelId, 'team', { name: '{{project}} $& <b>' });
  await updateTestProject(admin, project, { name: '$t(errors.not_allowed)' });

  await createTestTicket(author, project);

  const [notification] = await listNotifications(admin, 'ticket_new');
  assert.equal(notification.text, '{{project}} $& <b> created #1 in $t(errors.not_allowed)');
});

test('quotes the current text of an edited comment', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const comment = await createTestComment(admin, ticket, { text: 'The password is 1234' });

  await readBody(admin.patch(`/comments/${comment.id}`).send({ text: 'Sent by phone' }));

  const [notification] = await listNotifications(client, 'comment');
  assert.equal(notification.preview, 'Sent by phone');
});

test('deletes a notification with the comment that it quotes', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const comment = await createTestComment(admin, ticket);

  await readBody(admin.delete(`/comments/${comment.id}`));

  assert.deepEqual(await listNotifications(client, 'comment'), []);
});

test('marks one notification read', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await createTestComment(client, ticket);
  const [notification] = await listNotifications(admin, 'comment');

  await readBody(admin.patch(`/notifications/${notification.id}`).send({ read: true }));

  assert.equal(await getUnreadCount(admin), 1);
});

test('marks only the notifications of targetId read', async () => {
  const { admin, client, project, ticket } = await createPanelWithTicket();
  await createTestComment(client, ticket);
  await createTestTicket(client, project);

  await readBody(admin.post('/notifications/read-all').send({ targetId: ticket.id }));

  assert.equal(await getUnreadCount(admin), 1);
});

test("marks all of the caller's notifications read, and nobody else's", async () => {
  const { admin, team } = await createPanelWithTicket();

  await readBody(admin.post('/notifications/read-all'));

  assert.deepEqual([await getUnreadCount(admin), await getUnreadCount(team)], [0, 1]);
});
