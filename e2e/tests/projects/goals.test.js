import { test } from 'node:test';

import { createTestPanel, openPhone } from '../../helpers/index.js';

test('counts a goal due in 2 hours down, and shows it as overdue after the deadline', async () => {
  const { admin } = await createTestPanel();
  const { page } = await openPhone(admin, { timeZone: 'UTC' });
  await page.clock.install({ time: new Date('2040-03-05T10:00:00Z') });
  await page.getByRole('button', { name: 'Website' }).click();
  await page.getByRole('tab', { name: 'Goals' }).click();

  await page.getByRole('button', { name: 'New goal' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Send texts for review');
  for (const [mode, value] of Object.entries({ date: '2040-03-05', time: '12:00' })) {
    await page.getByRole('button', { name: `Deadline, ${mode}` }).click();
    await page.getByLabel('Date and time').fill(value);
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await page.clock.setSystemTime(new Date('2040-03-05T10:00:00Z'));
  await page.getByRole('button', { name: 'Create goal' }).click();
  await page.getByText('1 h 59 m').waitFor();

  await page.clock.fastForward('02:05:00');
  await page.getByText(/^Overdue by 0 h \d m$/).waitFor();
});
