import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel } from '../../helpers/index.js';
import { openProject } from '../../helpers/tickets.js';

async function openReleasesTab(member) {
  const phone = await openProject(member);
  await phone.page.getByRole('tab', { name: 'Releases' }).click();
  return phone;
}

async function publishRelease(phone, file) {
  const { page } = phone;
  await clickButton(page, 'New release');
  await fillFields(page, { Title: 'Version 1.0' });
  await phone.pickFiles(page.getByRole('button', { name: 'Add files' }), [file]);
  await page.getByRole('button', { name: `Remove ${file.name}` }).waitFor();
  await clickButton(page, 'Publish release');
  await page.getByText('No downloads yet').waitFor();
}

test("the admin sees the name and time of a client's download", async () => {
  const { admin, client } = await createTestPanel();
  const adminPhone = await openReleasesTab(admin);
  const clientPhone = await openReleasesTab(client);
  const file = { name: 'Zażółć Отчёт #1.pdf', mimeType: 'application/pdf', buffer: randomBytes(200_000) };
  await publishRelease(adminPhone, file);

  const [download] = await Promise.all([
    clientPhone.page.waitForEvent('download'),
    clientPhone.page.getByRole('button', { name: `Download ${file.name}` }).click(),
  ]);

  assert.equal(download.suggestedFilename(), file.name);
  assert.ok(file.buffer.equals(await readFile(await download.path())));
  await adminPhone.page.getByText(/^Anna KowalskaToday, \d+:\d\d/).waitFor();
});
