import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { deleteOrphanedGuestMails, releaseWithheldGuestMails } from '../../src/services/guestMail.service.js';
import { deleteAccount, listMails } from '../helpers/accounts.js';
import { createTestEmail } from '../helpers/emails.js';
import {
  buildInterval,
  createProjectMeeting,
  createTestSeries,
  deleteTestMeeting,
  getTestMeeting,
  listOccurrences,
  postMeeting,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { deleteTestProject, readBody, updateTestProject } from '../helpers/records.js';
import { waitForJobs } from '../helpers/testServer.js';

const INVITATION = 'Invitation: Design review';
const UPDATE = 'Updated: Design review';
const CANCELLATION = 'Cancelled: Design review';
const NEW_INTERVAL = buildInterval('2090-01-10T12:00:00.000Z');

function exhaustMailQuota({ panelId }) {
  return db('mailReservations').insert(range(100).map(() => ({ panelId })));
}

async function resetMailQuota({ panelId }) {
  await db('mailReservations').where({ panelId }).delete();
  await Promise.all([releaseWithheldGuestMails(), releaseWithheldGuestMails()]);
}

async function createGuestScenario({ isQuotaExhausted, ...fields } = {}) {
  const panel = await createTestPanel();
  if (isQuotaExhausted) await exhaustMailQuota(panel);
  const email = createTestEmail();
  const meeting = await createProjectMeeting(panel, { guestEmails: [email], ...fields });
  await waitForJobs();
  return { ...panel, email, meeting };
}

async function editMeeting({ admin, meeting }, fields) {
  await updateTestMeeting(admin, meeting, fields);
  await waitForJobs();
}

async function listSubjects({ email }) {
  return (await listMails({ email })).map(({ subject }) => subject);
}

const CANCELLING_ACTIONS = {
  'the guest is removed': (scenario) => editMeeting(scenario, { guestEmails: [], title: 'Confidential' }),
  'the meeting is deleted': ({ admin, meeting }) => deleteTestMeeting(admin, meeting),
  'the project is archived': ({ admin, project }) => updateTestProject(admin, project, { archived: true }),
  'the project is deleted': ({ admin, project }) => deleteTestProject(admin, project),
  'the panel is deleted': async ({ admin }) =>
    readBody(deleteAccount(admin, { confirmName: (await readBody(admin.get('/panel'))).name })),
};

for (const [description, runAction] of Object.entries(CANCELLING_ACTIONS)) {
  test(`mails a cancellation despite an exhausted quota when ${description}`, async () => {
    const scenario = await createGuestScenario();
    await exhaustMailQuota(scenario);

    await runAction(scenario);
    await deleteOrphanedGuestMails();

    assert.deepEqual(await listSubjects(scenario), [INVITATION, CANCELLATION]);
  });

  test(`drops a withheld invitation when ${description}`, async () => {
    const scenario = await createGuestScenario({ isQuotaExhausted: true });

    await runAction(scenario);
    await resetMailQuota(scenario);

    assert.deepEqual(await listSubjects(scenario), []);
  });
}

test('mails one invitation for concurrent repeats of an edit', async () => {
  const panel = await createTestPanel();
  const scenario = { ...panel, meeting: await createProjectMeeting(panel), email: createTestEmail() };

  await Promise.all(range(2).map(() => editMeeting(scenario, { guestEmails: [scenario.email] })));

  assert.deepEqual(await listSubjects(scenario), [INVITATION]);
});

test("mails a cancellation when a removed organizer's meeting is deleted", async () => {
  const { admin, team } = await createTestPanel();
  const email = createTestEmail();
  const meeting = await readBody(postMeeting(team, { guestEmails: [email] }));
  await readBody(admin.delete(`/members/${team.id}`));
  await waitForJobs();

  await deleteTestMeeting(admin, meeting);

  assert.deepEqual(await listSubjects({ email }), [INVITATION, CANCELLATION]);
});

test('returns addresses to staff, and only their count to a client', async () => {
  const { team, client, meeting, email } = await createGuestScenario();

  const clientMeeting = await getTestMeeting(client, meeting);

  assert.deepEqual((await getTestMeeting(team, meeting)).guests, [{ email, mailStatus: 'sent' }]);
  assert.equal(clientMeeting.guestCount, 1);
  assert.ok(!JSON.stringify(clientMeeting).includes(email));
});

test('mails each update, beyond the per-address limit of invites', async () => {
  const scenario = await createGuestScenario();

  for (const fields of [NEW_INTERVAL, { location: 'Room 2' }, { notes: 'Slides' }, { reminderMinutes: 5 }])
    await editMeeting(scenario, fields);

  assert.deepEqual(await listSubjects(scenario), [INVITATION, UPDATE, UPDATE, UPDATE, UPDATE]);
});

test('mails no update when only participants and other guests change', async () => {
  const scenario = await createGuestScenario();

  await editMeeting(scenario, { participantIds: [], guestEmails: [createTestEmail(), scenario.email] });

  assert.deepEqual(await listSubjects(scenario), [INVITATION]);
});

test('invites again with a higher SEQUENCE when the project is restored', async () => {
  const { admin, project, email } = await createGuestScenario();
  await updateTestProject(admin, project, { archived: true });

  await updateTestProject(admin, project, { archived: false });

  const mail = (await listMails({ email })).at(-1);
  assert.equal(mail.subject, INVITATION);
  assert.match(mail.icalEvent.content, /^SEQUENCE:2\r$/m);
});

test('mails nothing about an ended meeting', async () => {
  const scenario = await createGuestScenario({ startAt: '2020-01-06T09:00:00.000Z' });

  await deleteTestMeeting(scenario.admin, scenario.meeting);

  assert.deepEqual(await listSubjects(scenario), []);
});

test("attaches no calendar part to a member's mail", async () => {
  const scenario = await createGuestScenario();

  await editMeeting(scenario, NEW_INTERVAL);

  assert.deepEqual(
    (await listMails(scenario.client)).map(({ icalEvent }) => icalEvent),
    [undefined],
  );
});

test("deletes a guest's address once the deleted meeting's cancellation is sent", async () => {
  const { admin, meeting, email } = await createGuestScenario();
  await deleteTestMeeting(admin, meeting);
  await waitForJobs();

  await deleteOrphanedGuestMails();

  assert.deepEqual(await db('guestMails').where({ email }), []);
});

describe('with an exhausted quota', () => {
  test('reports the invitation as withheld', async () => {
    const { admin, meeting, email } = await createGuestScenario({ isQuotaExhausted: true });

    await releaseWithheldGuestMails();

    assert.deepEqual(await listSubjects({ email }), []);
    assert.deepEqual((await getTestMeeting(admin, meeting)).guests, [{ email, mailStatus: 'rate_limited' }]);
  });

  test('later sends one invitation with the current values', async () => {
    const scenario = await createGuestScenario({ isQuotaExhausted: true });
    await editMeeting(scenario, { title: 'Launch' });

    await resetMailQuota(scenario);

    assert.deepEqual(await listSubjects(scenario), ['Invitation: Launch']);
  });

  test('sends one cancellation to a guest who is repeatedly removed and added', async () => {
    const scenario = await createGuestScenario();
    await exhaustMailQuota(scenario);

    for (const guestEmails of [[], [scenario.email], []]) await editMeeting(scenario, { guestEmails });

    assert.deepEqual(await listSubjects(scenario), [INVITATION, CANCELLATION]);
  });
});

test("a series move keeps one occurrence's guest and mails the update", async () => {
  const panel = await createTestPanel();
  const email = createTestEmail();
  const [firstMeeting, secondMeeting] = await createTestSeries(panel);
  await editMeeting({ ...panel, meeting: secondMeeting }, { guestEmails: [email] });

  await updateTestMeeting(panel.admin, firstMeeting, { ...NEW_INTERVAL, guestEmails: [] }, 'following');

  const occurrences = await listOccurrences(panel.admin, firstMeeting);
  assert.deepEqual(
    occurrences.map(({ guestCount }) => guestCount),
    [0, 1, 0, 0],
  );
  assert.deepEqual(await listSubjects({ email }), [INVITATION, UPDATE]);
});
