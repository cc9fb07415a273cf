import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { NEWSLETTER_BRIEF } from '@kwitek/dev/seed/documents/index.js';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel } from '../../helpers/index.js';
import { openProject } from '../../helpers/tickets.js';

const TITLE = 'Add a newsletter form';
const ROW_NAME = new RegExp(`^#1 ${TITLE}`);
const MAIL_LOG = { name: 'Mail log.txt', mimeType: 'text/plain', buffer: Buffer.from('550 Sender rejected') };

async function attachFile({ page, pickFiles }, file) {
  await clickButton(page, 'Attach a photo or file');
  await pickFiles(page.getByRole('button', { name: 'Choose a file' }), [file]);
  await page.getByRole('button', { name: `Remove ${file.name}` }).waitFor();
}

async function assertFileOpens(page, { name, buffer }) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: `Download ${name}` }).click(),
  ]);
  assert.deepEqual([download.suggestedFilename(), await readFile(await download.path())], [name, buffer]);
}

async function createRequest(phone) {
  const { page } = phone;
  await clickButton(page, 'New ticket');
  await fillFields(page, { Title: TITLE });
  await attachFile(phone, NEWSLETTER_BRIEF);
  await clickButton(page, 'Create ticket');
}

async function requestApproval(page) {
  await clickButton(page, 'More actions');
  await clickButton(page, 'Ask for approval');
  await fillFields(page, {
    'What should the client approve?': 'Form and export',
    'Amount (optional)': '2 400,50',
  });
  await clickButton(page, /^Currency:/);
  await page.getByRole('radio', { name: 'PLN' }).click();
  await clickButton(page, 'Send to client');
}

async function approveRequest(page) {
  await clickButton(page, 'Approve');
  await clickButton(page.getByRole('dialog', { name: /^Approve PLN\s2,400\.50\?$/ }), 'Approve');
}

async function setStatusToDone(page) {
  await clickButton(page, /^Status:/);
  await page.getByRole('radio', { name: /^Done/ }).click();
}

test('a request with a PDF is priced, approved, done, disputed, reopened, done again and accepted', async () => {
  const { admin, client } = await createTestPanel();
  const { page: staffPage } = await openProject(admin);
  const clientPhone = await openProject(client);
  const { page: clientPage } = clientPhone;

  await createRequest(clientPhone);
  await clickButton(clientPage, ROW_NAME);
  await clickButton(staffPage, ROW_NAME);
  await assertFileOpens(staffPage, NEWSLETTER_BRIEF);

  await requestApproval(staffPage);
  await approveRequest(clientPage);
  await staffPage.getByText('Approved by Anna Kowalska').waitFor();

  await setStatusToDone(staffPage);
  await clickButton(clientPage, 'Not fixed');
  await fillFields(clientPage, { 'What is wrong?': 'No confirmation arrives' });
  await attachFile(clientPhone, MAIL_LOG);
  await clickButton(clientPage, 'Send');
  await staffPage.getByText('No confirmation arrives').waitFor();
  await assertFileOpens(staffPage, MAIL_LOG);

  await clickButton(staffPage, 'Reopen');
  await clientPage.getByLabel('Status: In progress').waitFor();

  await setStatusToDone(staffPage);
  await clickButton(clientPage, 'Looks good');
  await staffPage.getByText('The work was accepted').waitFor();
});
