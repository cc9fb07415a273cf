import { test } from 'node:test';

import { db } from '@kwitek/backend/src/config/database.js';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel, createUniqueEmail, openPhone, waitForMail } from '../../helpers/index.js';
import { openSettingsRow } from '../../helpers/settings.js';

const RESET_CODE_PATTERN = /^\d{6}$/m;
const NEW_PASSWORD = 'zażółć пароль';

function createClientInvite({ admin, project }, email = createUniqueEmail()) {
  return admin.post('/invites', { email, role: 'client', projectIds: [project.id] });
}

async function submitSignIn(page, { email, password }) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await clickButton(page, 'Sign in');
}

async function submitInvite(page, code) {
  await clickButton(page, 'I have an invite code');
  await fillFields(page, { 'Invite code': code, Name: 'Piotr Zieliński', Password: NEW_PASSWORD });
  await clickButton(page, 'Accept invite');
}

test('sign-up leads to the empty Projects screen', async () => {
  const { page } = await openPhone();

  await clickButton(page, 'Create an account');
  await fillFields(page, { 'E-mail': createUniqueEmail(), Password: NEW_PASSWORD });
  await clickButton(page, 'Sign up');

  await page.getByText('Create your first project').waitFor();
});

test('after a reset the old password fails and the new one signs in', async () => {
  const { admin } = await createTestPanel();
  const { page } = await openPhone();

  await clickButton(page, 'Forgot password?');
  await fillFields(page, { 'E-mail': admin.email.toUpperCase() });
  await clickButton(page, 'Send code');
  const mail = await waitForMail(admin.email, /#reset-password/);
  const [code] = mail.text.match(RESET_CODE_PATTERN);
  await fillFields(page, { '6-digit code': code, 'New password': NEW_PASSWORD });
  await clickButton(page, 'Set new password');

  await submitSignIn(page, admin);
  await page.getByText('Wrong e-mail or password').waitFor();
  await submitSignIn(page, { ...admin, password: NEW_PASSWORD });
  await page.getByRole('heading', { name: 'Projects' }).waitFor();
});

test('an invite code is accepted in lower case with a dash and spaces', async () => {
  const { code } = await createClientInvite(await createTestPanel());
  const { page } = await openPhone();

  await submitInvite(page, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

  await page.getByRole('heading', { name: 'Website' }).waitFor();
});

test('an expired invite shows its error text', async () => {
  const invite = await createClientInvite(await createTestPanel());
  await db('invites').where('id', invite.id).update({ expiresAt: new Date() });
  const { page } = await openPhone();

  await submitInvite(page, invite.code);

  await page.getByText('Invite expired, ask for a new one').waitFor();
});

test('an invite to an existing account requires its current password', async () => {
  const { client } = await createTestPanel();
  const otherPanel = await createTestPanel();
  await otherPanel.admin.patch(`/projects/${otherPanel.project.id}`, { name: 'Catalogue' });
  const { code } = await createClientInvite(otherPanel, client.email);
  const { page } = await openPhone();

  await submitInvite(page, code);
  await page.getByText('The invited address already has an account').waitFor();
  await fillFields(page, { Password: client.password });
  await clickButton(page, 'Accept invite');

  await page.getByRole('heading', { name: 'Catalogue' }).waitFor();
});

test('an account without a panel creates one from Sign in', async () => {
  const { admin, client } = await createTestPanel();
  await admin.delete(`/members/${client.id}`);
  const { page } = await openPhone();

  await submitSignIn(page, client);
  await clickButton(page, 'Create my own panel');

  await page.getByText('Create your first project').waitFor();
});

test('an invite is accepted on the retry after a lost response', async () => {
  const { code } = await createClientInvite(await createTestPanel());
  const phone = await openPhone();
  await phone.loseResponse('/auth/invite/accept', () => submitInvite(phone.page, code));

  await clickButton(phone.page, 'Accept invite');

  await phone.page.getByRole('heading', { name: 'Website' }).waitFor();
});

test('a sign-up that is retried with a corrected password ends with that password', async () => {
  const email = createUniqueEmail();
  const phone = await openPhone();
  const { page } = phone;
  await clickButton(page, 'Create an account');
  await fillFields(page, { 'E-mail': `Olga <${email}>`, Password: 'mistyped password' });
  await phone.loseResponse('/auth/signup', () => clickButton(page, 'Sign up'));

  await fillFields(page, { Password: NEW_PASSWORD });
  await clickButton(page, 'Sign up');

  await page.getByText('Create your first project').waitFor();
  await openPhone({ email, password: NEW_PASSWORD });
});

test('a panel switch succeeds on the retry after a lost response', async () => {
  const { client } = await createTestPanel();
  const otherPanel = await createTestPanel();
  const { code } = await createClientInvite(otherPanel, client.email);
  await otherPanel.admin.patch(`/projects/${otherPanel.project.id}`, { name: 'Catalogue' });
  await client.post('/auth/invite/accept', { code, password: client.password });
  const phone = await openPhone(client);
  await openSettingsRow(phone, 'Panels');
  const firstPanelRow = phone.page.getByRole('radio', { checked: false });
  await phone.loseResponse('/auth/switch-panel', () => firstPanelRow.click());

  await firstPanelRow.click();

  await phone.page.getByRole('button', { name: 'Website' }).waitFor();
});
