// PostgreSQL plans with statistics of the whole table, so other panels' tickets can mislead it.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { range, sumBy } from 'es-toolkit';
import { db } from '../src/config/database.js';
import { buildLexeme, buildTicketVector } from '../src/domain/searchText.js';
import { createTestPanel } from './helpers/members.js';
import { listItems } from './helpers/records.js';
import { runQuery } from './helpers/testDatabase.js';

const TICKETS_PER_PANEL = 5000;
const MAX_READ_ROW_COUNT = 100;
// PostgreSQL estimates the matches of a prefix only from statistics of at least 100 words.
const DESCRIPTION = range(60).join(' ');
// Each ticket also has a word of its own, which is this prefix and its number.
const UNIQUE_WORD_PREFIX = 'Q';

let admin;

async function createPanelWithHistory(title) {
  const panel = await createTestPanel();
  const { panelId, project } = panel;
  const searchVector = buildTicketVector({ panelId, title, description: DESCRIPTION });
  await db.raw(
    `insert into tickets (
      id, panel_id, project_id, number, title, description, priority, category, author_id, is_from_client
    )
    select gen_random_uuid(), ?, ?, number, ?, '', 'low', 'bug', ?, false from generate_series(1, ?) as number`,
    [panelId, project.id, title, panel.admin.id, TICKETS_PER_PANEL],
  );
  await db.raw(
    `insert into search_texts (ticket_id, search_vector)
    select id, ?::tsvector || (?::text || number)::tsvector from tickets where panel_id = ?`,
    [searchVector, buildLexeme(panelId, UNIQUE_WORD_PREFIX), panelId],
  );
  return panel;
}

function countReadRows(plan) {
  if (plan['Relation Name'] !== 'tickets') return sumBy(plan.Plans ?? [], countReadRows);
  return (plan['Actual Rows'] + (plan['Rows Removed by Filter'] ?? 0)) * plan['Actual Loops'];
}

async function explainStatement({ sql, bindings }) {
  const { rows } = await runQuery(
    process.env.DATABASE_URL,
    `explain (analyze, format json) ${sql}`,
    bindings,
  );
  return rows[0]['QUERY PLAN'][0].Plan;
}

/** Returns the number of ticket rows that the statements behind `GET /tickets` read. */
async function explainTicketList(filters) {
  const statements = [];
  const recordStatement = (statement) => statements.push(statement);
  db.on('query', recordStatement);
  await listItems(admin, '/tickets', filters).finally(() => db.off('query', recordStatement));

  const ticketStatements = statements.filter(({ sql }) => sql.includes('from "tickets"'));
  assert.ok(ticketStatements.length > 0);
  return sumBy(await Promise.all(ticketStatements.map(explainStatement)), countReadRows);
}

before(async () => {
  ({ admin } = await createPanelWithHistory('Checkout fails'));
  await createPanelWithHistory('Invoice missing');
  await db.raw('vacuum analyze tickets, search_texts');
});

for (const [description, filters] of [
  ['an unfiltered list, when two projects hold all tickets,', {}],
  ['a search for a word that is common only in another panel', { search: 'invoice' }],
  ["a search for a word in all of the panel's tickets", { search: 'checkout' }],
  ['a search for the prefix of a different word in each ticket', { search: UNIQUE_WORD_PREFIX }],
  ['a search for a common word and a rare one', { search: `checkout ${UNIQUE_WORD_PREFIX}1234` }],
  ['a search for a ticket number', { search: '#1234' }],
  ['a search for a number that is also a common word', { search: '59' }],
  ['a search for a common number and a common word', { search: '59 checkout' }],
  ...['awaitingReply', 'awaitingClient', 'assignedToMe', 'overdue'].map((view) => [
    `the view ${view}`,
    { [view]: true, sort: 'urgency' },
  ]),
]) {
  test(`${description} does not read the panel's history`, async () => {
    const rowCount = await explainTicketList(filters);

    assert.ok(rowCount <= MAX_READ_ROW_COUNT, `Read ${rowCount} of ${TICKETS_PER_PANEL} rows`);
  });
}
