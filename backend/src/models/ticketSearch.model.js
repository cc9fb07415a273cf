import { canUseInternalNotes } from '@kwitek/common';
import { db } from '../config/database.js';
import { findSearchMatch } from '../domain/searchMatch.js';
import { buildTermQuery, hasSeveralPatterns, parseSearchTerms } from '../domain/searchQuery.js';
import { encodeCursor, toSinglePage } from '../utils/pagination.js';
import { DEFAULT_PAGE_SIZE } from './query.js';

const MAX_RARE_MATCH_COUNT = 1000;

const COMMENT_SQL = `(
  select json_build_object('id', id, 'text', text, 'isInternal', is_internal) from comments where id = comment_id
)`;

/** Terms may match different texts of a ticket. `matchingComment` has a term that the ticket's own text lacks. */
function applySearchTerms(query, membership, terms) {
  const matchingTextsSql = `from search_texts where ticket_id = tickets.id and search_vector @@ ?::tsquery
    ${canUseInternalNotes(membership) ? '' : 'and not is_internal'}`;
  const termQueries = terms.map((term) => buildTermQuery(membership.panelId, term));
  const commentSelects = terms.map(
    () => `(select ${COMMENT_SQL} ${matchingTextsSql} order by position limit 1)`,
  );

  for (const termQuery of termQueries) query.whereRaw(`exists (select ${matchingTextsSql})`, [termQuery]);
  query.select(db.raw(`coalesce(${commentSelects}) as matching_comment`, termQueries));
}

/**
 * The planner adds a default estimate for each pattern of a term. It therefore overestimates a rare term that has
 * several, and would test every ticket of the panel against it.
 */
async function restrictToRareMatches(query, termQuery) {
  const ticketIds = await db('searchTexts')
    .whereRaw('search_vector @@ ?::tsquery', [termQuery])
    .limit(MAX_RARE_MATCH_COUNT + 1)
    .pluck('ticket_id');
  if (ticketIds.length <= MAX_RARE_MATCH_COUNT) query.whereRaw('tickets.id = any(?)', [ticketIds]);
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
  const terms = parseSearchTerms(search);
  if (terms.length === 0) return toSinglePage([]);

  applySearchTerms(query, membership, terms);
  for (const term of terms.filter(hasSeveralPatterns)) {
    await restrictToRareMatches(query, buildTermQuery(membership.panelId, term));
  }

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
