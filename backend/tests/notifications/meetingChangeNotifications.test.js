import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listMails } from '../helpers/accounts.js';
import {
  buildInterval,
  createProjectMeeting,
  createTestSeries,
  deleteTestMeeting,
  listMeetingNotifications,
  shiftInstant,
  START_AT,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';

const PAST_START_AT = '2020-01-06T09:00:00.000Z';

describe('a weekly series of which two meetings have ended and two are upcoming', () => {
  function createStartedSeries(panel) {
    return createTestSeries(panel, { startAt: shiftInstant(new Date(), -10 * 24 * 60), timeZone: 'UTC' });
  }

  async function listParams(member, template) {
    return (await listMeetingNotifications(member, template)).map(({ params }) => params);
  }

  test('invites to the first upcoming meeting', async () => {
    const panel = await createTestPanel();

    const [, , third] = await createStartedSeries(panel);

    const [invitation] = await listMeetingNotifications(panel.client, 'meeting_invited');
    assert.equal(invitation.targetId, third.id);
  });

  test('counts the upcoming meetings in a cancellation, and names the first', async () => {
    const panel = await createTestPanel();
    const [first, , { title, startAt }] = await createStartedSeries(panel);

    await deleteTestMeeting(panel.admin, first, 'following');

    assert.deepEqual(await listParams(panel.client, 'meeting_cancelled'), [
      { title, startAt, meetingCount: 2 },
    ]);
    assert.match((await listMails(panel.client))[0].text, /2 meetings from/);
  });

  test('counts the upcoming meetings in a move, and names the first', async () => {
    const panel = await createTestPanel();
    const [first, , { title, startAt }] = await createStartedSeries(panel);

    await updateTestMeeting(panel.admin, first, buildInterval(shiftInstant(first.startAt, 60)), 'following');

    assert.deepEqual(await listParams(panel.client, 'meeting_moved'), [
      { title, startAt: shiftInstant(startAt, 60), meetingCount: 2 },
    ]);
    assert.match((await listMails(panel.client))[0].text, /2 meetings from/);
  });
});

for (const [fields, expectedSubject] of [
  [{ location: 'Room 2' }, 'Olga changed the location of Design review'],
  [{ callUrl: 'example.com' }, 'Olga changed the call link of Design review'],
  [
    { location: 'Room 2', callUrl: 'example.com' },
    'Olga changed the location and call link of Design review',
  ],
  [
    { location: 'Room 2', ...buildInterval(shiftInstant(START_AT, 60)) },
    'Olga moved Design review and changed its location',
  ],
]) {
  test(`sends one mail for a series edit of ${Object.keys(fields)}`, async () => {
    const panel = await createTestPanel();
    const [first] = await createTestSeries(panel);

    await updateTestMeeting(panel.admin, first, fields, 'following');

    const subjects = (await listMails(panel.client)).map(({ subject }) => subject);
    assert.deepEqual(subjects, [expectedSubject]);
  });
}

test('does not notify of a new duration as a move', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);

  await updateTestMeeting(panel.admin, meeting, buildInterval(START_AT, 45));

  assert.deepEqual(await listMeetingNotifications(panel.client, 'meeting_moved'), []);
});

test('sends no invitation to a meeting that has ended', async () => {
  const panel = await createTestPanel();

  await createProjectMeeting(panel, { startAt: PAST_START_AT });

  assert.deepEqual(await listNotifications(panel.client, 'meeting'), []);
});

for (const [startAt, newStartAt, expectedCount] of [
  [START_AT, PAST_START_AT, 1],
  [PAST_START_AT, START_AT, 1],
  [PAST_START_AT, shiftInstant(PAST_START_AT, 60), 0],
]) {
  test(`sends ${expectedCount} notifications of a move from ${startAt} to ${newStartAt}`, async () => {
    const panel = await createTestPanel();
    const meeting = await createProjectMeeting(panel, { startAt });

    await updateTestMeeting(panel.admin, meeting, buildInterval(newStartAt));

    assert.equal((await listMeetingNotifications(panel.client, 'meeting_moved')).length, expectedCount);
  });
}
