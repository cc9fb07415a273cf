import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithTicket, createTestMember } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { createTestComment, listItems, readBody, updateTestTicket } from '../helpers/records.js';

const ACCEPTANCE = { signOff: 'accepted', text: undefined };
const DISPUTE = { signOff: 'disputed', text: 'Still fails' };

async function createPanelWithDoneTicket() {
  const panel = await createPanelWithTicket();
  await updateTestTicket(panel.admin, panel.ticket, { status: 'done', assigneeId: panel.team.id });
  return panel;
}

const STEPS = {
  accept: ({ client, ticket }) => createTestComment(client, ticket, ACCEPTANCE),
  dispute: ({ client, ticket }) => createTestComment(client, ticket, DISPUTE),
  'second client accepts': async ({ panelId, project, ticket }) => {
    const secondClient = await createTestMember(panelId, 'client', { projectIds: [project.id] });
    await createTestComment(secondClient, ticket, ACCEPTANCE);
  },
  question: ({ team, ticket }) => createTestComment(team, ticket, { isQuestion: true }),
  reopen: ({ team, ticket }) => updateTestTicket(team, ticket, { status: 'in_progress' }),
  'set done': ({ team, ticket }) => updateTestTicket(team, ticket, { status: 'done' }),
  'delete oldest': async ({ client, ticket }) => {
    const comments = await listItems(client, `/tickets/${ticket.id}/comments`);
    await readBody(client.delete(`/comments/${comments.at(-1).id}`));
  },
};

for (const [stepNames, expectedState] of [
  [['accept'], ['done', 'accepted', null]],
  [['dispute'], ['done', 'disputed', 'staff']],
  [
    ['question', 'accept'],
    ['done', 'accepted', 'client'],
  ],
  [
    ['dispute', 'second client accepts'],
    ['done', 'disputed', 'staff'],
  ],
  [
    ['second client accepts', 'dispute'],
    ['done', 'disputed', 'staff'],
  ],
  [
    ['dispute', 'reopen'],
    ['in_progress', null, 'staff'],
  ],
  [
    ['dispute', 'reopen', 'set done', 'second client accepts'],
    ['done', 'accepted', null],
  ],
  [
    ['reopen', 'accept'],
    ['in_progress', null, null],
  ],
  [
    ['reopen', 'dispute'],
    ['in_progress', null, 'staff'],
  ],
  [
    ['reopen', 'accept', 'set done'],
    ['done', null, null],
  ],
  [
    ['accept', 'delete oldest'],
    ['done', null, null],
  ],
  [
    ['dispute', 'second client accepts', 'delete oldest'],
    ['done', 'accepted', null],
  ],
]) {
  test(`has status, signOff and awaitingParty ${JSON.stringify(expectedState)} after ${stepNames.join(', ')}`, async () => {
    const panel = await createPanelWithDoneTicket();

    for (const stepName of stepNames) await STEPS[stepName](panel);

    const { status, signOff, awaitingParty } = await readBody(
      panel.client.get(`/tickets/${panel.ticket.id}`),
    );
    assert.deepEqual([status, signOff, awaitingParty], expectedState);
  });
}

for (const [role, fields, expectedStatus] of [
  ['admin', ACCEPTANCE, 403],
  ['team', DISPUTE, 403],
  ['client', { signOff: 'disputed' }, 400],
]) {
  test(`returns ${expectedStatus} when ${role} sends ${JSON.stringify(fields)}`, async () => {
    const panel = await createPanelWithDoneTicket();

    const response = await panel[role].post(`/tickets/${panel.ticket.id}/comments`).send(fields);

    assert.equal(response.status, expectedStatus);
  });
}

for (const view of ['awaitingReply', 'assignedToMe']) {
  test(`${view} lists a disputed ticket with its complaint after another client accepts`, async () => {
    const panel = await createPanelWithDoneTicket();
    await STEPS.dispute(panel);
    await STEPS['second client accepts'](panel);

    const [{ signOff, lastComment }] = await listItems(panel.team, '/tickets', {
      [view]: true,
      sort: 'urgency',
    });

    assert.deepEqual([signOff, lastComment.text], ['disputed', DISPUTE.text]);
  });
}

for (const [stepName, expectedTemplate, expectedPreview] of [
  ['accept', 'sign_off_accepted', 'Checkout fails'],
  ['dispute', 'sign_off_disputed', DISPUTE.text],
]) {
  test(`sends the assignee ${expectedTemplate}`, async () => {
    const panel = await createPanelWithDoneTicket();

    await STEPS[stepName](panel);

    const [{ template, preview }] = await listNotifications(panel.team, 'comment');
    assert.deepEqual([template, preview], [expectedTemplate, expectedPreview]);
  });
}
