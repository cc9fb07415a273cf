import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildInterval,
  createProjectMeeting,
  createTestMeeting,
  createTestSeries,
  shiftInstant,
  START_AT,
  updateTestAttendance,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { addTestMembership, createTestPanel } from '../helpers/members.js';
import { readBody, updateTestProject } from '../helpers/records.js';

const DAY_MINUTES = 24 * 60;

/** By default the interval overlaps the second half of a meeting that starts at `START_AT`. */
function requestConflicts(member, participant, query) {
  const interval = buildInterval(shiftInstant(START_AT, 30));
  return member.get('/meetings/conflicts').query({ ...interval, participantIds: participant.id, ...query });
}

async function listConflicts(member, participant, query) {
  return (await readBody(requestConflicts(member, participant, query))).items;
}

describe('conflicts of one meeting', () => {
  test('lists the overlapping meetings of the given participants', async () => {
    const panel = await createTestPanel();
    const { id: meetingId, title, startAt, endAt } = await createProjectMeeting(panel);

    const conflicts = await listConflicts(panel.team, panel.client);

    const user = { id: panel.client.id, name: 'Anna', avatarUrl: null };
    assert.deepEqual(conflicts, [{ user, meetingId, title, startAt, endAt }]);
  });

  test('ignores meetings that only touch the interval', async () => {
    const { admin } = await createTestPanel();
    await createTestMeeting(admin, { startAt: shiftInstant(START_AT, -30) });
    await createTestMeeting(admin, { startAt: shiftInstant(START_AT, 90) });

    assert.deepEqual(await listConflicts(admin, admin), []);
  });

  test('ignores the meeting in excludeId', async () => {
    const { admin } = await createTestPanel();
    const meeting = await createTestMeeting(admin);

    assert.deepEqual(await listConflicts(admin, admin, { excludeId: meeting.id }), []);
  });

  test('ignores a meeting that the participant declined', async () => {
    const panel = await createTestPanel();
    await updateTestAttendance(panel.client, await createProjectMeeting(panel), { rsvpStatus: 'declined' });

    assert.deepEqual(await listConflicts(panel.admin, panel.client), []);
  });

  test('ignores a meeting of an archived project', async () => {
    const panel = await createTestPanel();
    await createProjectMeeting(panel);
    await updateTestProject(panel.admin, panel.project, { archived: true });

    assert.deepEqual(await listConflicts(panel.admin, panel.team), []);
  });

  test("ignores the participant's meetings in another panel", async () => {
    const { admin, team } = await createTestPanel();
    const otherPanel = await createTestPanel();
    await createTestMeeting(await addTestMembership(team, { panelId: otherPanel.panelId, role: 'team' }));

    assert.deepEqual(await listConflicts(admin, team), []);
  });
});

describe('conflicts of a series', () => {
  const WEEKLY_SERIES = { frequency: 'weekly', occurrenceCount: 3, timeZone: 'Europe/Warsaw' };

  function createLaterMeeting(organizer, dayCount) {
    return createTestMeeting(organizer, { startAt: shiftInstant(START_AT, dayCount * DAY_MINUTES) });
  }

  test('lists a meeting that overlaps only the last occurrence', async () => {
    const { admin } = await createTestPanel();
    const meeting = await createLaterMeeting(admin, 14);

    const conflicts = await listConflicts(admin, admin, WEEKLY_SERIES);

    assert.deepEqual(
      conflicts.map((conflict) => conflict.meetingId),
      [meeting.id],
    );
  });

  test('ignores meetings between and after the occurrences', async () => {
    const { admin } = await createTestPanel();
    await createLaterMeeting(admin, 8);
    await createLaterMeeting(admin, 21);

    assert.deepEqual(await listConflicts(admin, admin, WEEKLY_SERIES), []);
  });

  test('returns intervals that keep the wall-clock time across a clock change', async () => {
    const { admin } = await createTestPanel();
    const query = { ...WEEKLY_SERIES, ...buildInterval('2027-03-15T09:00:00.000Z') };

    const { intervals } = await readBody(requestConflicts(admin, admin, query));

    assert.deepEqual(intervals, [
      buildInterval('2027-03-15T09:00:00.000Z'),
      buildInterval('2027-03-22T09:00:00.000Z'),
      buildInterval('2027-03-29T08:00:00.000Z'),
    ]);
  });

  for (const [name, value] of [
    ['occurrenceCount', 105],
    ['occurrenceCount', undefined],
    ['timeZone', undefined],
  ]) {
    test(`returns 400 when ${name} is ${value}`, async () => {
      const { admin } = await createTestPanel();

      const response = await requestConflicts(admin, admin, { ...WEEKLY_SERIES, [name]: value });

      assert.equal(response.status, 400);
      assert.deepEqual(Object.keys(response.body.fields), [name]);
    });
  }
});

describe('conflicts of an edit with the scope following', () => {
  async function listConflictIds({ admin }, meeting) {
    const conflicts = await listConflicts(admin, admin, { excludeId: meeting.id, scope: 'following' });
    return conflicts.map((conflict) => conflict.meetingId);
  }

  test('lists a meeting that overlaps the new time of a later occurrence, and none of the series', async () => {
    const panel = await createTestPanel();
    const [first, , third] = await createTestSeries(panel);
    const meeting = await createTestMeeting(panel.admin, { startAt: third.endAt });

    assert.deepEqual(await listConflictIds(panel, first), [meeting.id]);
  });

  test('checks each occurrence for its own participants', async () => {
    const panel = await createTestPanel();
    const [first, second, third] = await createTestSeries(panel, { participantIds: [] });
    await updateTestMeeting(panel.admin, third, { participantIds: [panel.team.id] });
    await createTestMeeting(panel.team, { startAt: second.endAt });
    const meeting = await createTestMeeting(panel.team, { startAt: third.endAt });

    assert.deepEqual(await listConflictIds(panel, first), [meeting.id]);
  });
});
