import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openCalendar } from '../../helpers/calendar.js';
import { clickButton } from '../../helpers/controls.js';
import { createTestPanel } from '../../helpers/index.js';

// Far enough ahead that the server, on its real clock, treats the meetings as upcoming.
const NOW = '2055-06-01T07:50:00Z';

async function createPanelWithSeries() {
  const panel = await createTestPanel();
  await panel.admin.post('/meetings', {
    title: 'Weekly review',
    startAt: '2055-06-07T15:00:00+02:00',
    endAt: '2055-06-07T16:30:00+02:00',
    timeZone: 'Europe/Warsaw',
    projectId: panel.project.id,
    participantIds: [panel.client.id],
    reminderMinutes: 15,
    recurrence: { frequency: 'weekly', occurrenceCount: 3 },
  });
  return panel;
}

async function openSecondOccurrence(member) {
  const { page } = await openCalendar(member, { now: NOW });
  await page.getByRole('button', { name: 'Weekly review' }).nth(1).click();
  return page;
}

async function listCalendarItems(member) {
  const { items } = await member.get('/calendar?from=2055-06-01T00:00:00Z&to=2055-07-01T00:00:00Z');
  return items;
}

test('a team member creates a weekly series with a client', async () => {
  const { team, client } = await createTestPanel();
  const { page } = await openCalendar(team, { now: NOW });

  await clickButton(page, 'New meeting');
  await page.getByLabel('Title').fill('Sprint demo');
  await clickButton(page, /^Project/);
  await page.getByRole('radio', { name: 'Website' }).click();
  await clickButton(page, /^Repeat/);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByLabel('Number of meetings').fill('2');
  await clickButton(page, 'Save');

  await page.getByText('Weekly, 1 of 2').waitFor();
  assert.deepEqual(
    (await listCalendarItems(client)).map((item) => item.startAt),
    ['2055-06-01T08:00:00.000Z', '2055-06-08T08:00:00.000Z'],
  );
});

test('moving this and the following meetings leaves the earlier one and keeps the duration', async () => {
  const { admin } = await createPanelWithSeries();
  const page = await openSecondOccurrence(admin);

  await clickButton(page, 'More actions');
  await clickButton(page, 'Edit meeting');
  await clickButton(page, /^Starts, time/);
  await page.getByLabel('Date and time').fill('11:00');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await clickButton(page, 'This and following');

  await page.getByText(/^Monday, 14 June ·\s*11:00 – 12:30$/).waitFor();
  assert.deepEqual(
    (await listCalendarItems(admin)).map((item) => item.startAt),
    ['2055-06-07T13:00:00.000Z', '2055-06-14T09:00:00.000Z', '2055-06-21T09:00:00.000Z'],
  );
});

test("a client's RSVP applies to the following meetings and reaches the organizer's screen", async () => {
  const { admin, client } = await createPanelWithSeries();
  const organizerPage = await openSecondOccurrence(admin);
  const clientPage = await openSecondOccurrence(client);

  await clientPage.getByRole('radio', { name: 'No' }).click();
  await clickButton(clientPage, 'This and following');

  await organizerPage
    .getByRole('listitem')
    .filter({ hasText: 'Anna Kowalska' })
    .getByText('Not going')
    .waitFor();
  assert.deepEqual(
    (await listCalendarItems(client)).map((item) => item.rsvpStatus),
    [null, 'declined', 'declined'],
  );
});

test('cancelling one meeting of a series returns to the calendar and keeps the others', async () => {
  const { admin } = await createPanelWithSeries();
  const page = await openSecondOccurrence(admin);

  await clickButton(page, 'More actions');
  await clickButton(page, 'Cancel meeting');
  await clickButton(page.getByRole('dialog', { name: 'Cancel this meeting?' }), 'Cancel meeting');

  await page.getByRole('heading', { name: 'Monday, 21 June' }).waitFor();
  await page.getByRole('heading', { name: 'Monday, 14 June' }).waitFor({ state: 'detached' });
});
