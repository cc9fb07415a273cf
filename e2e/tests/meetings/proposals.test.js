import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openCalendar, openSyncingPhone } from '../../helpers/calendar.js';
import { clickButton } from '../../helpers/controls.js';
import { createTestPanel, createTestTicket, openPhone, waitUntil } from '../../helpers/index.js';

const NOW = new Date('2040-02-06T08:00:00Z');

async function pickTime(page, buttonName, localTime) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByLabel('Date and time').fill(localTime);
  await clickButton(page, 'Done');
}

function waitForEvents(phone) {
  return waitUntil(async () => {
    const { events } = (await phone.getDeviceState()).calendar;
    return events.length > 0 && events;
  });
}

function createMeeting({ admin, client, project }) {
  return admin.post('/meetings', {
    title: 'Weekly review',
    startAt: '2040-02-07T09:00:00Z',
    endAt: '2040-02-07T10:00:00Z',
    timeZone: 'Europe/Warsaw',
    projectId: project.id,
    participantIds: [client.id],
    reminderMinutes: 15,
  });
}

test('a client in New York asks for a call, and staff in Warsaw book the second time on both phones', async () => {
  const { admin, client, project } = await createTestPanel();
  await createTestTicket(client, project);
  const [clientPhone, adminPhone] = await Promise.all([
    openSyncingPhone(client, { timeZone: 'America/New_York', calendarPlatform: 'ios' }),
    openSyncingPhone(admin, { timeZone: 'Europe/Warsaw' }),
  ]);
  await adminPhone.page.getByRole('button', { name: 'Back' }).click();
  await adminPhone.page.getByRole('tab', { name: 'Calendar' }).click();

  const { page } = clientPhone;
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'Website' }).click();
  await page.getByRole('button', { name: 'Checkout is broken' }).click();
  await clickButton(page, 'More actions');
  await page.getByRole('button', { name: 'Ask for a call' }).click();
  await pickTime(page, '10:00', '2040-02-07T08:00');
  await pickTime(page, 'Add a time', '2040-02-08T09:30');
  await clickButton(page, 'Send');
  await clickButton(adminPhone.page, 'Book: Wed 8 Feb 2040, 15:30');

  for (const phone of [clientPhone, adminPhone]) {
    const events = await waitForEvents(phone);
    assert.deepEqual(
      events.map(({ startDate, endDate, alarms }) => [
        startDate,
        endDate,
        alarms.map((alarm) => alarm.relativeOffset),
      ]),
      [['2040-02-08T14:30:00.000Z', '2040-02-08T15:00:00.000Z', [-15]]],
    );
  }
  await page.getByRole('button', { name: 'Wed 8 Feb 2040, 09:30' }).waitFor();
});

test('a participant declines and suggests a time, which the organizer books from the push', async () => {
  const panel = await createTestPanel();
  await createMeeting(panel);
  const [{ page }, adminPhone] = await Promise.all([
    openCalendar(panel.client, { now: NOW }),
    openPhone(panel.admin, { now: NOW }),
  ]);

  await page.getByRole('button', { name: 'Weekly review' }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await clickButton(page, 'Suggest another time');
  await clickButton(page, 'Send');
  await page.getByText('You suggested another time').filter({ visible: true }).waitFor();
  await adminPhone.openNotification(await adminPhone.waitForPush('suggested another time'));
  await clickButton(adminPhone.page, 'Book: Wed 8 Feb, 10:00');

  await adminPhone.page.getByText('Olga Petrova booked a time.').waitFor();
  await page.getByText('Wednesday, 8 February').filter({ visible: true }).first().waitFor();
  await page.getByRole('radio', { name: 'No', exact: true, checked: false }).waitFor();
});

test('the calendar keeps Only mine after a restart', async () => {
  const panel = await createTestPanel();
  await createMeeting(panel);
  const { page, restartApp } = await openCalendar(panel.team, { now: NOW });
  await clickButton(page, 'Filter');
  await page.getByRole('switch', { name: 'Only mine' }).click();
  await page.getByText('Nothing coming up with this filter').waitFor();

  await restartApp();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await clickButton(page, 'Show everything');
  await page.getByRole('button', { name: 'Weekly review' }).waitFor();
});
