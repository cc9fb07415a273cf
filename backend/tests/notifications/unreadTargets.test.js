import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProjectMeeting } from '../helpers/meetings.js';
import { createPanelWithTicket, createTestPanel } from '../helpers/members.js';
import {
  createTestComment,
  createTestMessage,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';
import { createTestRelease } from '../helpers/releases.js';

function listUnreadTargets(member) {
  return listItems(member, '/notifications/unread-targets');
}

test('lists a ticket once for several unread comments', async () => {
  const { admin, client, project, ticket } = await createPanelWithTicket();
  await createTestComment(admin, ticket);
  await createTestComment(admin, ticket);

  assert.deepEqual(await listUnreadTargets(client), [
    { type: 'comment', target: 'ticket', projectId: project.id, targetId: ticket.id, isClosed: false },
  ]);
});

test('marks a done ticket as closed', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();

  await updateTestTicket(admin, ticket, { status: 'done' });

  const [{ isClosed }] = await listUnreadTargets(client);
  assert.equal(isClosed, true);
});

test("lists a project's chat and releases, but not its meetings", async () => {
  const panel = await createTestPanel();
  await createTestMessage(panel.admin, panel.project);
  await createTestRelease(panel.admin, panel.project);
  await createProjectMeeting(panel);

  const targets = await listUnreadTargets(panel.client);

  assert.deepEqual(targets.map(({ target }) => target).sort(), ['chat', 'releases']);
});

for (const [description, applyChange] of [
  [
    'its notifications are read',
    ({ client, ticket }) => readBody(client.post('/notifications/read-all').send({ targetId: ticket.id })),
  ],
  ['it is deleted', ({ admin, ticket }) => readBody(admin.delete(`/tickets/${ticket.id}`))],
  [
    'the client loses its project',
    ({ admin, project }) => updateTestProject(admin, project, { clientIds: [] }),
  ],
]) {
  test(`omits a ticket after ${description}`, async () => {
    const panel = await createPanelWithTicket();
    await createTestComment(panel.admin, panel.ticket);

    await applyChange(panel);

    assert.deepEqual(await listUnreadTargets(panel.client), []);
  });
}
