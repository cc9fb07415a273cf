import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clickButton, fillFields } from '../../helpers/controls.js';
import { createTestPanel, createTestTicket, openPhone, waitUntil } from '../../helpers/index.js';
import { attachPhotos, openProject, openTicket, sendComment } from '../../helpers/tickets.js';

async function createPanelWithTicket() {
  const panel = await createTestPanel();
  return { ...panel, ticket: await createTestTicket(panel.client, panel.project) };
}

async function listCommentTexts(member, ticket) {
  const { items: comments } = await member.get(`/tickets/${ticket.id}/comments`);
  return comments.map(({ text }) => text);
}

async function listPushTemplates(phone) {
  const { pushes } = await phone.getDeviceState();
  return pushes.map(({ data }) => data.template);
}

test("an admin's comment reaches the client's open thread, with a push", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const clientPhone = await openTicket(client, ticket);
  const adminPhone = await openTicket(admin, ticket);

  await sendComment(adminPhone.page, 'Fixed on the test site');

  await clientPhone.page.getByText('Fixed on the test site').waitFor();
  await clientPhone.waitForPush('Olga Petrova commented on #1 in Website');
});

test('a muted comment produces no push and no list entry', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const phone = await openPhone(client);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Notifications/);
  await Promise.all([
    page.waitForResponse(
      (response) =>
        response.request().method() === 'PATCH' && response.url().endsWith('/notification-settings'),
    ),
    page.getByRole('switch', { name: 'Comments' }).click(),
  ]);
  await clickButton(page, 'Back');

  await admin.post(`/tickets/${ticket.id}/comments`, { text: 'Muted' });
  // Sentinel: the status push is queued later, so a comment push would have arrived before it.
  await admin.patch(`/tickets/${ticket.id}`, { status: 'done' });

  await phone.waitForPush('Done');
  assert.deepEqual(await listPushTemplates(phone), ['status']);
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: /Olga Petrova.*Done/ }).waitFor();
  assert.equal(await page.getByText('commented on').count(), 0);
});

test('an offline comment shows as pending and is sent once on reconnect', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const { page, setAirplaneMode } = await openTicket(client, ticket);
  await page.getByText('No comments yet').waitFor();
  await setAirplaneMode(true);

  await sendComment(page, 'Written on the plane');
  await page.getByText('Pending').waitFor();
  await setAirplaneMode(false);

  await page.getByText('Pending').waitFor({ state: 'detached' });
  await page.getByText('Written on the plane').waitFor();
  assert.deepEqual(await listCommentTexts(admin, ticket), ['Written on the plane']);
});

test('a pending comment that the server has stored ends deleted for everyone', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const commentsPath = `/tickets/${ticket.id}/comments`;
  const { page, setAirplaneMode } = await openTicket(client, ticket);
  await page.getByText('No comments yet').waitFor();
  await page.route(`**${commentsPath}`, (route) => route.abort());
  const [request] = await Promise.all([
    page.waitForRequest((candidate) => candidate.postData()?.includes('Wrong ticket')),
    sendComment(page, 'Wrong ticket'),
  ]);
  await setAirplaneMode(true);
  // The request reaches the server after the phone has lost its connection.
  await client.post(commentsPath, request.postDataJSON());

  await clickButton(page, 'Pending, Show actions');
  await clickButton(page, 'Delete');
  await page.getByText('If it has already arrived').waitFor();
  await clickButton(page, 'Delete');
  await setAirplaneMode(false);

  await waitUntil(async () => (await listCommentTexts(admin, ticket)).length === 0);
  await page.getByText('No comments yet').waitFor();
});

test('a comment written on Wi-Fi without internet is sent once the server is reachable', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const { page, setServerReachable } = await openTicket(client, ticket);
  await page.getByText('No comments yet').waitFor();
  setServerReachable(false);

  await sendComment(page, 'Written on the train');
  await page.getByText('Pending').waitFor();
  setServerReachable(true);

  await page.getByText('Pending').waitFor({ state: 'detached' });
  assert.deepEqual(await listCommentTexts(admin, ticket), ['Written on the train']);
});

test("an internal note never reaches the client's phone", async () => {
  const { team, client, ticket } = await createPanelWithTicket();
  const clientPhone = await openTicket(client, ticket);
  const { page: teamPage } = await openTicket(team, ticket);

  await teamPage.getByRole('radio', { name: 'Internal note' }).click();
  await fillFields(teamPage, { 'Write a note': 'Our own mistake' });
  await clickButton(teamPage, 'Add internal note');
  await teamPage.getByRole('radio', { name: 'Reply' }).click();
  await sendComment(teamPage, 'We are on it');

  await clientPhone.page.getByText('We are on it').waitFor();
  await clientPhone.waitForPush('commented on');
  await teamPage.getByText('Our own mistake').waitFor();
  assert.equal(await clientPhone.page.getByText('Our own mistake').count(), 0);
  assert.deepEqual(await listPushTemplates(clientPhone), ['comment']);
});

test('a chat message with a photo reaches a second user', async () => {
  const { team, client } = await createTestPanel();
  const { page: teamPage } = await openProject(team);
  const clientPhone = await openProject(client);
  await teamPage.getByRole('tab', { name: 'Chat' }).click();
  await clientPhone.page.getByRole('tab', { name: 'Chat' }).click();

  await fillFields(clientPhone.page, { Message: 'For the banner' });
  await attachPhotos(clientPhone, 1);
  await clickButton(clientPhone.page, 'Send');

  await teamPage.getByText('For the banner').waitFor();
  await teamPage.getByRole('button', { name: 'Open photo 1 of 1' }).locator('img').waitFor();
});
