import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db } from '../../src/config/database.js';
import { parseSearchTerms } from '../../src/domain/searchQuery.js';
import { createOtherProject, createPanelWithTicket, createTestPanel } from '../helpers/members.js';
import {
  createTestTicket,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';

async function searchNumbers(member, search) {
  return (await listItems(member, '/tickets', { search })).map((ticket) => ticket.number);
}

for (const [search, description] of [
  ['zolty', 'Żółty przycisk'],
  ['ŻÓŁTY'.normalize('NFD'), 'zolty przycisk'],
  ['елка', 'Ёлка на главной'],
  ['strasse', 'Straße'],
  ['  butt   CHECK ', 'Checkout button'],
  ['pay', 'Fails on /cart/pay'],
  ["it's & (broken:*)", "It's broken"],
  ['404', 'Error 4041'],
  ['faktura', 'Błąd na fakturze'],
  ['BŁĘDÓW'.normalize('NFD'), 'Błędy w koszyku'],
  ['оплата', 'Кнопка оплаты'],
  ['ГЛАВНОЙ', 'Главная страница'],
  ['invoices', 'Invoice is wrong'],
  ['categories', 'Wrong category'],
  ['category', 'Wrong categories'],
  ['email', 'No e-mail arrives'],
  ['email', 'By SMS/e-mail'],
  ['mail', 'No e-mail arrives'],
  ['e-mail', 'No email arrives'],
  ['99999999999', 'Order 99999999999'],
]) {
  test(`"${search}" finds "${description}"`, async () => {
    const { admin, project } = await createTestPanel();
    await createTestTicket(admin, project, { title: 'First', description });
    await createTestTicket(admin, project, { title: 'Unrelated' });

    assert.deepEqual(await searchNumbers(admin, search), [1]);
  });
}

for (const search of ['heckout', 'checkout footer', '%', 'buts']) {
  test(`"${search}" does not find "Checkout button"`, async () => {
    const { admin, project } = await createTestPanel();
    await createTestTicket(admin, project, { title: 'Checkout button' });

    assert.deepEqual(await searchNumbers(admin, search), []);
  });
}

for (const search of ['#42', '42', '№ 42', '#042', '#42 checkout']) {
  test(`"${search}" finds ticket 42 and not ticket 420`, async () => {
    const { admin, project, panelId } = await createTestPanel();
    for (const ticketSeq of [41, 419]) {
      await db('ticketSequences').insert({ panelId, ticketSeq }).onConflict('panelId').merge();
      await createTestTicket(admin, project);
    }

    assert.deepEqual(await searchNumbers(admin, search), [42]);
  });
}

test("does not find the number of a ticket in another client's project", async () => {
  const { admin } = await createPanelWithTicket();
  const { otherClient } = await createOtherProject(admin);

  assert.deepEqual(await searchNumbers(otherClient, '#1'), []);
});

test('searches the texts for a reference that exceeds the range of ticket numbers', async () => {
  const { admin, project } = await createTestPanel();
  await createTestTicket(admin, project, { title: 'Order #99999999999' });

  assert.deepEqual(await searchNumbers(admin, '#99999999999'), [1]);
});

test('does not take a word with a leading zero for a ticket number', async () => {
  const { admin } = await createPanelWithTicket();

  assert.deepEqual(await searchNumbers(admin, '01'), []);
});

test('searches for a repeated word once', () => {
  assert.deepEqual(parseSearchTerms('a Á '.repeat(49)), parseSearchTerms('a'));
});

test('searches for the 8 longest words', async () => {
  const { admin, project } = await createTestPanel();
  const title = 'one two three four five six seven eight';
  await createTestTicket(admin, project, { title });
  await createTestTicket(admin, project, { title: title.replace('six', '') });

  assert.deepEqual(await searchNumbers(admin, `x ${title}`), [1]);
});

test('finds a ticket by its edited title', async () => {
  const { admin, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project, { description: 'On tablets' });

  await updateTestTicket(admin, ticket, { title: 'Newsletter form' });

  assert.deepEqual(await searchNumbers(admin, 'newsletter tablets'), [1]);
});

test('finds an edited ticket by its number', async () => {
  const { admin, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project);

  await updateTestTicket(admin, ticket, { title: 'Newsletter form' });

  assert.deepEqual(await searchNumbers(admin, '#1'), [1]);
});

test('indexes a description that is one word of 5000 characters', async () => {
  const { admin, project } = await createTestPanel();

  await createTestTicket(admin, project, { description: '語'.repeat(5000) });

  assert.deepEqual(await searchNumbers(admin, '語語'), [1]);
});

for (const [sort, limit, expectedPages] of [
  ['newest', 1, [[2], [4], [3], [1]]],
  ['newest', 3, [[2, 4, 3], [1]]],
  [
    'urgency',
    2,
    [
      [2, 1],
      [3, 4],
    ],
  ],
]) {
  test(`lists the ticket with the searched number first and once, by ${sort} in pages of ${limit}`, async () => {
    const { admin, project } = await createTestPanel();
    for (const title of ['Step 2', 'Footer', '2 columns', 'Plan for 2027']) {
      await createTestTicket(admin, project, { title });
    }

    const pages = [];
    let cursor;
    do {
      const page = await readBody(admin.get('/tickets').query({ search: '2', sort, limit, cursor }));
      pages.push(page.items.map(({ number }) => number));
      cursor = page.nextCursor;
    } while (cursor);

    assert.deepEqual(pages, expectedPages);
  });
}

test('finds and marks a ticket of an archived project only with includeArchived', async () => {
  const { admin, project } = await createTestPanel();
  await createTestTicket(admin, project);
  await updateTestProject(admin, project, { archived: true });

  const [ticket] = await listItems(admin, '/tickets', { search: 'checkout', includeArchived: true });

  assert.equal(ticket.isProjectArchived, true);
  assert.deepEqual(await searchNumbers(admin, 'checkout'), []);
});
