import { openPhone } from './index.js';

/** Opens the Calendar tab on a phone whose clock is set to `now`. The server's clock is not changed. */
export async function openCalendar(member, { now, timeZone, viewName = 'Agenda' }) {
  const phone = await openPhone(member, { now, timeZone });
  await phone.page.getByRole('tab', { name: 'Calendar' }).click();
  await phone.page.getByRole('radio', { name: viewName }).click();
  return phone;
}

export async function openSyncingPhone(member, options) {
  const phone = await openPhone(member, options);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Device calendar' }).click();
  await page.getByRole('switch', { name: 'Sync all my meetings' }).click();
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByText('Up to date').waitFor();
  return phone;
}
