// The planner cannot estimate how many texts match a prefix, so a search first looks each term up in the index.
// It then sorts the matches of its rare terms or, without one, tests the tickets in their sort order.
// Ticket numbers are not in the index, so a numeric term is also compared with the `number` column.
import { canUseInternalNotes } from '@kwitek/common';
import { intersection } from 'es-toolkit';
import { db } from '../config/database.js';
import { findSearchMatch } from '../domain/searchMatch.js';
import { buildTextQuery, parseSearchTerms } from '../domain/searchQuery.js';
import { encodeCursor, toSinglePage } from '../utils/pagination.js';
import { DEFAULT_PAGE_SIZE, prepareStatement, runPreparedSql } from './query.js';

export const MAX_RARE_MATCH_COUNT = 2000;

const COMMENT_SQL = `(
  select json_build_object('id', id, 'text', text, 'isInternal', is_internal) from comments where id = comment_id
)`;

/** Returns the `from` and `where` clauses for the readable texts that match one bound term. */
function buildMatchingTextsSql(membership) {
  const accessSql = canUseInternalNotes(membership) ? '' : 'and not is_internal';
  return `from search_texts where search_vector @@ ?::tsquery ${accessSql}`;
}

/** Returns the ids of the tickets with a matching text, or null if the term is common. */
async function findRareMatchIds(matchingTextsSql, textQuery) {
  if (textQuery === '') return [];

  const idsSql = `select ticket_id ${matchingTextsSql} limit ${MAX_RARE_MATCH_COUNT + 1}`;
  const [{ ids }] = await runPreparedSql(db, `select to_json(array(${idsSql})) as ids`, [textQuery]);
  return ids.length <= MAX_RARE_MATCH_COUNT ? ids : null;
}

function listNumberMatchIds({ panelId }, number) {
  return number ? db('tickets').where({ panelId, number }).pluck('id') : [];
}

/** The `with` clause shadows `tickets` in all of `query`, so that one plan suits every value of the other filters. */
function restrictToTickets(query, ticketIds) {
  query.withMaterialized('tickets', db.raw('select * from tickets where id = any(?)', [ticketIds]));
  prepareStatement(query);
}

/** Terms may match different texts of a ticket, or its number. */
async function restrictToMatches(query, membership, terms) {
  const matchingTextsSql = buildMatchingTextsSql(membership);
  // A single common term usually fills a page early. `offset 0` keeps the planner from sorting all matches.
  const offsetSql = terms.length === 1 ? 'offset 0' : '';
  const commonTermSql = `exists (select ${matchingTextsSql} and ticket_id = tickets.id ${offsetSql})`;

  const rareMatchIdLists = [];
  for (const { textQuery, number } of terms) {
    const matchIds = await findRareMatchIds(matchingTextsSql, textQuery);
    if (matchIds) rareMatchIdLists.push([...matchIds, ...(await listNumberMatchIds(membership, number))]);
    else if (number) query.whereRaw(`(number = ? or ${commonTermSql})`, [number, textQuery]);
    else query.whereRaw(commonTermSql, [textQuery]);
  }
  if (rareMatchIdLists.length > 0) restrictToTickets(query, rareMatchIdLists.reduce(intersection));
}

/** Selects the first comment with a term that neither the ticket's own text nor its number matches. */
function selectMatchingComment(membership, terms) {
  const commentSql = `(
    select ${COMMENT_SQL} ${buildMatchingTextsSql(membership)}
      and ticket_id = tickets.id and tickets.number is distinct from ?
    order by position limit 1
  )`;
  // A term without a number binds null, which is distinct from every number.
  const bindings = terms.flatMap(({ textQuery, number = null }) => [textQuery, number]);
  return db.raw(`coalesce(${terms.map(() => commentSql)}) as matching_comment`, bindings);
}

/** The ticket takes a statement of its own, because a sort key for it would make every page sort all matches. */
async function fetchPageWithNumberFirst(
  query,
  { limit = DEFAULT_PAGE_SIZE, cursor },
  { number, fetchSorted },
) {
  const [ticket] = (await fetchSorted(query.clone().where({ number }), {})).items;
  query.whereNot({ number });

  if (cursor) return fetchSorted(query, { limit, cursor: cursor.id === ticket?.id ? undefined : cursor });
  if (!ticket) return fetchSorted(query, { limit });
  if (limit === 1)
    return { items: [ticket], nextCursor: encodeCursor({ instant: ticket.createdAt, id: ticket.id }) };

  const { items, nextCursor } = await fetchSorted(query, { limit: limit - 1 });
  return { items: [ticket, ...items], nextCursor };
}

/** Runs a `query` of tickets through `fetchSorted` for one page of the matches of `search`. Adds `searchMatch`. */
export async function fetchSearchPage(query, page, { membership, search, fetchSorted }) {
  const terms = parseSearchTerms(search).map((term) => ({
    ...term,
    textQuery: buildTextQuery(membership.panelId, term.prefixes),
  }));
  if (terms.length === 0) return toSinglePage([]);

  await restrictToMatches(query, membership, terms);
  query.select(selectMatchingComment(membership, terms));

  const number = terms.find((term) => term.number && term.prefixes.length > 0)?.number;
  const { items, nextCursor } = number
    ? await fetchPageWithNumberFirst(query, page, { number, fetchSorted })
    : await fetchSorted(query, page);

  const tickets = items.map(({ matchingComment, ...ticket }) => ({
    ...ticket,
    searchMatch: findSearchMatch(ticket, matchingComment, terms),
  }));
  return { items: tickets, nextCursor };
}
