// The other test files prepare their data through the API. This one uses only the screens and the mailbox.
import { test } from 'node:test';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createUniqueEmail, openPhone, waitForMail } from '../../helpers/index.js';
import { attachPhotos, sendComment } from '../../helpers/tickets.js';

const INVITE_CODE_PATTERN = /^[A-Z\d]{8}$/m;
const PASSWORD = 'a long password';
const COMMENT_TEXT = 'Found the cause. The fix ships today.';

async function signUp(page) {
  await clickButton(page, 'Create an account');
  await fillFields(page, {
    Name: 'Olga Petrova',
    Company: 'Northline Studio',
    'E-mail': createUniqueEmail(),
    Password: PASSWORD,
  });
  await clickButton(page, 'Sign up');
}

async function createProject(page) {
  await clickButton(page, 'New project');
  await fillFields(page, { Name: 'Website' });
  await clickButton(page, 'Create project');
}

/** Resolves to the code in the invite mail. */
async function inviteClient(page) {
  const email = createUniqueEmail();
  await clickButton(page, /^Invite a client/);
  await fillFields(page, { 'E-mail': email });
  await clickButton(page, 'Send invite');
  await clickButton(page, 'Done');

  const mail = await waitForMail(email, INVITE_CODE_PATTERN);
  return mail.text.match(INVITE_CODE_PATTERN)[0];
}

async function acceptInvite(page, code) {
  await clickButton(page, 'I have an invite code');
  await fillFields(page, { 'Invite code': code, Name: 'Anna Kowalska', Password: PASSWORD });
  await clickButton(page, 'Accept invite');
}

async function createTicket(phone) {
  await clickButton(phone.page, 'New ticket');
  await fillFields(phone.page, { Title: 'Checkout is broken', Description: 'The Pay button does nothing.' });
  await attachPhotos(phone, 2);
  await clickButton(phone.page, 'Create ticket');
}

test("from sign-up on, the admin's status change and comment reach the client's open ticket", async () => {
  const { page: adminPage } = await openPhone();
  const clientPhone = await openPhone();
  const { page: clientPage } = clientPhone;

  await signUp(adminPage);
  await createProject(adminPage);
  await acceptInvite(clientPage, await inviteClient(adminPage));
  await clientPage.getByRole('heading', { name: 'Website' }).waitFor();
  await clickButton(clientPage, 'Back');
  await clientPage.getByText('Northline Studio').filter({ visible: true }).waitFor();
  await clickButton(clientPage, /^Website,/);
  await createTicket(clientPhone);

  for (const page of [clientPage, adminPage]) {
    await page.getByText('1 open · 0 done').filter({ visible: true }).waitFor();
    await clickButton(page, /^#1 Checkout is broken/);
    await page.getByRole('button', { name: 'Open photo 2 of 2' }).locator('img').waitFor();
  }

  await clickButton(adminPage, 'Status: New');
  await adminPage.getByRole('radio', { name: 'In progress' }).click();
  await sendComment(adminPage, COMMENT_TEXT);

  await clientPage.getByLabel('Status: In progress').waitFor();
  await clientPage.getByLabel('Olga Petrova changed the status from New to In progress').waitFor();
  await clientPage.getByText(COMMENT_TEXT).waitFor();
  await clientPhone.waitForPush('Olga Petrova commented on #1 in Website');
});
