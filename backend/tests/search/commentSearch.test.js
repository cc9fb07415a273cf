import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { buildTextVector } from '../../src/domain/searchText.js';
import { MAX_RARE_MATCH_COUNT } from '../../src/models/ticketSearch.model.js';
import { createOtherProject, createPanelWithTicket } from '../helpers/members.js';
import {
  createTestComment,
  createTestTicket,
  listItems,
  readBody,
  updateTestTicket,
} from '../helpers/records.js';

async function listMatches(member, search) {
  const tickets = await listItems(member, '/tickets', { search, includeArchived: true });
  return tickets.map(({ searchMatch }) => searchMatch);
}

async function createCommentedTicket(fields) {
  const panel = await createPanelWithTicket();
  const comment = await createTestComment(panel.admin, panel.ticket, { text: 'Only in Safari', ...fields });
  return { ...panel, comment };
}

for (const search of ['safari', 'checkout safari']) {
  test(`"${search}" finds the line of a comment under "Checkout fails"`, async () => {
    const { client, comment } = await createCommentedTicket({
      text: 'The checkout?\r\nOnly in Safari\r\nThanks',
    });

    assert.deepEqual(await listMatches(client, search), [
      { text: 'Only in Safari', start: 8, end: 14, commentId: comment.id, isInternal: false },
    ]);
  });
}

test('matches an internal note for staff only', async () => {
  const { team, client } = await createCommentedTicket({ isInternal: true });

  assert.equal((await listMatches(team, 'safari'))[0].isInternal, true);
  assert.deepEqual(await listMatches(client, 'safari'), []);
});

test('shows a client the public line when an earlier internal note also matches', async () => {
  const { client, ticket } = await createCommentedTicket({ isInternal: true });
  await createTestComment(client, ticket, { text: 'I use Safari' });

  assert.equal((await listMatches(client, 'safari'))[0].text, 'I use Safari');
});

test("does not find a comment in another client's project", async () => {
  const { admin } = await createCommentedTicket();
  const { otherClient } = await createOtherProject(admin);

  assert.deepEqual(await listMatches(otherClient, 'safari'), []);
});

test('finds an edited comment by its new text only', async () => {
  const { admin, comment } = await createCommentedTicket();

  await readBody(admin.patch(`/comments/${comment.id}`).send({ text: 'Only in Firefox' }));

  assert.equal((await listMatches(admin, 'firefox')).length, 1);
  assert.deepEqual(await listMatches(admin, 'safari'), []);
});

test('does not find a deleted comment', async () => {
  const { admin, comment } = await createCommentedTicket();

  await readBody(admin.delete(`/comments/${comment.id}`));

  assert.deepEqual(await listMatches(admin, 'safari'), []);
});

test('finds a comment after an edit of its ticket', async () => {
  const { admin, ticket } = await createCommentedTicket();

  await updateTestTicket(admin, ticket, { title: 'Payment fails' });

  assert.equal((await listMatches(admin, 'safari')).length, 1);
});

describe('a word that is too common to list its matches', () => {
  async function createPanelWithCommonWord() {
    const panel = await createCommentedTicket({ text: 'Late delivery' });
    const row = { ticketId: panel.ticket.id, searchVector: buildTextVector(panel.panelId, 'delivery 3') };
    await db('searchTexts').insert(range(MAX_RARE_MATCH_COUNT + 1).map(() => row));
    const otherTicket = await createTestTicket(panel.admin, panel.project, { title: 'Shipping' });
    await createTestComment(panel.admin, otherTicket, { text: 'Free delivery', isInternal: true });
    await createTestTicket(panel.admin, panel.project, { title: 'Shipping rates' });
    return panel;
  }

  for (const [role, search, expectedNumbers] of [
    ['admin', 'delivery', [2, 1]],
    ['admin', 'delivery shipping', [2]],
    ['admin', 'delivery de', [2, 1]],
    ['client', 'delivery', [1]],
    ['admin', '3', [3, 1]],
    ['admin', '3 shipping', [3]],
    ['admin', '3 delivery', [1]],
  ]) {
    test(`in "${search}" finds the tickets ${expectedNumbers} for the ${role}`, async () => {
      const panel = await createPanelWithCommonWord();

      const tickets = await listItems(panel[role], '/tickets', { search });

      assert.deepEqual(
        tickets.map(({ number }) => number),
        expectedNumbers,
      );
    });
  }
});

test("shows the line of the other word, not of a comment that repeats the ticket's number", async () => {
  const { admin, ticket } = await createCommentedTicket({ text: 'Step 1000' });
  await createTestComment(admin, ticket, { text: 'On my PC' });
  await db('tickets').where('id', ticket.id).update({ number: 1000 });

  assert.equal((await listMatches(admin, '1000 pc'))[0].text, 'On my PC');
});

test('returns no line when the title matches', async () => {
  const { admin } = await createCommentedTicket({ text: 'Which checkout?' });

  assert.deepEqual(await listMatches(admin, 'checkout'), [null]);
});

for (const [search, description, expectedText, expectedWord] of [
  ['faktura', 'Straße ﬁ\nBłąd na fakturze', 'Błąd na fakturze', 'fakturze'],
  ['email', `${'very '.repeat(50)}late e-mail`, '…very very late e-mail', 'e-mail'],
  ['logo', `Logo ${'🙂'.repeat(500)}`, `Logo ${'🙂'.repeat(155)}…`, 'Logo'],
]) {
  test(`"${search}" marks "${expectedWord}" in a line of the description`, async () => {
    const { admin, ticket } = await createPanelWithTicket();
    await updateTestTicket(admin, ticket, { description });

    const [{ text, start, end }] = await listMatches(admin, search);

    assert.deepEqual([text, text.slice(start, end)], [expectedText, expectedWord]);
  });
}
