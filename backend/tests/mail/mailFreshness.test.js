import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subMinutes } from 'date-fns/subMinutes';
import { db } from '../../src/config/database.js';
import { prepareMeetingChangeMail } from '../../src/services/digest.service.js';
import { sendDueReminders } from '../../src/services/reminder.service.js';
import { createTestGoal } from '../helpers/goals.js';
import {
  buildInterval,
  createProjectMeeting,
  listMeetingNotifications,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createPanelWithTicket } from '../helpers/members.js';
import { listMailsAfter } from '../helpers/notifications.js';
import { createTestComment, readBody, updateTestProject, updateTestTicket } from '../helpers/records.js';

const DUE_AT = '2090-01-09T09:00:00.000Z';

async function readMailText({ client }) {
  return (await listMailsAfter(15, client)).map(({ text }) => text).join('\n');
}

async function createPanelWithDueTicket() {
  const panel = await createPanelWithTicket();
  await updateTestTicket(panel.admin, panel.ticket, { dueAt: DUE_AT });
  await readBody(panel.client.post('/notifications/read-all').send({}));
  for (const minutes of [24 * 60, 60]) await sendDueReminders(subMinutes(DUE_AT, minutes));
  return panel;
}

test("states a deadline once, as an absolute time in the reader's zone", async () => {
  const panel = await createPanelWithDueTicket();
  await readBody(panel.client.patch('/me').send({ timeZone: 'Asia/Tokyo' }));

  const text = await readMailText(panel);

  assert.deepEqual(text.match(/Due soon\s+.*/g), ['Due soon\nMonday, 9 January, 18:00 GMT+9']);
});

for (const [changeName, changeTicket] of [
  ['is done', ({ admin, ticket }) => updateTestTicket(admin, ticket, { status: 'done' })],
  [
    'was postponed',
    ({ admin, ticket }) => updateTestTicket(admin, ticket, { dueAt: '2091-01-09T09:00:00.000Z' }),
  ],
  ['lost its due date', ({ admin, ticket }) => updateTestTicket(admin, ticket, { dueAt: null })],
  ['was archived', ({ admin, project }) => updateTestProject(admin, project, { archived: true })],
  [
    'is overdue',
    ({ ticket }) =>
      db('tickets')
        .where('id', ticket.id)
        .update({ dueAt: subMinutes(new Date(), 1) }),
  ],
]) {
  test(`omits the deadline of a ticket that ${changeName}`, async () => {
    const panel = await createPanelWithDueTicket();

    await changeTicket(panel);

    assert.doesNotMatch(await readMailText(panel), /Due soon/);
  });
}

test('omits the deadline of a done goal, and names an open one by its current title', async () => {
  const panel = await createPanelWithTicket();
  const doneGoal = await createTestGoal(panel.admin, panel.project, { deadline: DUE_AT });
  const openGoal = await createTestGoal(panel.admin, panel.project, { deadline: DUE_AT });
  await sendDueReminders(subMinutes(DUE_AT, 60));

  await readBody(panel.admin.patch(`/goals/${doneGoal.id}`).send({ done: true }));
  await readBody(panel.admin.patch(`/goals/${openGoal.id}`).send({ title: 'Beta' }));

  assert.deepEqual((await readMailText(panel)).match(/Goal: .*/g), ['Goal: Beta']);
});

test('states only the current status', async () => {
  const panel = await createPanelWithTicket();
  for (const status of ['done', 'unclear', 'in_progress'])
    await updateTestTicket(panel.admin, panel.ticket, { status });

  assert.deepEqual((await readMailText(panel)).match(/Olga .*/g), ['Olga set the status to In progress']);
});

test("gives a moved meeting's new time in its invitation", async () => {
  const panel = await createPanelWithTicket();
  const meeting = await createProjectMeeting(panel);

  await updateTestMeeting(panel.admin, meeting, buildInterval('2090-01-10T15:00:00.000Z'));

  const text = await readMailText(panel);
  assert.match(text, /invited you to Design review\s+Tuesday, 10 January, 15:00 UTC/);
  assert.doesNotMatch(text, /9 January/);
});

test('omits an invitation that the archival of its project cancelled', async () => {
  const panel = await createPanelWithTicket();
  await createProjectMeeting(panel);

  await updateTestProject(panel.admin, panel.project, { archived: true });

  assert.deepEqual((await readMailText(panel)).match(/Olga .*/g), ['Olga cancelled 1 upcoming meeting']);
});

test('drops a queued cancellation once its project is restored', async () => {
  const panel = await createPanelWithTicket();
  await createProjectMeeting(panel);
  await updateTestProject(panel.admin, panel.project, { archived: true });
  const [{ id: notificationId }] = await listMeetingNotifications(panel.client, 'project_meetings_cancelled');

  await updateTestProject(panel.admin, panel.project, { archived: false });

  assert.equal(await prepareMeetingChangeMail({ notificationId }), null);
});

test('omits an approval request that is no longer pending', async () => {
  const panel = await createPanelWithTicket();
  const { id } = await readBody(
    panel.admin.post(`/tickets/${panel.ticket.id}/approvals`).send({ text: 'New gateway' }),
  );

  await db('approvals').where({ id }).update({ status: 'withdrawn', decidedAt: new Date() });

  assert.equal(await readMailText(panel), '');
});

test("quotes a comment's current text in full", async () => {
  const panel = await createPanelWithTicket();
  const { id } = await createTestComment(panel.team, panel.ticket);
  const editedText = `${'A long explanation. '.repeat(140)}The end.`;

  await readBody(panel.team.patch(`/comments/${id}`).send({ text: editedText }));

  assert.ok((await readMailText(panel)).includes(editedText));
});
