import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import nodemailer from 'nodemailer';
import { db } from '../../src/config/database.js';
import { prepareDigestMail, prepareMeetingChangeMail } from '../../src/services/digest.service.js';
import { updateTestMeeting } from '../helpers/meetings.js';
import { createOtherProject, createPanelWithTicket, createTestPanel } from '../helpers/members.js';
import { listMailsAfter } from '../helpers/notifications.js';
import { createTestComment, createTestTicket, listItems, readBody } from '../helpers/records.js';
import { createScenario } from '../helpers/scenario.js';

/** Returns the payload of a job that was queued for all of the member's notifications. */
async function buildQueuedPayload(member, messageIds = []) {
  const notifications = await listItems(member, '/notifications');
  return { userId: member.id, notificationIds: notifications.map(({ id }) => id), messageIds };
}

async function createPanelWithComments(secretFields) {
  const panel = await createPanelWithTicket();
  await createTestComment(panel.team, panel.ticket);
  const secretComment = await createTestComment(panel.admin, panel.ticket, {
    text: 'Secret',
    ...secretFields,
  });
  await createTestComment(panel.admin, panel.ticket, { text: 'Public reply' });
  return { ...panel, secretComment };
}

function assertOnlyPublicText(mail) {
  assert.match(mail.text, /Public reply/);
  assert.doesNotMatch(JSON.stringify(mail), /Secret|internal/i);
}

test('mails an internal note to staff and not to a client', async () => {
  const { team, client } = await createPanelWithComments({ isInternal: true });

  assertOnlyPublicText((await listMailsAfter(15, client))[0]);
  assert.match((await listMailsAfter(15, team))[0].text, /Olga left an internal note.*Secret/s);
});

test('says that a mention is in an internal note', async () => {
  const { admin, team, ticket } = await createPanelWithTicket();

  await createTestComment(admin, ticket, {
    text: '@Marek, look',
    isInternal: true,
    mentionedUserIds: [team.id],
  });

  assert.match((await listMailsAfter(2, team))[0].text, /Olga mentioned you in an internal note/);
});

test('omits an internal note if its reader became a client while the mail was queued', async () => {
  const { admin, team, project } = await createPanelWithComments({ isInternal: true });
  const payload = await buildQueuedPayload(team);

  await readBody(admin.patch(`/members/${team.id}`).send({ role: 'client', projectIds: [project.id] }));

  assertOnlyPublicText(await prepareDigestMail(payload));
});

test('omits a comment that was deleted while the mail was queued', async () => {
  const { admin, client, secretComment } = await createPanelWithComments();
  const payload = await buildQueuedPayload(client);

  await readBody(admin.delete(`/comments/${secretComment.id}`));

  assertOnlyPublicText(await prepareDigestMail(payload));
});

for (const [changeName, sendChange] of [
  ['lost the project', ({ admin, client }) => admin.patch(`/members/${client.id}`).send({ projectIds: [] })],
  ['was removed from the panel', ({ admin, client }) => admin.delete(`/members/${client.id}`)],
]) {
  test(`drops every queued mail of a client who ${changeName}`, async () => {
    const scenario = await createScenario();
    const { admin, client, params } = scenario;
    await updateTestMeeting(admin, { id: params.meetingId }, { location: 'Room 2' });
    const payload = await buildQueuedPayload(client, [params.messageId]);
    const prepareMails = () =>
      Promise.all([
        prepareDigestMail(payload),
        prepareMeetingChangeMail({ notificationId: payload.notificationIds[0] }),
      ]);
    assert.ok((await prepareMails()).every(Boolean));

    await readBody(sendChange(scenario));

    assert.deepEqual(await prepareMails(), [null, null]);
  });
}

test('drops a queued mail about a ticket that moved to a project of another client', async () => {
  const { admin, client, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project);
  const { otherProject } = await createOtherProject(admin);
  const payload = await buildQueuedPayload(client);

  await readBody(admin.patch(`/tickets/${ticket.id}`).send({ projectId: otherProject.id }));

  assert.equal(await prepareDigestMail(payload), null);
});

for (const userText of [
  'Żółć & Ёлка',
  '"Bank" <ceo@example.com>, other@example.com',
  '<a href="https://example.com">Pay</a> {{actor}} $t(mail.reason)',
]) {
  test(`keeps ${userText} as text in the sender, the subject and the HTML`, async () => {
    const { panelId, team, client, project, ticket } = await createPanelWithTicket();
    await db('panels').where('id', panelId).update({ name: userText });
    await db('projects').where('id', project.id).update({ name: userText });
    await db('users').where('id', team.id).update({ name: userText });
    await db('tickets').where('id', ticket.id).update({ title: userText });
    await createTestComment(team, ticket, { text: userText });

    const [mail] = await listMailsAfter(15, client);
    const { message } = await nodemailer.createTransport({ streamTransport: true }).sendMail(mail);
    const { from, subject, text, html } = await simpleParser(message);

    assert.deepEqual(from.value, [{ name: `${userText} via Kwitek`, address: 'kwitek@example.com' }]);
    assert.equal(subject, `#1 ${userText}`);
    assert.ok(text.includes(`${userText} commented`));
    assert.deepEqual(html.match(/<a href="[^#?"]*/g), [
      '<a href="https://kwitek.example/open',
      '<a href="https://kwitek.example/unsubscribe',
    ]);
  });
}
