import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitUntil } from '@kwitek/backend/tests/helpers/waitUntil.js';

import { openCalendar } from '../../helpers/calendar.js';
import { createTestPanel, createTestTicket } from '../../helpers/index.js';

const NOW = '2027-03-01T12:00:00Z';
const MEETING_FIELDS = {
  title: 'Weekly review',
  timeZone: 'Europe/Warsaw',
  participantIds: [],
  reminderMinutes: 15,
};

/** Lists the agenda's day headings and row labels, in display order. */
async function readAgenda(page) {
  await page.getByText('Shown until').waitFor();
  return page
    .getByRole('heading', { name: /March/ })
    .or(page.getByRole('button', { name: /\d\d:\d\d/ }))
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? element.textContent));
}

async function swipeHorizontally(page, startX, endX) {
  await page.mouse.move(startX, 320);
  await page.mouse.down();
  await page.mouse.move(endX, 320, { steps: 10 });
  await page.mouse.up();
}

function waitForDayInViewport(page, name) {
  return waitUntil(async () => {
    const { x, width } = await page.getByRole('button', { name, exact: true }).boundingBox();
    return x >= 0 && x + width <= page.viewportSize().width;
  });
}

test('the agenda lists a ticket, a goal and a meeting under their dates', async () => {
  const { admin, client, project } = await createTestPanel();
  await createTestTicket(admin, project, { dueAt: '2027-03-02T12:00:00+01:00' });
  await admin.post(`/projects/${project.id}/goals`, {
    title: 'Content freeze',
    deadline: '2027-03-04T18:00:00+01:00',
  });
  await admin.post('/meetings', {
    ...MEETING_FIELDS,
    projectId: project.id,
    participantIds: [client.id],
    startAt: '2027-03-05T10:00:00+01:00',
    endAt: '2027-03-05T11:00:00+01:00',
  });

  const { page } = await openCalendar(client, { now: NOW });

  assert.deepEqual(await readAgenda(page), [
    'Tomorrow · Tuesday, 2 March',
    '#1 Checkout is broken, 12:00 due, Ticket, Website',
    'Thursday, 4 March',
    'Content freeze, 18:00 due, Goal, Website',
    'Friday, 5 March',
    'Weekly review, 10:00 11:00, Meeting, Website',
  ]);
});

test('Mondays at 15:00 in Warsaw show in New York at 09:00, 10:00, 10:00 and 09:00', async () => {
  const { admin } = await createTestPanel();
  await admin.post('/meetings', {
    ...MEETING_FIELDS,
    startAt: '2027-03-08T15:00:00+01:00',
    endAt: '2027-03-08T16:00:00+01:00',
    recurrence: { frequency: 'weekly', occurrenceCount: 4 },
  });

  const { page } = await openCalendar(admin, { now: NOW, timeZone: 'America/New_York' });

  assert.deepEqual(await readAgenda(page), [
    'Monday, 8 March',
    'Weekly review, 09:00 10:00, Meeting, Repeats',
    'Monday, 15 March',
    'Weekly review, 10:00 11:00, Meeting, Repeats',
    'Monday, 22 March',
    'Weekly review, 10:00 11:00, Meeting, Repeats',
    'Monday, 29 March',
    'Weekly review, 09:00 10:00, Meeting, Repeats',
  ]);
});

for (const [timeZone, utcOffset] of [
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
]) {
  test(`tickets due at 00:30 and 23:30 show on that local day in ${timeZone}`, async () => {
    const { admin, project } = await createTestPanel();
    await createTestTicket(admin, project, { dueAt: `2027-03-10T00:30:00${utcOffset}` });
    await createTestTicket(admin, project, { dueAt: `2027-03-10T23:30:00${utcOffset}` });

    const { page } = await openCalendar(admin, { now: NOW, timeZone });

    assert.deepEqual(await readAgenda(page), [
      'Wednesday, 10 March',
      '#1 Checkout is broken, 00:30 due, Ticket, Website',
      '#2 Checkout is broken, 23:30 due, Ticket, Website',
    ]);
  });
}

test('a swipe to the left shows the next month', async () => {
  const { admin } = await createTestPanel();
  const { page } = await openCalendar(admin, { now: NOW, viewName: 'Month' });

  await swipeHorizontally(page, 330, 60);

  await waitForDayInViewport(page, 'Thursday, 15 April');
});

test('a swipe to the right shows the previous week', async () => {
  const { admin } = await createTestPanel();
  const { page } = await openCalendar(admin, { now: NOW, viewName: 'Week' });

  await swipeHorizontally(page, 60, 330);

  await waitForDayInViewport(page, 'Monday, 22 February');
});

test('a second swipe continues from the month of the first', async () => {
  const { admin } = await createTestPanel();
  const { page } = await openCalendar(admin, { now: NOW, viewName: 'Month' });
  await swipeHorizontally(page, 330, 60);
  await waitForDayInViewport(page, 'Thursday, 15 April');

  await swipeHorizontally(page, 330, 60);

  await waitForDayInViewport(page, 'Saturday, 15 May');
});
