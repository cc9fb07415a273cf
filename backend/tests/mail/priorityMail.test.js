import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { createProjectMeeting } from '../helpers/meetings.js';
import { createPanelWithTicket, createTestMember } from '../helpers/members.js';
import { listMailsAfter, runDigestAfter } from '../helpers/notifications.js';
import { createTestProposal } from '../helpers/proposals.js';
import {
  createTestComment,
  createTestMessage,
  createTestTicket,
  readBody,
  updateTestTicket,
} from '../helpers/records.js';

function askQuestion({ team, ticket }) {
  return createTestComment(team, ticket, { text: 'Which browser?', isQuestion: true });
}

for (const [eventName, createEvent, expectedPattern] of [
  ['a question', askQuestion, /^#1 Checkout fails.*Marek has a question.*Which browser\?/s],
  [
    'Unclear',
    ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'unclear' }),
    /Olga has a question/,
  ],
  [
    'an approval request',
    ({ admin, ticket }) =>
      readBody(
        admin
          .post(`/tickets/${ticket.id}/approvals`)
          .send({ text: 'New gateway', amountMinorUnits: 12050, currency: 'EUR' }),
      ),
    /Olga asks for your approval.*120\.50.*New gateway/s,
  ],
  [
    'a mention',
    ({ team, client, ticket }) =>
      createTestComment(team, ticket, { text: '@Anna, look', mentionedUserIds: [client.id] }),
    /Marek mentioned you.*@Anna, look/s,
  ],
  [
    'a chat mention',
    ({ team, client, project }) =>
      createTestMessage(team, project, { text: '@Anna, look', mentionedUserIds: [client.id] }),
    /^Chat: Website.*Marek mentioned you.*@Anna, look/s,
  ],
  [
    'an urgent ticket',
    ({ team, project }) =>
      createTestTicket(team, project, { priority: 'urgent', description: 'Nobody can pay' }),
    /Marek created this urgent ticket.*Nobody can pay/s,
  ],
  [
    'a meeting invitation',
    (panel) => createProjectMeeting(panel, { location: 'Room 2' }),
    /^Olga invited you to Design review.*Monday, 9 January, 09:00 UTC\s+Room 2/s,
  ],
]) {
  test(`mails ${eventName} once, after 2 minutes`, async () => {
    const panel = await createPanelWithTicket();
    await createEvent(panel);

    assert.deepEqual(await listMailsAfter(1, panel.client), []);
    const [mail] = await listMailsAfter(2, panel.client);

    assert.match(mail.text, expectedPattern);
    assert.deepEqual(await listMailsAfter(180, panel.client), [mail]);
  });
}

test("mails Unclear to the project's clients if the ticket has no requester", async () => {
  const { admin, client, project } = await createPanelWithTicket();
  const ticket = await createTestTicket(admin, project);

  await updateTestTicket(admin, ticket, { status: 'unclear' });

  assert.match((await listMailsAfter(2, client))[0].text, /Olga has a question/);
});

test('mails Unclear to another client only once the requester has lost the project', async () => {
  const { admin, client, project, ticket } = await createPanelWithTicket();
  const laterTicket = await createTestTicket(client, project, { title: 'New logo' });
  const colleague = await createTestMember(admin.panelId, 'client', { projectIds: [project.id] });

  await updateTestTicket(admin, ticket, { status: 'unclear' });
  await readBody(admin.delete(`/members/${client.id}`));
  await updateTestTicket(admin, laterTicket, { status: 'unclear' });

  const subjects = (await listMailsAfter(2, colleague)).map(({ subject }) => subject);
  assert.deepEqual(subjects, ['#2 New logo']);
});

test('mails a question once across concurrent scans', async () => {
  const panel = await createPanelWithTicket();
  await askQuestion(panel);

  await Promise.all(range(4).map(() => runDigestAfter(2)));

  assert.equal((await listMailsAfter(3, panel.client)).length, 1);
});

test('does not mail a question that was read', async () => {
  const panel = await createPanelWithTicket();
  await askQuestion(panel);
  await readBody(panel.client.post('/notifications/read-all').send({}));

  assert.deepEqual(await listMailsAfter(2, panel.client), []);
});

test("leaves a question to the client for staff's hourly digest", async () => {
  const panel = await createPanelWithTicket();
  await askQuestion(panel);

  assert.deepEqual(await listMailsAfter(2, panel.admin), []);
  assert.match((await listMailsAfter(15, panel.admin))[0].text, /Marek commented/);
});

test('mails a question within the hour after a digest, in the same thread', async () => {
  const panel = await createPanelWithTicket();
  await createTestComment(panel.team, panel.ticket);
  await listMailsAfter(15, panel.client);
  await askQuestion(panel);

  const [digestMail, questionMail] = await listMailsAfter(17, panel.client);

  assert.equal(questionMail.subject, digestMail.subject);
  assert.equal(questionMail.references, digestMail.references);
  assert.equal(questionMail.references, `<ticket-${panel.ticket.id}@kwitek.example>`);
});

test('adds the unread comments of the same ticket, and leaves other tickets for the digest', async () => {
  const { admin, team, client, project, ticket } = await createPanelWithTicket();
  await createTestTicket(team, project, { title: 'New logo' });
  await updateTestTicket(admin, ticket, { status: 'unclear' });
  await createTestComment(team, ticket, { text: 'Which browser?' });

  const [mail] = await listMailsAfter(2, client);
  const mails = await listMailsAfter(15, client);

  assert.match(mail.text, /Which browser\?/);
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['#1 Checkout fails', '#2 New logo'],
  );
});

test('links the button to the question', async () => {
  const panel = await createPanelWithTicket();
  await createTestComment(panel.team, panel.ticket);
  const question = await askQuestion(panel);

  const [{ text }] = await listMailsAfter(2, panel.client);

  assert.ok(
    text.includes(
      `/open#ticket?panelId=${panel.panelId}&targetId=${panel.ticket.id}&commentId=${question.id}`,
    ),
  );
});

test('lists each time of a call request on its own line', async () => {
  const panel = await createPanelWithTicket();
  await createTestProposal(panel);

  const [{ text }] = await listMailsAfter(2, panel.admin);

  assert.match(text, /Tuesday, 10 January, 09:00 UTC\n +Wednesday, 11 January, 13:30 UTC/);
});
