import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildInterval,
  createProjectMeeting,
  createTestMeeting,
  createTestSeries,
  deleteTestMeeting,
  getTestMeeting,
  listMeetingNotifications,
  shiftInstant,
  updateTestAttendance,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import {
  getProposalStatus,
  listProposals,
  listRsvps,
  postAcceptance,
  postProposal,
  PROPOSED_TIMES,
} from '../helpers/proposals.js';
import { readBody } from '../helpers/records.js';

async function suggestTimes(member, meeting, rsvpStatus = 'declined') {
  await updateTestAttendance(member, meeting, { rsvpStatus });
  const fields = { meetingId: meeting.id, startTimes: PROPOSED_TIMES, timeZone: 'UTC' };
  return readBody(member.post('/meeting-proposals').send(fields));
}

async function createSeriesWithProposal() {
  const panel = await createTestPanel();
  const [meeting, nextMeeting] = await createTestSeries(panel);
  return { ...panel, meeting, nextMeeting, proposal: await suggestTimes(panel.client, meeting) };
}

test('reaches the organizer, and no other participant', async () => {
  const { admin, team, proposal } = await createSeriesWithProposal();

  const [notification] = await listMeetingNotifications(admin, 'proposal_move');

  assert.equal(notification.text, 'Anna suggested another time for Design review');
  assert.deepEqual([await listProposals(admin), await listProposals(team)], [[proposal], []]);
  assert.equal((await postAcceptance(team, proposal)).status, 404);
});

test('an acceptance moves one occurrence at its current duration, and resets the other answers', async () => {
  const { admin, team, meeting, nextMeeting, proposal } = await createSeriesWithProposal();
  await updateTestAttendance(team, meeting, { rsvpStatus: 'accepted' });
  await updateTestMeeting(admin, meeting, buildInterval(meeting.startAt, 90));

  const moved = await readBody(postAcceptance(admin, proposal));

  assert.deepEqual(
    [moved.id, moved.startAt, moved.endAt],
    [meeting.id, PROPOSED_TIMES[1], shiftInstant(PROPOSED_TIMES[1], 90)],
  );
  assert.deepEqual(listRsvps(moved), [
    ['Olga', 'accepted'],
    ['Marek', null],
    ['Anna', 'accepted'],
  ]);
  assert.deepEqual(await getTestMeeting(admin, nextMeeting), nextMeeting);
  assert.equal(await getProposalStatus(admin, proposal), 'accepted');
});

test('an acceptance applies a proposed durationMinutes', async () => {
  const { admin, client, meeting } = await createSeriesWithProposal();
  const proposal = await readBody(postProposal(client, { meetingId: meeting.id, durationMinutes: 20 }));

  const { endAt } = await readBody(postAcceptance(admin, proposal));

  assert.equal(endAt, shiftInstant(PROPOSED_TIMES[1], 20));
});

test("the organizer's successor can accept an open proposal", async () => {
  const { admin, team, client, project, panelId } = await createTestPanel();
  const successor = await createTestMember(panelId, 'team');
  const meeting = await createTestMeeting(team, { projectId: project.id, participantIds: [client.id] });
  const proposal = await suggestTimes(client, meeting);

  await readBody(admin.delete(`/members/${team.id}`).query({ successorId: successor.id }));

  assert.equal((await postAcceptance(successor, proposal)).status, 200);
});

test('a meeting without a project can be moved after the answer tentative', async () => {
  const { admin, team } = await createTestPanel();
  const meeting = await createTestMeeting(team, { participantIds: [admin.id] });
  const proposal = await suggestTimes(admin, meeting, 'tentative');

  assert.equal((await postAcceptance(admin, proposal)).status, 403);
  assert.equal((await postAcceptance(team, proposal)).status, 200);
});

test('notifies the admins if the organizer was removed', async () => {
  const { admin, team, client, project } = await createTestPanel();
  const meeting = await createTestMeeting(team, { projectId: project.id, participantIds: [client.id] });
  await readBody(admin.delete(`/members/${team.id}`));

  await suggestTimes(client, meeting);

  assert.equal((await listMeetingNotifications(admin, 'proposal_move')).length, 1);
});

test('returns 403 for a participant without an answer', async () => {
  const { team, meeting } = await createSeriesWithProposal();

  assert.equal((await postProposal(team, { meetingId: meeting.id })).status, 403);
});

test("rejects the meeting's current start", async () => {
  const { client, meeting } = await createSeriesWithProposal();

  const { body } = await postProposal(client, { meetingId: meeting.id, startTimes: [meeting.startAt] });

  assert.equal(body.fields.startTimes.code, 'time_unchanged');
});

function moveMeeting(admin, meeting) {
  return updateTestMeeting(admin, meeting, buildInterval(shiftInstant(meeting.startAt, 60)));
}

const CHANGES = [
  ['a move', 'obsolete', ({ admin, meeting }) => moveMeeting(admin, meeting)],
  ['a move of another occurrence', 'open', ({ admin, nextMeeting }) => moveMeeting(admin, nextMeeting)],
  ['a new title', 'open', ({ admin, meeting }) => updateTestMeeting(admin, meeting, { title: 'Demo' })],
  [
    "the proposer's removal",
    'obsolete',
    ({ admin, meeting }) => updateTestMeeting(admin, meeting, { participantIds: [] }),
  ],
  [
    'the answer accepted',
    'withdrawn',
    ({ client, meeting }) => updateTestAttendance(client, meeting, { rsvpStatus: 'accepted' }),
  ],
  ["the proposer's next proposal", 'withdrawn', ({ client, meeting }) => suggestTimes(client, meeting)],
];

for (const [cause, expectedStatus, applyChange] of CHANGES) {
  test(`is ${expectedStatus} after ${cause}`, async () => {
    const panel = await createSeriesWithProposal();

    await applyChange(panel);

    assert.equal(await getProposalStatus(panel.admin, panel.proposal), expectedStatus);
  });
}

test('is obsolete once its meeting has a summary', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel, { startAt: shiftInstant(new Date(), -10) });
  const proposal = await suggestTimes(panel.client, meeting);

  await updateTestMeeting(panel.team, meeting, { summary: 'We launch in March.' });

  assert.equal(await getProposalStatus(panel.admin, proposal), 'obsolete');
});

test('is hidden from a client who was removed from the meeting', async () => {
  const { admin, client, meeting, proposal } = await createSeriesWithProposal();

  await updateTestMeeting(admin, meeting, { participantIds: [], title: 'Internal' });

  assert.equal((await client.get(`/meeting-proposals/${proposal.id}`)).status, 404);
});

test('is deleted with its meeting', async () => {
  const { admin, meeting } = await createSeriesWithProposal();

  await deleteTestMeeting(admin, meeting);

  assert.deepEqual(
    [await listProposals(admin), await listMeetingNotifications(admin, 'proposal_move')],
    [[], []],
  );
});
