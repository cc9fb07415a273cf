import { openPhone } from './index.js';

/** Opens the Calendar tab on a phone whose clock is set to `now`. The server's clock is not changed. */
export async function openCalendar(member, { now, timeZone, viewName = 'Agenda' }) {
  const phone = await openPhone(member, { now, timeZone });
  await phone.page.getByRole('tab', { name: 'Calendar' }).click();
  await phone.page.getByRole('radio', { name: viewName }).click();
  return phone;
}
