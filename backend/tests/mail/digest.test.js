import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { sendDueReminders } from '../../src/services/reminder.service.js';
import { listMails } from '../helpers/accounts.js';
import {
  buildInterval,
  createProjectMeeting,
  deleteTestMeeting,
  listMeetingNotifications,
  shiftInstant,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { addTestMembership, createTestPanel } from '../helpers/members.js';
import { listMailsAfter, runDigestAfter } from '../helpers/notifications.js';
import { createTestMessage, createTestTicket, readBody } from '../helpers/records.js';

async function createPanelWithUnreadTicket() {
  const panel = await createTestPanel();
  await createTestTicket(panel.admin, panel.project);
  return panel;
}

function updateSettings(member, settings) {
  return readBody(member.patch('/me/notification-settings').send(settings));
}

async function listSubjects(member) {
  return (await listMails(member)).map((mail) => mail.subject);
}

test('sends notifications that are unread after 15 minutes as one mail, newest first', async () => {
  const { admin, client, project } = await createPanelWithUnreadTicket();
  await createTestTicket(admin, project, { title: 'New logo' });

  await runDigestAfter(15);

  assert.deepEqual(await listSubjects(client), ['Studio: 2 unread updates']);
  const [{ text }] = await listMails(client);
  assert.match(text, /#2 New logo\nWebsite\n\nOlga created this ticket\n\n#1 Checkout fails\n/);
});

test('sends one mail per panel, from that panel', async () => {
  const { client } = await createPanelWithUnreadTicket();
  const otherPanel = await createTestPanel();
  await readBody(otherPanel.admin.patch('/panel').send({ name: 'Print shop' }));
  await addTestMembership(client, { panelId: otherPanel.panelId, role: 'team' });
  await createTestTicket(otherPanel.admin, otherPanel.project, { title: 'Flyer' });

  const mails = await listMailsAfter(15, client);

  assert.deepEqual(mails.map(({ from, subject }) => [from.name, subject]).sort(), [
    ['Print shop via Kwitek', '#1 Flyer'],
    ['Studio via Kwitek', '#1 Checkout fails'],
  ]);
});

test('sends nothing after 14 minutes', async () => {
  const { client } = await createPanelWithUnreadTicket();

  await runDigestAfter(14);

  assert.deepEqual(await listSubjects(client), []);
});

test('omits a read notification', async () => {
  const { client } = await createPanelWithUnreadTicket();
  await readBody(client.post('/notifications/read-all').send({}));

  await runDigestAfter(15);

  assert.deepEqual(await listSubjects(client), []);
});

test('omits a type that was muted after its notification', async () => {
  const { client } = await createPanelWithUnreadTicket();
  await updateSettings(client, { ticketNew: false });

  await runDigestAfter(15);

  assert.deepEqual(await listSubjects(client), []);
});

test('omits a meeting reminder', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  await sendDueReminders(new Date(shiftInstant(meeting.startAt, -meeting.reminderMinutes)));

  await runDigestAfter(15);

  assert.equal((await listMeetingNotifications(panel.admin, 'meeting_reminder')).length, 1);
  assert.deepEqual(await listSubjects(panel.admin), []);
});

test('sends no notification mail when emailDigest is off', async () => {
  const panel = await createPanelWithUnreadTicket();
  await updateSettings(panel.client, { emailDigest: false });
  await deleteTestMeeting(panel.admin, await createProjectMeeting(panel));

  await runDigestAfter(15);

  assert.deepEqual(await listSubjects(panel.client), []);
});

test('mails a notification once, across concurrent and later runs', async () => {
  const { client } = await createPanelWithUnreadTicket();

  await Promise.all(range(4).map(() => runDigestAfter(15)));
  await runDigestAfter(180);

  assert.deepEqual(await listSubjects(client), ['#1 Checkout fails']);
});

test('holds a new notification until an hour after the last digest', async () => {
  const { admin, client, project } = await createPanelWithUnreadTicket();
  await runDigestAfter(15);
  await createTestTicket(admin, project);

  await runDigestAfter(15 + 59);
  assert.equal((await listMails(client)).length, 1);

  await runDigestAfter(15 + 60);
  assert.equal((await listMails(client)).length, 2);
});

test("writes the digest in the recipient's language", async () => {
  const { admin, client, project } = await createTestPanel();
  await readBody(client.patch('/me').send({ language: 'pl' }));
  await Promise.all(range(2).map(() => createTestTicket(admin, project)));

  await runDigestAfter(15);

  const [mail] = await listMails(client);
  assert.equal(mail.subject, 'Studio: 2 nowe powiadomienia');
});

test('lists 200 entries and counts the rest', async () => {
  const { admin, client, project } = await createTestPanel();
  for (const index of range(202)) await createTestMessage(admin, project, { text: `Message ${index}` });

  await runDigestAfter(15);

  const [mail] = await listMails(client);
  assert.equal(mail.text.match(/Message \d+/g).length, 200);
  assert.match(mail.text, /And 2 more/);
});

test("mails a moved meeting at once, in the recipient's time zone", async () => {
  const panel = await createTestPanel();
  await readBody(panel.client.patch('/me').send({ timeZone: 'America/New_York' }));
  const meeting = await createProjectMeeting(panel);

  await updateTestMeeting(panel.admin, meeting, buildInterval('2090-01-10T15:00:00.000Z'));

  const [mail] = await listMails(panel.client);
  assert.equal(mail.subject, 'Olga moved Design review');
  assert.match(mail.text, /New time:\s+Tuesday, 10 January, 10:00 EST/);
});

test('mails a cancelled meeting at once and not again in the digest', async () => {
  const panel = await createTestPanel();
  await deleteTestMeeting(panel.admin, await createProjectMeeting(panel));

  await runDigestAfter(15);

  assert.deepEqual(await listSubjects(panel.client), ['Olga cancelled Design review']);
});
