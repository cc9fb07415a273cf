// Importing this module starts a browser and a server for the test process.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach } from 'node:test';

import { waitUntil } from '@kwitek/backend/tests/helpers/waitUntil.js';
import { createPhone } from '@kwitek/dev/automation/phone.js';
import { startStack } from '@kwitek/dev/automation/stack.js';
import { inviteMember, signUpAdmin } from '@kwitek/dev/server/apiClient.js';

export { renderImage } from '@kwitek/dev/seed/images/index.js';
export { waitUntil };

const PASSWORD = 'e2e password';

const stack = await startStack();
const openPhones = [];

afterEach(async () => {
  const phones = openPhones.splice(0);
  const browserErrors = phones.flatMap((phone) => phone.errors);
  await Promise.all(phones.map((phone) => phone.closePhone()));
  assert.ok(browserErrors.length === 0, `The browser logged errors:\n${browserErrors.join('\n')}`);
});

after(stack.stopStack);

/** Opens the app on a new phone, signed in as `member` if one is given. It closes when the test ends. */
export async function openPhone(member, { now, timeZone = 'Europe/Warsaw', ...options } = {}) {
  const phone = await createPhone(stack, { timeZone, ...options });
  openPhones.push(phone);
  // Set before the app starts, so that its clock never runs backwards.
  if (now) await phone.page.clock.setSystemTime(now);
  await phone.startApp();
  if (member) await phone.signIn(member);
  return phone;
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

function createTestMember(admin, { name, role, projectIds }) {
  return inviteMember(admin, { email: createUniqueEmail(), password: PASSWORD, name, role, projectIds });
}

/** Creates a panel with the project "Website" and one member of each role. */
export async function createTestPanel() {
  const admin = await signUpAdmin(stack.apiUrl, {
    email: createUniqueEmail(),
    password: PASSWORD,
    name: 'Olga Petrova',
  });
  const project = await admin.post('/projects', { name: 'Website' });
  const team = await createTestMember(admin, { name: 'Marek Nowak', role: 'team' });
  const client = await createTestMember(admin, {
    name: 'Anna Kowalska',
    role: 'client',
    projectIds: [project.id],
  });
  return { admin, team, client, project };
}

export function createTestTicket(author, project, fields) {
  return author.post('/tickets', {
    projectId: project.id,
    title: 'Checkout is broken',
    category: 'bug',
    ...fields,
  });
}

/** Resolves to the latest mail to `email` whose text matches `pattern`. */
export function waitForMail(email, pattern) {
  return waitUntil(() => stack.sentMails.findLast(({ to, text }) => to === email && pattern.test(text)));
}

/** Clicks the mail's button in a browser, and resolves to the `kwitek://` URL that the link page offers. */
export async function followMailButton(mail) {
  const page = await stack.browser.newPage({ locale: 'en' });
  const publicUrl = process.env.PUBLIC_URL;
  await page.route(`${publicUrl}/**`, async (route) => {
    const url = route.request().url().replace(publicUrl, stack.apiUrl);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.setContent(mail.html);
  await page.getByRole('link').first().click();
  await page.waitForURL(`${publicUrl}/**`);
  const appUrl = await page.getByRole('link', { name: 'Open Kwitek' }).getAttribute('href');
  await page.close();
  return appUrl;
}
