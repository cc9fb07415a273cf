import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clickButton } from '../../helpers/controls.js';
import { createTestPanel, createTestTicket, openPhone, waitUntil } from '../../helpers/index.js';

const LONG_PRESS_DURATION_MS = 1000;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function sendText(page, text) {
  await page.getByRole('textbox').fill(text);
  await clickButton(page, 'Send');
}

async function returnToProjects(page) {
  await clickButton(page, 'Back');
  await page.getByRole('heading', { name: 'All tickets' }).waitFor();
  await clickButton(page, 'Back');
}

test('a request moves between "Needs reply" and "Needs your answer" on two phones', async () => {
  const { team, client, project } = await createTestPanel();
  const [{ page: teamPage }, { page: clientPage }] = await Promise.all([openPhone(team), openPhone(client)]);
  await getButton(teamPage, 'Needs reply: 0').waitFor();

  await createTestTicket(client, project);
  await clickButton(teamPage, 'Needs reply: 1');
  await clickButton(teamPage, /^#1 Checkout is broken/);
  await clickButton(teamPage, 'Take it');
  await teamPage.getByRole('radio', { name: 'Question' }).click();
  await sendText(teamPage, 'Which phone do you use?');
  await returnToProjects(teamPage);
  for (const name of ['Needs reply: 0', 'With client: 1', 'Mine: 1', /^Website, 1 open/]) {
    await getButton(teamPage, name).waitFor();
  }

  await clickButton(clientPage, 'Needs your answer: 1');
  await clickButton(clientPage, /Marek: Which phone do you use\?/);
  await sendText(clientPage, 'A Pixel 8');

  await clickButton(teamPage, 'Needs reply: 1');
  await getButton(teamPage, /^#1 Checkout is broken, unread, .*Anna: A Pixel 8/).waitFor();
  await returnToProjects(clientPage);
  await getButton(clientPage, /^Website/).waitFor();
  await getButton(clientPage, /^Needs your answer/).waitFor({ state: 'detached' });
});

test('a long press sets the assignee and the due date', async () => {
  const { admin, client, project } = await createTestPanel();
  const { id } = await createTestTicket(client, project);
  const { page } = await openPhone(admin);
  await clickButton(page, 'Needs reply: 1');

  await getButton(page, /^#1 /).click({ delay: LONG_PRESS_DURATION_MS });
  await page.getByRole('radio', { name: 'Marek Nowak' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await clickButton(page, 'Back to the list');

  await getButton(page, /Marek Nowak, Due date/).waitFor();
  const ticket = await waitUntil(async () => {
    const savedTicket = await admin.get(`/tickets/${id}`);
    return savedTicket.assigneeId && savedTicket.dueAt && savedTicket;
  });
  assert.equal(ticket.assignee.name, 'Marek Nowak');
});
