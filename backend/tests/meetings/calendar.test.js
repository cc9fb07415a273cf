import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestGoal, updateTestGoal } from '../helpers/goals.js';
import {
  buildInterval,
  createProjectMeeting,
  createTestMeeting,
  shiftInstant,
  START_AT,
} from '../helpers/meetings.js';
import { createOtherProject, createTestPanel } from '../helpers/members.js';
import { createTestTicket, listItems, updateTestProject, updateTestTicket } from '../helpers/records.js';

const DAY_MINUTES = 24 * 60;

function buildRange(from, dayCount = 1) {
  return { from, to: shiftInstant(from, dayCount * DAY_MINUTES) };
}

async function listTypes(member, query) {
  const items = await listItems(member, '/calendar', { ...buildRange(START_AT), ...query });
  return items.map((item) => item.type);
}

/** Creates a goal, a meeting and a ticket of the panel's project, an hour apart from `START_AT`. */
async function createCalendarItems(panel) {
  return {
    ticket: await createTestTicket(panel.admin, panel.project, { dueAt: shiftInstant(START_AT, 120) }),
    meeting: await createProjectMeeting(panel, { startAt: shiftInstant(START_AT, 60) }),
    goal: await createTestGoal(panel.admin, panel.project, { deadline: START_AT }),
  };
}

test('lists goals, meetings and tickets by startAt', async () => {
  const panel = await createTestPanel();
  const { goal, meeting, ticket } = await createCalendarItems(panel);

  const items = await listItems(panel.admin, '/calendar', buildRange(START_AT));

  const project = { projectId: panel.project.id, projectName: 'Website' };
  const defaults = {
    ...project,
    endAt: null,
    number: null,
    isDone: false,
    seriesId: null,
    rsvpStatus: null,
    isMine: false,
  };
  const { startAt, endAt } = meeting;
  assert.deepEqual(items, [
    { ...defaults, type: 'goal', id: goal.id, title: goal.title, startAt: goal.deadline },
    {
      ...defaults,
      type: 'meeting',
      id: meeting.id,
      title: meeting.title,
      startAt,
      endAt,
      rsvpStatus: 'accepted',
      isMine: true,
    },
    { ...defaults, type: 'ticket', id: ticket.id, title: ticket.title, startAt: ticket.dueAt, number: 1 },
  ]);
});

test("sets isMine for a meeting's participants, and for a ticket's assignee and requester", async () => {
  const { admin, team, client, project } = await createTestPanel();
  await createTestTicket(admin, project, { dueAt: START_AT, assigneeId: team.id, requesterId: client.id });
  await createTestMeeting(admin, { startAt: shiftInstant(START_AT, 60) });

  const lists = await Promise.all(
    [admin, team, client].map((member) => listItems(member, '/calendar', buildRange(START_AT))),
  );

  assert.deepEqual(
    lists.map((items) => items.map((item) => item.isMine)),
    [[false, true], [true, false], [true]],
  );
});

test('marks a done goal and a rejected ticket as done', async () => {
  const panel = await createTestPanel();
  const { goal, ticket } = await createCalendarItems(panel);
  await updateTestGoal(panel.admin, goal, { done: true });
  await updateTestTicket(panel.admin, ticket, { status: 'rejected' });

  const items = await listItems(panel.client, '/calendar', buildRange(START_AT));

  assert.deepEqual(
    items.map((item) => item.isDone),
    [true, false, true],
  );
});

for (const offset of ['+09:00', '-08:00']) {
  test(`lists a ticket due at 23:30 only on that day at UTC${offset}`, async () => {
    const { admin, project } = await createTestPanel();
    await createTestTicket(admin, project, { dueAt: `2090-01-09T23:30:00${offset}` });

    assert.deepEqual(await listTypes(admin, buildRange(`2090-01-09T00:00:00${offset}`)), ['ticket']);
    assert.deepEqual(await listTypes(admin, buildRange(`2090-01-10T00:00:00${offset}`)), []);
  });
}

test('lists a 7-day meeting on each day that it overlaps', async () => {
  const { admin } = await createTestPanel();
  await createTestMeeting(admin, buildInterval(START_AT, 7 * DAY_MINUTES));

  const typesByDay = await Promise.all(
    [-1, 0, 6, 7].map((dayIndex) =>
      listTypes(admin, buildRange(shiftInstant(START_AT, dayIndex * DAY_MINUTES))),
    ),
  );

  assert.deepEqual(typesByDay, [[], ['meeting'], ['meeting'], []]);
});

test('filters by projectId', async () => {
  const panel = await createTestPanel();
  const { otherProject } = await createOtherProject(panel.admin);
  await createCalendarItems(panel);
  await createTestGoal(panel.admin, otherProject, { deadline: START_AT });

  assert.deepEqual(await listTypes(panel.admin, { projectId: otherProject.id }), ['goal']);
});

test('omits an archived project', async () => {
  const panel = await createTestPanel();
  await createCalendarItems(panel);

  await updateTestProject(panel.admin, panel.project, { archived: true });

  assert.deepEqual(await listTypes(panel.admin), []);
});

test('hides other projects and unattended meetings from a client', async () => {
  const panel = await createTestPanel();
  const { otherProject, otherClient } = await createOtherProject(panel.admin);
  await createCalendarItems(panel);
  await createTestMeeting(panel.admin, { projectId: otherProject.id });
  await createTestMeeting(panel.admin);

  assert.deepEqual(await listTypes(otherClient), []);
});

for (const [dayCount, expectedStatus] of [
  [-1, 400],
  [400, 200],
  [401, 400],
]) {
  test(`returns ${expectedStatus} for a range of ${dayCount} days`, async () => {
    const { admin } = await createTestPanel();

    const response = await admin.get('/calendar').query(buildRange(START_AT, dayCount));

    assert.equal(response.status, expectedStatus);
  });
}
