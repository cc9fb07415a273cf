import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { pick } from 'es-toolkit';
import { sendDueReminders } from '../../src/services/reminder.service.js';
import { createPanelWithTicket, createTestMember } from '../helpers/members.js';
import {
  createTestComment,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';

async function deleteComment({ admin, ticket }, index) {
  const comments = await listItems(admin, `/tickets/${ticket.id}/comments`);
  await readBody(admin.delete(`/comments/${comments.at(index).id}`));
}

const STEPS = {
  reply: ({ team, ticket }) => createTestComment(team, ticket),
  question: ({ team, ticket }) => createTestComment(team, ticket, { isQuestion: true }),
  'internal question': ({ team, ticket }) =>
    createTestComment(team, ticket, { isInternal: true, isQuestion: true }),
  'client comment': ({ client, ticket }) => createTestComment(client, ticket),
  dismiss: ({ team, ticket }) => updateTestTicket(team, ticket, { awaitingParty: null }),
  'set in_progress': ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'in_progress' }),
  'set unclear': ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'unclear' }),
  'set done': ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'done' }),
  'delete newest': (panel) => deleteComment(panel, 0),
  'delete oldest': (panel) => deleteComment(panel, -1),
  'add client': ({ panelId, project }) => createTestMember(panelId, 'client', { projectIds: [project.id] }),
  'remove client': ({ admin, client }) => readBody(admin.delete(`/members/${client.id}`)),
  'promote client': ({ admin, client }) =>
    readBody(admin.patch(`/members/${client.id}`).send({ role: 'team' })),
  'revoke project': ({ admin, project }) => updateTestProject(admin, project, { clientIds: [] }),
  archive: ({ admin, project }) => updateTestProject(admin, project, { archived: true }),
};

/** Returns the ticket's `{awaitingParty, awaitingSince}` after the steps. */
async function runSteps(panel, stepNames) {
  for (const stepName of stepNames) await STEPS[stepName](panel);
  const ticket = await readBody(panel.admin.get(`/tickets/${panel.ticket.id}`));
  return pick(ticket, ['awaitingParty', 'awaitingSince']);
}

function scanAfterHours(hours) {
  return sendDueReminders(addHours(new Date(), hours));
}

async function countReminders(member) {
  const notifications = await listItems(member, '/notifications');
  return notifications.filter(({ template }) => template === 'answer_reminder').length;
}

for (const [stepNames, expectedParty] of [
  [['internal question'], 'staff'],
  [['question', 'reply'], 'client'],
  [['set unclear'], 'client'],
  [['set in_progress'], null],
  [['dismiss'], null],
  [['set done', 'client comment'], 'staff'],
  [['revoke project', 'question'], null],
  [['question', 'remove client'], null],
  [['question', 'promote client'], null],
  [['question', 'revoke project'], null],
  [['question', 'add client', 'remove client'], 'client'],
  [['reply', 'client comment', 'client comment', 'delete newest'], 'staff'],
  [['set done', 'client comment', 'client comment', 'delete oldest'], 'staff'],
  [['set done', 'client comment', 'reply', 'delete oldest', 'delete oldest'], null],
  [['reply', 'set done', 'delete newest'], null],
  [['question', 'dismiss', 'delete newest'], null],
  [['dismiss', 'client comment', 'delete newest'], null],
  [['question', 'client comment', 'revoke project', 'delete newest'], null],
]) {
  test(`a client's ticket awaits ${expectedParty} after: ${stepNames.join(', ')}`, async () => {
    const { awaitingParty } = await runSteps(await createPanelWithTicket(), stepNames);

    assert.equal(awaitingParty, expectedParty);
  });
}

for (const [stepNames, commentStepName] of [
  [[], 'reply'],
  [['question'], 'client comment'],
  [['set unclear'], 'client comment'],
  [['reply', 'client comment', 'client comment'], 'reply'],
  [['question', 'reply'], 'client comment'],
  [['reply', 'client comment', 'internal question', 'client comment'], 'question'],
]) {
  test(`deleting a ${commentStepName} after [${stepNames}] restores the party and its start`, async () => {
    const panel = await createPanelWithTicket();
    const expectedWait = await runSteps(panel, stepNames);

    assert.deepEqual(await runSteps(panel, [commentStepName, 'delete newest']), expectedWait);
  });
}

test('returns 403 when a client clears awaitingParty', async () => {
  const { client, ticket } = await createPanelWithTicket();

  await client.patch(`/tickets/${ticket.id}`).send({ awaitingParty: null }).expect(403);
});

test("returns 409 when a client's answer precedes the dismissal of their wait", async () => {
  const panel = await createPanelWithTicket();
  await runSteps(panel, ['question', 'client comment']);
  const fields = { awaitingParty: null, expectedValues: { awaitingParty: 'client' } };

  await panel.team.patch(`/tickets/${panel.ticket.id}`).send(fields).expect(409);
});

for (const [commentCount, expectedStatus, expectedParty] of [
  [1, 409, 'staff'],
  [2, 200, null],
]) {
  test(`returns ${expectedStatus} for a dismissal that expects ${commentCount} of 2 comments`, async () => {
    const panel = await createPanelWithTicket();
    await runSteps(panel, ['client comment', 'client comment']);
    const fields = { awaitingParty: null, expectedValues: { awaitingParty: 'staff', commentCount } };

    await panel.team.patch(`/tickets/${panel.ticket.id}`).send(fields).expect(expectedStatus);

    assert.equal((await runSteps(panel, [])).awaitingParty, expectedParty);
  });
}

test('returns 400 when an update names a party', async () => {
  const { admin, ticket } = await createPanelWithTicket();

  await admin.patch(`/tickets/${ticket.id}`).send({ awaitingParty: 'client' }).expect(400);
});

test('reminds only the requester, once, after three days', async () => {
  const panel = await createPanelWithTicket();
  const otherClient = await STEPS['add client'](panel);
  await runSteps(panel, ['question']);

  await Promise.all([scanAfterHours(72), scanAfterHours(72)]);
  await scanAfterHours(200);

  assert.deepEqual([await countReminders(panel.client), await countReminders(otherClient)], [1, 0]);
});

test("reminds the project's clients when the requester has left", async () => {
  const panel = await createPanelWithTicket();
  const otherClient = await STEPS['add client'](panel);
  await runSteps(panel, ['question', 'remove client']);

  await scanAfterHours(72);

  assert.equal(await countReminders(otherClient), 1);
});

for (const [stepNames, hours] of [
  [['question'], 71],
  [['question', 'client comment'], 72],
  [['question', 'archive'], 72],
]) {
  test(`sends no reminder ${hours} hours after: ${stepNames.join(', ')}`, async () => {
    const panel = await createPanelWithTicket();
    await runSteps(panel, stepNames);

    await scanAfterHours(hours);

    assert.equal(await countReminders(panel.client), 0);
  });
}

for (const [description, stepName, expectedCount] of [
  ['reminds again of a new wait', 'question', 2],
  ['does not remind again of a restored wait', 'delete newest', 1],
]) {
  test(description, async () => {
    const panel = await createPanelWithTicket();
    await runSteps(panel, ['question']);
    await scanAfterHours(72);
    await runSteps(panel, ['client comment', stepName]);

    await scanAfterHours(72);

    assert.equal(await countReminders(panel.client), expectedCount);
  });
}
