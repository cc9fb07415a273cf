import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_AMOUNT_MINOR_UNITS } from '@kwitek/common';
import { pick } from 'es-toolkit';
import {
  APPROVAL,
  createPanelWithApproval,
  createTestApproval,
  postApproval,
  postDecision,
} from '../helpers/approvals.js';
import { createPanelWithTicket, createTestMember } from '../helpers/members.js';
import {
  createTestComment,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';

function listApprovals({ admin, ticket }) {
  return listItems(admin, `/tickets/${ticket.id}/approvals`);
}

async function listApprovalNotifications(member) {
  const notifications = await listItems(member, '/notifications');
  return notifications.filter(({ template }) => template.startsWith('approval_'));
}

const STEPS = {
  ask: ({ admin, ticket }) => createTestApproval(admin, ticket),
  approve: ({ client, approval }) => readBody(postDecision(client, approval, 'approved')),
  decline: ({ client, approval }) => readBody(postDecision(client, approval, 'declined')),
  withdraw: ({ team, approval }) => readBody(postDecision(team, approval, 'withdrawn')),
  reply: ({ team, ticket }) => createTestComment(team, ticket),
  'client comment': ({ client, ticket }) => createTestComment(client, ticket),
  'delete comment': async ({ admin, ticket }) => {
    const [comment] = await listItems(admin, `/tickets/${ticket.id}/comments`);
    await readBody(admin.delete(`/comments/${comment.id}`));
  },
  dismiss: ({ team, ticket }) => updateTestTicket(team, ticket, { awaitingParty: null }),
  close: ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'rejected' }),
  'close and dismiss': ({ admin, ticket }) =>
    updateTestTicket(admin, ticket, { status: 'done', awaitingParty: null }),
  'set unclear': ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'unclear' }),
  'set on_hold': ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'on_hold' }),
  'add client': ({ panelId, project }) => createTestMember(panelId, 'client', { projectIds: [project.id] }),
  'remove client': ({ admin, client }) => readBody(admin.delete(`/members/${client.id}`)),
  'revoke project': ({ admin, project }) => updateTestProject(admin, project, { clientIds: [] }),
};

test('creates a pending approval that the client can read', async () => {
  const { admin, client, ticket, approval } = await createPanelWithApproval();

  assert.deepEqual(await listItems(client, `/tickets/${ticket.id}/approvals`), [approval]);
  assert.deepEqual(pick(approval, Object.keys(APPROVAL)), APPROVAL);
  assert.deepEqual(
    [approval.status, approval.requestedBy.id, approval.decidedBy],
    ['pending', admin.id, null],
  );
});

for (const [fields, expectedAmount] of [
  [{ amountMinorUnits: undefined, currency: undefined }, [null, null]],
  [{ amountMinorUnits: null, currency: null }, [null, null]],
  [{ amountMinorUnits: MAX_AMOUNT_MINOR_UNITS, currency: ' jpy ' }, [MAX_AMOUNT_MINOR_UNITS, 'JPY']],
]) {
  test(`accepts the amount ${JSON.stringify(fields)}`, async () => {
    const { admin, ticket } = await createPanelWithTicket();

    const { amountMinorUnits, currency } = await createTestApproval(admin, ticket, fields);

    assert.deepEqual([amountMinorUnits, currency], expectedAmount);
  });
}

for (const fields of [
  { text: ' ' },
  { currency: null },
  { currency: 'ZZZ' },
  { amountMinorUnits: null },
  { amountMinorUnits: -1 },
  { amountMinorUnits: 24.5 },
]) {
  test(`returns 400 for ${JSON.stringify(fields)}`, async () => {
    const { admin, ticket } = await createPanelWithTicket();

    const { status, body } = await postApproval(admin, ticket, fields);

    assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(fields)]);
  });
}

for (const [stepName, expectedCode] of [
  ['ask', 'approval_pending'],
  ['close', 'ticket_closed'],
  ['revoke project', 'no_client'],
]) {
  test(`returns 409 ${expectedCode} for a request after "${stepName}"`, async () => {
    const panel = await createPanelWithTicket();
    await STEPS[stepName](panel);

    const { status, body } = await postApproval(panel.admin, panel.ticket);

    assert.deepEqual([status, body.code], [409, expectedCode]);
  });
}

for (const [stepNames, expectedStatus, expectedParty] of [
  [[], 'pending', 'client'],
  [['approve'], 'approved', 'staff'],
  [['decline'], 'declined', 'staff'],
  [['approve', 'reply'], 'approved', null],
  [['approve', 'close'], 'approved', null],
  [['withdraw'], 'withdrawn', null],
  [['withdraw', 'ask'], 'pending', 'client'],
  [['client comment', 'withdraw'], 'withdrawn', 'staff'],
  [['client comment', 'reply'], 'pending', 'client'],
  [['client comment', 'dismiss'], 'pending', 'client'],
  [['set unclear', 'set on_hold'], 'pending', 'client'],
  [['close'], 'withdrawn', null],
  [['close and dismiss'], 'withdrawn', null],
  [['close', 'set on_hold'], 'withdrawn', null],
  [['remove client'], 'withdrawn', null],
  [['client comment', 'revoke project'], 'withdrawn', 'staff'],
  [['add client', 'remove client'], 'pending', 'client'],
  [['client comment', 'delete comment'], 'pending', 'client'],
  [['client comment', 'reply', 'client comment', 'delete comment'], 'pending', 'client'],
  [['client comment', 'approve', 'delete comment'], 'approved', 'staff'],
  [['client comment', 'withdraw', 'delete comment'], 'withdrawn', null],
]) {
  test(`is ${expectedStatus} and awaits ${expectedParty} after ${['ask', ...stepNames].join(', ')}`, async () => {
    const panel = await createPanelWithApproval();

    for (const stepName of stepNames) await STEPS[stepName](panel);

    const [{ status }] = await listApprovals(panel);
    const { awaitingParty } = await readBody(panel.admin.get(`/tickets/${panel.ticket.id}`));
    assert.deepEqual([status, awaitingParty], [expectedStatus, expectedParty]);
  });
}

for (const [role, status] of [
  ['admin', 'approved'],
  ['team', 'declined'],
  ['client', 'withdrawn'],
]) {
  test(`returns 403 when ${role} sets ${status}`, async () => {
    const panel = await createPanelWithApproval();

    const response = await postDecision(panel[role], panel.approval, status);

    assert.equal(response.status, 403);
  });
}

for (const statuses of [
  ['approved', 'declined', 'withdrawn'],
  ['declined', 'withdrawn', 'approved'],
  ['withdrawn', 'approved', 'declined'],
]) {
  test(`concurrent decisions ${statuses.join(', ')} leave one outcome`, async () => {
    const panel = await createPanelWithApproval();
    const callers = {
      approved: panel.client,
      declined: await STEPS['add client'](panel),
      withdrawn: panel.team,
    };

    const responses = await Promise.all(
      statuses.map((status) => postDecision(callers[status], panel.approval, status)),
    );

    const { body: outcome } = responses.find(({ ok }) => ok);
    const templates = (await listApprovalNotifications(panel.admin)).map(({ template }) => template);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409]);
    assert.deepEqual(await listApprovals(panel), [outcome]);
    assert.deepEqual(templates, outcome.status === 'withdrawn' ? [] : [`approval_${outcome.status}`]);
  });
}

test('concurrent requests create one approval', async () => {
  const { admin, ticket } = await createPanelWithTicket();

  const responses = await Promise.all([postApproval(admin, ticket), postApproval(admin, ticket)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('notifies the client of a request, with its amount', async () => {
  const { client, approval } = await createPanelWithApproval();

  const [{ preview, params }] = await listApprovalNotifications(client);

  assert.deepEqual([preview, params.approvalId], ['PLN\u00A02,400.50 · Checkout fails', approval.id]);
});

test('deletes the notification of a withdrawn request', async () => {
  const panel = await createPanelWithApproval();

  await STEPS.withdraw(panel);

  assert.deepEqual(await listApprovalNotifications(panel.client), []);
});

test('notifies the asker and the assignee of an answer', async () => {
  const { admin, team, client, ticket, panelId } = await createPanelWithTicket();
  const assignee = await createTestMember(panelId, 'team');
  await updateTestTicket(admin, ticket, { assigneeId: team.id });
  const approval = await createTestApproval(team, ticket);
  await updateTestTicket(admin, ticket, { assigneeId: assignee.id });

  await readBody(postDecision(client, approval, 'approved'));

  const notificationLists = await Promise.all([team, assignee, admin].map(listApprovalNotifications));
  assert.deepEqual(
    notificationLists.map(({ length }) => length),
    [1, 1, 0],
  );
});
