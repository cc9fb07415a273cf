import { buildTextVector, buildTicketVector } from '../src/domain/searchText.js';

const BATCH_SIZE = 1000;

// A ticket's own text comes first, and its comments follow from the oldest.
const LIST_TEXTS_SQL = `
  select id as ticket_id, null::uuid as comment_id, false as is_internal, panel_id, title,
    description as text, null::timestamptz as commented_at
  from tickets
  union all
  select ticket_id, comments.id, is_internal, panel_id, null, text, comments.created_at
  from comments join tickets on tickets.id = ticket_id
  order by commented_at nulls first`;

function buildRow({ ticketId, commentId, isInternal, text, ...ticket }) {
  const searchVector = commentId
    ? buildTextVector(ticket.panelId, text)
    : buildTicketVector({ ...ticket, description: text });
  return { ticketId, commentId, isInternal, searchVector };
}

async function indexTexts(knex) {
  const fetchBatch = () => knex.raw(`fetch ${BATCH_SIZE} from texts`);

  await knex.raw(`declare texts no scroll cursor for ${LIST_TEXTS_SQL}`);
  for (let texts = await fetchBatch(); texts.length > 0; texts = await fetchBatch()) {
    await knex('searchTexts').insert(texts.map(buildRow));
  }
  await knex.raw('close texts');
}

export async function up(knex) {
  await knex.raw(`
    alter table tickets drop search_vector;
    -- Starting parallel workers costs a search more time than they save, and takes cores from other requests.
    alter table tickets set (parallel_workers = 0);

    create table search_texts (
      ticket_id uuid not null,
      position bigint generated always as identity,
      -- Null for the ticket's title and description.
      comment_id uuid,
      is_internal boolean not null default false,
      search_vector tsvector not null
    ) with (parallel_workers = 0);
  `);

  await indexTexts(knex);

  // Building keys and indexes afterwards is faster than updating them for each row.
  await knex.raw(`
    alter table search_texts
      add primary key (ticket_id, position),
      add foreign key (ticket_id) references tickets on delete cascade,
      add foreign key (comment_id) references comments on delete cascade,
      -- With the default of 100, the planner takes some common prefixes for rare and sorts all of their matches.
      alter search_vector set statistics 300;
    create unique index on search_texts (comment_id) where comment_id is not null;
    -- Every search scans the pending list, so it is kept at the minimum size.
    create index on search_texts using gin (search_vector) with (gin_pending_list_limit = 64);
    analyze search_texts;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
