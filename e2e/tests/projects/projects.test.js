import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel, openPhone, renderImage } from '../../helpers/index.js';
import { openProject } from '../../helpers/tickets.js';

test("a project created with a cover and a client appears on the client's phone", async () => {
  const { admin, client } = await createTestPanel();
  const { page: clientPage } = await openPhone(client);
  const { page, pickFiles } = await openPhone(admin);

  await clickButton(page, 'Add project');
  await clickButton(page, 'Cover photo');
  await Promise.all([
    page.waitForResponse(/variant=thumbnail/),
    pickFiles(page.getByRole('button', { name: 'gallery' }), [await renderImage('brokenCheckout')]),
  ]);
  await fillFields(page, { Name: 'Online shop' });
  await clickButton(page, /^Choose clients/);
  await page.getByRole('checkbox', { name: client.name }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Create project');

  await clientPage.getByRole('button', { name: 'Online shop' }).locator('img').waitFor();
});

test("archiving makes the project read-only on the client's phone until it is restored", async () => {
  const { admin, client } = await createTestPanel();
  const { page: clientPage } = await openProject(client);
  const { page: adminPage } = await openProject(admin);
  const newTicketButton = clientPage.getByRole('button', { name: 'New ticket' });

  await clickButton(adminPage, 'More actions');
  await clickButton(adminPage, 'Archive project');
  await clickButton(adminPage.getByRole('dialog', { name: 'Archive this project?' }), 'Archive project');
  await clientPage.getByText('Archived and read-only').waitFor();
  assert.equal(await newTicketButton.count(), 0);

  await clickButton(adminPage, 'Restore');
  await newTicketButton.waitFor();
});

test('an archived project is listed only under the Archive toggle', async () => {
  const { admin, project } = await createTestPanel();
  await admin.patch(`/projects/${project.id}`, { archived: true });
  const { page } = await openPhone(admin);
  await page.getByText('No active projects').waitFor();

  await page.getByRole('switch', { name: 'Archive' }).click();

  await page.getByRole('button', { name: 'Website' }).waitFor();
});

test("deleting with the typed name shows the deleted state on the client's phone", async () => {
  const { admin, client } = await createTestPanel();
  const { page: clientPage } = await openProject(client);
  const { page: adminPage } = await openProject(admin);

  await clickButton(adminPage, 'More actions');
  await clickButton(adminPage, 'Edit project');
  await adminPage.getByRole('dialog').first().waitFor({ state: 'detached' });
  await clickButton(adminPage, 'Delete project');
  await fillFields(adminPage, { 'Type the project name': 'Website' });
  await clickButton(adminPage, 'Delete project');

  await adminPage.getByText('Create your first project').waitFor();
  await clientPage.getByText('This project is gone').waitFor();
});

test('the delete dialog shows its name field on a 320 x 568 screen', async () => {
  const { admin, project } = await createTestPanel();
  await admin.patch(`/projects/${project.id}`, { name: 'Website '.padEnd(60, 'W') });
  const { page } = await openPhone(admin, { width: 320, height: 568 });
  await page.getByRole('button', { name: /^Website/ }).click();

  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete project');

  const input = await page.getByRole('textbox', { name: 'Type the project name' }).elementHandle();
  await page.waitForFunction((element) => {
    const { left, width, bottom } = element.getBoundingClientRect();
    return element.ownerDocument.elementFromPoint(left + width / 2, bottom - 1) === element;
  }, input);
});
