import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel, openPhone } from '../../helpers/index.js';
import { openSettingsRow } from '../../helpers/settings.js';

test('the language follows the device until one is chosen, which persists across a restart', async () => {
  const { client } = await createTestPanel();
  const phone = await openPhone(client);
  const { page } = phone;
  await openSettingsRow(phone, 'Language');
  await page.getByRole('radio', { name: 'Same as the phone', checked: true }).waitFor();

  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    page.getByRole('radio', { name: 'Polski' }).click(),
  ]);
  await phone.restartApp();

  await page.getByRole('heading', { name: 'Projekty' }).waitFor();
});

test("deleting the owner's account revokes the members' tokens and returns to Sign in", async () => {
  const { admin, client } = await createTestPanel();
  const phone = await openPhone(admin);
  const { page } = phone;

  await openSettingsRow(phone, 'Profile');
  await clickButton(page, 'Delete account');
  await fillFields(page, { 'Type “Olga Petrova” to confirm': 'olga petrova', Password: admin.password });
  await clickButton(page, 'Delete my account');

  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await assert.rejects(client.get('/projects'), /401/);
});
