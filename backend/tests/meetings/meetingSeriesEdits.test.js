import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_AGENDA_TICKET_COUNT } from '@kwitek/common';
import { range } from 'es-toolkit';
import {
  buildInterval,
  createTestSeries,
  deleteTestMeeting,
  getTestMeeting,
  listMeetingNotifications,
  listOccurrences,
  postMeeting,
  shiftInstant,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createOtherProject, createTestPanel } from '../helpers/members.js';
import { createTestProject, createTestTicket, readBody } from '../helpers/records.js';

const DAY_MINUTES = 24 * 60;
const SATURDAY = '2090-01-14T09:00:00.000Z';
const WEEKDAY_RECURRENCE = { frequency: 'weekdays', occurrenceCount: 2 };

function shiftMeeting({ admin }, meeting, minutes, scope) {
  return updateTestMeeting(admin, meeting, buildInterval(shiftInstant(meeting.startAt, minutes)), scope);
}

async function getInterval({ admin }, meeting) {
  const { startAt, endAt } = await getTestMeeting(admin, meeting);
  return { startAt, endAt };
}

function createTicketIds({ admin, project }, ticketCount) {
  return Promise.all(range(ticketCount).map(async () => (await createTestTicket(admin, project)).id));
}

function getDates(meetings) {
  return meetings.map(({ startAt }) => startAt.slice(0, 10));
}

describe('lists in a series edit', () => {
  test("keeps an occurrence's own participant, and does not notify them of a removal", async () => {
    const panel = await createTestPanel();
    const { admin, team, client } = panel;
    const [first, , , fourth] = await createTestSeries(panel, { participantIds: [] });
    await updateTestMeeting(admin, fourth, { participantIds: [client.id] });

    await updateTestMeeting(admin, first, { participantIds: [team.id] }, 'following');

    assert.deepEqual((await getTestMeeting(admin, fourth)).participantIds, [admin.id, client.id, team.id]);
    assert.deepEqual(await listMeetingNotifications(client, 'meeting_removed'), []);
  });

  test('applies only the added and removed tickets', async () => {
    const panel = await createTestPanel();
    const [removedId, ownId, addedId] = await createTicketIds(panel, 3);
    const [first, , , fourth] = await createTestSeries(panel, { ticketIds: [removedId] });
    await updateTestMeeting(panel.admin, fourth, { ticketIds: [removedId, ownId] });

    await updateTestMeeting(panel.admin, first, { ticketIds: [addedId] }, 'following');

    assert.deepEqual((await getTestMeeting(panel.admin, fourth)).ticketIds, [ownId, addedId]);
  });

  test('adds no ticket to an occurrence in another project', async () => {
    const panel = await createTestPanel();
    const { otherProject } = await createOtherProject(panel.admin);
    const [first, second] = await createTestSeries(panel, { participantIds: [] });
    await updateTestMeeting(panel.admin, second, { projectId: otherProject.id });

    await updateTestMeeting(panel.admin, first, { ticketIds: await createTicketIds(panel, 1) }, 'following');

    const ticketCounts = (await listOccurrences(panel.admin, first)).map(({ tickets }) => tickets.length);
    assert.deepEqual(ticketCounts, [1, 0, 1, 1]);
  });

  test('rejects an addition that takes a later agenda over its limit', async () => {
    const panel = await createTestPanel();
    const [addedId, ...ticketIds] = await createTicketIds(panel, MAX_AGENDA_TICKET_COUNT + 1);
    const [first, second] = await createTestSeries(panel);
    await updateTestMeeting(panel.admin, second, { ticketIds });

    const { body } = await panel.admin
      .patch(`/meetings/${first.id}?scope=following`)
      .send({ ticketIds: [addedId] });

    assert.deepEqual(body.fields, {
      ticketIds: { code: 'too_many_in_series', limit: MAX_AGENDA_TICKET_COUNT },
    });
  });
});

describe('a move of the series', () => {
  test('moves a lengthened occurrence and keeps its duration', async () => {
    const panel = await createTestPanel();
    const [first, , third] = await createTestSeries(panel);
    await updateTestMeeting(panel.admin, third, buildInterval(third.startAt, 90));

    await shiftMeeting(panel, first, DAY_MINUTES, 'following');

    assert.deepEqual(
      await getInterval(panel, third),
      buildInterval(shiftInstant(third.startAt, DAY_MINUTES), 90),
    );
  });

  test('moves an occurrence that was moved and moved back', async () => {
    const panel = await createTestPanel();
    const [first, , third] = await createTestSeries(panel);
    await shiftMeeting(panel, third, 120);
    await shiftMeeting(panel, third, 0);

    await shiftMeeting(panel, first, DAY_MINUTES, 'following');

    assert.equal((await getInterval(panel, third)).startAt, shiftInstant(third.startAt, DAY_MINUTES));
  });

  test('moves an exception that has rejoined the series at its new time', async () => {
    const panel = await createTestPanel();
    const [first, , third] = await createTestSeries(panel);
    await shiftMeeting(panel, third, 120);
    await shiftMeeting(panel, first, DAY_MINUTES, 'following');
    await shiftMeeting(panel, third, DAY_MINUTES);

    await shiftMeeting(panel, first, 0, 'following');

    assert.equal((await getInterval(panel, third)).startAt, third.startAt);
  });

  test('returns the number of exceptions that keep their time', async () => {
    const panel = await createTestPanel();
    const [first, second, third] = await createTestSeries(panel);
    await shiftMeeting(panel, second, 120);
    await shiftMeeting(panel, third, DAY_MINUTES);

    const { unmovedOccurrenceCount } = await shiftMeeting(panel, first, DAY_MINUTES, 'following');

    assert.equal(unmovedOccurrenceCount, 1);
  });

  test('returns the same number when the request is repeated', async () => {
    const panel = await createTestPanel();
    const [first, second] = await createTestSeries(panel);
    await shiftMeeting(panel, second, 120);
    await shiftMeeting(panel, first, DAY_MINUTES, 'following');

    const { unmovedOccurrenceCount } = await shiftMeeting(panel, first, DAY_MINUTES, 'following');

    assert.equal(unmovedOccurrenceCount, 1);
  });
});

describe('a series on weekdays', () => {
  test('starts on the Monday after a Saturday', async () => {
    const fields = { startAt: SATURDAY, recurrence: WEEKDAY_RECURRENCE };

    const occurrences = await createTestSeries(await createTestPanel(), fields);

    assert.deepEqual(getDates(occurrences), ['2090-01-16', '2090-01-17']);
  });

  test('continues on Monday when it is moved to a Saturday', async () => {
    const panel = await createTestPanel();
    const [first] = await createTestSeries(panel, { recurrence: WEEKDAY_RECURRENCE });

    await updateTestMeeting(panel.admin, first, buildInterval(SATURDAY), 'following');

    assert.deepEqual(getDates(await listOccurrences(panel.admin, first)), ['2090-01-16', '2090-01-17']);
  });
});

for (const [scope, deletedNumber, expectedCount] of [
  ['following', 3, 2],
  ['this', 4, 3],
  ['this', 3, 4],
]) {
  test(`has occurrenceCount ${expectedCount} after no. ${deletedNumber} of 4 is deleted with scope ${scope}`, async () => {
    const panel = await createTestPanel();
    const occurrences = await createTestSeries(panel);

    await deleteTestMeeting(panel.admin, occurrences[deletedNumber - 1], scope);

    assert.equal(
      (await getTestMeeting(panel.admin, occurrences[1])).recurrence.occurrenceCount,
      expectedCount,
    );
  });
}

test('names a deleted agenda ticket in unavailableTicketIds', async () => {
  const panel = await createTestPanel();
  const ticketIds = await createTicketIds(panel, 2);
  await readBody(panel.admin.delete(`/tickets/${ticketIds[1]}`));

  const response = await postMeeting(panel.admin, { projectId: panel.project.id, ticketIds });

  assert.deepEqual(response.body.unavailableTicketIds, [ticketIds[1]]);
});

test("rejects a project change that keeps the previous project's agenda", async () => {
  const panel = await createTestPanel();
  const { admin, project } = panel;
  const ticketIds = await createTicketIds(panel, 1);
  const meeting = await readBody(postMeeting(admin, { projectId: project.id, ticketIds }));
  const { id: projectId } = await createTestProject(admin);

  const response = await admin.patch(`/meetings/${meeting.id}`).send({ projectId, ticketIds });

  assert.deepEqual(response.body.unavailableTicketIds, ticketIds);
});
