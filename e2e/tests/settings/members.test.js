import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel, createUniqueEmail, openPhone, waitForMail } from '../../helpers/index.js';
import { openSettingsRow } from '../../helpers/settings.js';

async function openMemberEditor(admin, member) {
  const phone = await openPhone(admin);
  await openSettingsRow(phone, 'Members and invites');
  await phone.page.getByRole('button', { name: member.name }).click();
  return phone.page;
}

test("an invited client joins with the code from the admin's screen", async () => {
  const { admin } = await createTestPanel();
  const email = createUniqueEmail();
  const adminPhone = await openPhone(admin);
  const { page: adminPage } = adminPhone;

  await openSettingsRow(adminPhone, 'Members and invites');
  await clickButton(adminPage, 'Invite');
  await fillFields(adminPage, { 'E-mail': email });
  await adminPage.getByRole('checkbox', { name: 'Website' }).check();
  await clickButton(adminPage, 'Send invite');
  const code = await adminPage.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).textContent();
  await waitForMail(email, new RegExp(code.replace('-', '')));
  await clickButton(adminPage, 'Done');

  const { page: clientPage } = await openPhone();
  await clickButton(clientPage, 'I have an invite code');
  await fillFields(clientPage, { 'Invite code': code, Name: 'Piotr Mazur', Password: 'a long password' });
  await clickButton(clientPage, 'Accept invite');

  await clientPage.getByRole('heading', { name: 'Website' }).waitFor();
  const memberRow = adminPage.getByRole('button', { name: /Piotr Mazur.*Website/ });
  await memberRow.getByText('E-mail not confirmed').waitFor();
});

test("revoking a client's project access removes the project from their phone", async () => {
  const { admin, client } = await createTestPanel();
  const { page: clientPage } = await openPhone(client);
  await clientPage.getByRole('button', { name: 'Website' }).waitFor();
  const adminPage = await openMemberEditor(admin, client);

  await adminPage.getByRole('checkbox', { name: 'Website' }).click();
  await clickButton(adminPage, 'Save');

  await clientPage.getByText('No projects shared with you yet').waitFor();
});

test("a removed member's phone returns to Sign in and names the panel", async () => {
  const { admin, team } = await createTestPanel();
  const { page: teamPage } = await openPhone(team);
  await teamPage.getByRole('button', { name: 'Website' }).waitFor();
  const adminPage = await openMemberEditor(admin, team);

  await clickButton(adminPage, 'Remove from panel');
  await adminPage.getByRole('radio', { name: admin.name }).click();
  await clickButton(adminPage.getByRole('dialog'), 'Remove');

  await teamPage.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await teamPage.getByText(`You were removed from “${admin.name}”`).waitFor();
  assert.equal(await teamPage.getByText('Website').count(), 0);
});

test('a client joins a second panel with a code and switches back', async () => {
  const { client } = await createTestPanel();
  const { admin: otherAdmin } = await createTestPanel();
  const project = await otherAdmin.post('/projects', { name: 'Postcards' });
  const { code } = await otherAdmin.post('/invites', {
    email: client.email,
    role: 'client',
    projectIds: [project.id],
  });
  const phone = await openPhone(client);
  const { page } = phone;

  await openSettingsRow(phone, 'Panels');
  await clickButton(page, 'Enter an invite code');
  await fillFields(page, { 'Invite code': code, 'Current password': client.password });
  await clickButton(page, 'Accept invite');
  await page.getByRole('heading', { name: 'Postcards' }).waitFor();
  await clickButton(page, 'Back');

  await page.getByRole('button', { name: 'Postcards' }).waitFor();
  assert.equal(await page.getByText('Website').count(), 0);

  await openSettingsRow(phone, 'Panels');
  await page.getByRole('radio', { checked: false }).click();

  await page.getByRole('button', { name: 'Website' }).waitFor();
  assert.equal(await page.getByText('Postcards').count(), 0);
});
