import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { db } from '../src/config/database.js';
import { getStatusAndCode } from './helpers/accounts.js';
import { buildInterval, createTestMeeting, postMeeting, START_AT } from './helpers/meetings.js';
import { addTestMembership, createTestOwner, createTestPanel } from './helpers/members.js';
import { listItems } from './helpers/records.js';

const MEETING_LIMIT = 2000;
const LIMIT_REACHED = [403, 'meeting_limit_reached'];
const LONGEST_NOTES = '😀'.repeat(5000);

/** Inserts meetings of `member` alone, a minute apart. */
function insertMeetings(member, meetingCount, { startAt = START_AT, notes = null } = {}) {
  return db.raw(
    `with inserted as (
      insert into meetings (id, panel_id, organizer_id, title, start_at, end_at, time_zone, reminder_minutes, notes)
      select gen_random_uuid(), :panelId, :userId, 'Call', start_at, start_at + '1 minute', 'UTC', 15, :notes
      from generate_series(1, :meetingCount) as index,
        lateral (select cast(:startAt as timestamptz) + index * interval '1 minute') as times (start_at)
      returning id
    )
    insert into meeting_participants (meeting_id, user_id, position) select id, :userId, 1 from inserted`,
    { panelId: member.panelId, userId: member.id, meetingCount, startAt, notes },
  );
}

test('stores no occurrence of a series that exceeds the limit', async () => {
  const admin = await createTestOwner();
  await insertMeetings(admin, MEETING_LIMIT - 1);

  const response = await postMeeting(admin, { recurrence: { frequency: 'weekly', occurrenceCount: 2 } });

  assert.deepEqual([...getStatusAndCode(response), response.body.limit], [...LIMIT_REACHED, MEETING_LIMIT]);
  assert.equal((await listItems(admin, '/me/meetings')).length, MEETING_LIMIT - 1);
});

test('accepts one of four simultaneous meetings when one fits', async () => {
  const { admin, project } = await createTestPanel();
  await insertMeetings(admin, MEETING_LIMIT - 1);

  const responses = await Promise.all(range(4).map(() => postMeeting(admin, { projectId: project.id })));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 403, 403, 403]);
});

test('refuses to add a participant who is at the limit', async () => {
  const { admin, team } = await createTestPanel();
  await insertMeetings(team, MEETING_LIMIT);
  const meeting = await createTestMeeting(admin);

  const response = await admin.patch(`/meetings/${meeting.id}`).send({ participantIds: [team.id] });

  assert.deepEqual(getStatusAndCode(response), LIMIT_REACHED);
});

test('refuses to move an old meeting into the future at the limit', async () => {
  const admin = await createTestOwner();
  await insertMeetings(admin, MEETING_LIMIT);
  const meeting = await createTestMeeting(admin, { startAt: subDays(new Date(), 40).toISOString() });

  const response = await admin.patch(`/meetings/${meeting.id}`).send(buildInterval(START_AT));

  assert.deepEqual(getStatusAndCode(response), LIMIT_REACHED);
});

test('lets a member who is over the limit edit a meeting', async () => {
  const admin = await createTestOwner();
  const meeting = await createTestMeeting(admin);
  await insertMeetings(admin, MEETING_LIMIT);

  assert.equal((await admin.patch(`/meetings/${meeting.id}`).send({ title: 'Kickoff' })).status, 200);
});

for (const [ageDays, expectedStatus] of [
  [29, 403],
  [32, 201],
]) {
  test(`returns ${expectedStatus} for a new meeting after 2000 meetings ${ageDays} days ago`, async () => {
    const admin = await createTestOwner();
    await insertMeetings(admin, MEETING_LIMIT, { startAt: subDays(new Date(), ageDays) });

    assert.equal((await postMeeting(admin)).status, expectedStatus);
  });
}

test("does not count the user's meetings in another panel", async () => {
  const [admin, otherOwner] = await Promise.all([createTestOwner(), createTestOwner()]);
  const guest = await addTestMembership(admin, { panelId: otherOwner.panelId, role: 'team' });
  await insertMeetings(guest, MEETING_LIMIT);

  assert.equal((await postMeeting(admin)).status, 201);
});

test('lists every meeting, with the whole notes of the nearest 200', async () => {
  const admin = await createTestOwner();
  await insertMeetings(admin, 201, { notes: LONGEST_NOTES });

  const meetings = await listItems(admin, '/me/meetings');

  assert.deepEqual(
    meetings.slice(199).map(({ notes }) => notes),
    [LONGEST_NOTES, `${'😀'.repeat(300)}…`],
  );
});

test('lists 2000 meetings with the longest notes in under 8 MB', async () => {
  const admin = await createTestOwner();
  await insertMeetings(admin, MEETING_LIMIT, { notes: LONGEST_NOTES });

  const { body, headers } = await admin.get('/me/meetings');

  assert.equal(body.items.length, MEETING_LIMIT);
  assert.ok(headers['content-length'] < 8_000_000, `Content-Length is ${headers['content-length']}`);
});
