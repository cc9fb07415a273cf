import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import { sendDueReminders } from '@kwitek/backend/src/services/reminder.service.js';

import { openSyncingPhone } from '../../helpers/calendar.js';
import { createTestPanel, createTestTicket, openPhone, waitUntil } from '../../helpers/index.js';

const NEXT_YEAR = new Date().getUTCFullYear() + 1;
const INTERVAL = { startAt: `${NEXT_YEAR}-03-08T14:00:00.000Z`, endAt: `${NEXT_YEAR}-03-08T15:00:00.000Z` };
const MOVED_INTERVAL = {
  startAt: `${NEXT_YEAR}-03-09T09:00:00.000Z`,
  endAt: `${NEXT_YEAR}-03-09T09:30:00.000Z`,
};

function createMeeting({ admin, client, project }) {
  return admin.post('/meetings', {
    ...INTERVAL,
    title: 'Weekly review',
    timeZone: 'Europe/Warsaw',
    projectId: project.id,
    participantIds: [client.id],
    reminderMinutes: 15,
  });
}

/** Resolves once the editor shows its disabled sync switch. */
async function openEditorWithoutPermission() {
  const { admin } = await createTestPanel();
  const phone = await openPhone(admin, { permissions: { calendar: 'denied' } });
  const { page } = phone;
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'New meeting' }).click();
  await page.getByRole('switch', { name: 'Sync to device calendar', disabled: true }).waitFor();
  return phone;
}

function waitForEventIntervals(phone, expectedIntervals) {
  return waitUntil(async () => {
    const { calendar } = await phone.getDeviceState();
    const intervals = calendar.events.map((event) => ({ startAt: event.startDate, endAt: event.endDate }));
    return isDeepStrictEqual(intervals, expectedIntervals);
  });
}

test('disables the sync switch and shows the hint when calendar permission is denied', async () => {
  const { page, getDeviceState } = await openEditorWithoutPermission();

  await page.getByRole('button', { name: 'Allow calendar access in settings' }).click();

  assert.equal((await getDeviceState()).openedSettingsCount, 1);
});

test('enables the sync switch after calendar access is allowed in system settings', async () => {
  const { page, setPermission } = await openEditorWithoutPermission();

  await setPermission('calendar', 'granted');

  await page.getByRole('switch', { name: 'Sync to device calendar', disabled: false }).waitFor();
});

test("updates a participant's device calendar when the organizer creates, moves and cancels", async () => {
  const panel = await createTestPanel();
  const phone = await openSyncingPhone(panel.client, {
    calendarPlatform: 'ios',
    timeZone: 'America/New_York',
  });

  const meeting = await createMeeting(panel);
  await waitForEventIntervals(phone, [INTERVAL]);

  await panel.admin.patch(`/meetings/${meeting.id}`, MOVED_INTERVAL);
  await waitForEventIntervals(phone, [MOVED_INTERVAL]);

  await panel.admin.delete(`/meetings/${meeting.id}`);
  await waitForEventIntervals(phone, []);
});

test('applies a move that was made while the app was closed', async () => {
  const panel = await createTestPanel();
  const meeting = await createMeeting(panel);
  const phone = await openSyncingPhone(panel.client, { calendarPlatform: 'android' });
  await waitForEventIntervals(phone, [INTERVAL]);

  await phone.page.goto('about:blank');
  await panel.admin.patch(`/meetings/${meeting.id}`, MOVED_INTERVAL);
  await phone.startApp();

  await waitForEventIntervals(phone, [MOVED_INTERVAL]);
});

test("the server's reminder replaces a pending local one, and shows one banner", async () => {
  const panel = await createTestPanel();
  const phone = await openPhone(panel.client);
  await createMeeting(panel);
  await waitUntil(async () => (await phone.getDeviceState()).scheduledNotifications.length === 1);

  await sendDueReminders(new Date(`${NEXT_YEAR}-03-08T13:45:00Z`));
  await phone.waitForPush('15 minutes');
  // Sentinel: banners are presented in order, so every reminder banner precedes this ticket's.
  await createTestTicket(panel.admin, panel.project);
  await phone.waitForBanner('#1');

  const { presentedNotifications, scheduledNotifications } = await phone.getDeviceState();
  assert.deepEqual(
    presentedNotifications.map(({ data }) => data.template),
    ['meeting_invited', 'meeting_reminder', 'ticket_new'],
  );
  assert.deepEqual(scheduledNotifications, []);
});
