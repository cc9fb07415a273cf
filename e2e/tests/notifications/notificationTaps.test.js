import { test } from 'node:test';
import { createTestPanel, createTestTicket, openPhone } from '../../helpers/index.js';

test('a notification raises the badge, and a tap opens its ticket and clears the badge', async () => {
  const { admin, client, project } = await createTestPanel();
  const { page } = await openPhone(admin);
  await createTestTicket(client, project, { title: 'The logo is blurry' });

  await page.getByRole('tab', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /Anna Kowalska created #1 in Website/ }).click();
  await page.getByText('#1 · Website').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Notifications', exact: true }).waitFor();
});

test("a push from the user's other panel switches panel and opens its ticket", async () => {
  const { client } = await createTestPanel();
  const phone = await openPhone(client);
  const { admin: otherAdmin } = await createTestPanel();
  const otherProject = await otherAdmin.post('/projects', { name: 'Catalogue' });
  const { code } = await otherAdmin.post('/invites', {
    email: client.email,
    role: 'client',
    projectIds: [otherProject.id],
  });
  await client.post('/auth/invite/accept', { code, name: client.name, password: client.password });
  await createTestTicket(otherAdmin, otherProject);

  await phone.openNotification(await phone.waitForPush('created #1 in Catalogue'));

  await phone.page.getByText('#1 · Catalogue').waitFor();
});
