import { test } from 'node:test';

import { clickButton, fillFields } from '../helpers/controls.js';
import { createTestPanel } from '../helpers/index.js';
import { openProject } from '../helpers/tickets.js';

const TITLE = 'Add a newsletter form';
const ROW_NAME = new RegExp(`^#1 ${TITLE}`);

async function createRequest({ page }) {
  await clickButton(page, 'New ticket');
  await fillFields(page, { Title: TITLE });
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

test('a request is priced, approved, done, disputed, reopened, done again and accepted', async () => {
  const { admin, client } = await createTestPanel();
  const { page: staffPage } = await openProject(admin);
  const clientPhone = await openProject(client);
  const { page: clientPage } = clientPhone;

  await createRequest(clientPhone);
  await clickButton(clientPage, ROW_NAME);
  await clickButton(staffPage, ROW_NAME);

  await requestApproval(staffPage);
  await approveRequest(clientPage);
  await staffPage.getByText('Approved by Anna Kowalska').waitFor();

  await setStatusToDone(staffPage);
  await clickButton(clientPage, 'Not fixed');
  await fillFields(clientPage, { 'What is wrong?': 'No confirmation arrives' });
  await clickButton(clientPage, 'Send');
  await staffPage.getByText('No confirmation arrives').waitFor();

  await clickButton(staffPage, 'Reopen');
  await clientPage.getByLabel('Status: In progress').waitFor();

  await setStatusToDone(staffPage);
  await clickButton(clientPage, 'Looks good');
  await staffPage.getByText('The work was accepted').waitFor();
});
