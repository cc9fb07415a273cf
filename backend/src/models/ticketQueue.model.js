import { OPEN_TICKET_STATUSES, TICKET_PRIORITIES } from '@kwitek/common';
import { omit } from 'es-toolkit';
import { db } from '../config/database.js';
import { buildFileNamesSql } from './media.model.js';
import { fetchSortedPage } from './query.js';

const MAX_EXCERPT_LENGTH = 200;

/** Each view is a filter of the ticket list and a counter. Both apply this condition, so they agree. */
export const QUEUE_VIEW_CONDITIONS = {
  awaitingReply: (query) => query.where('awaitingParty', 'staff'),
  awaitingClient: (query) => query.where('awaitingParty', 'client'),
  assignedToMe: (query, { userId }) =>
    query
      .where('assigneeId', userId)
      .where((ticket) => ticket.whereIn('status', OPEN_TICKET_STATUSES).orWhere('awaitingParty', 'staff')),
  unassigned: (query) => query.whereNull('assigneeId').whereIn('status', OPEN_TICKET_STATUSES),
  overdue: (query) => query.where('dueAt', '<', db.fn.now()).whereIn('status', OPEN_TICKET_STATUSES),
};

// Two ranks per priority, the most urgent lowest: one for tickets that await someone, then one for the rest.
const URGENCY_RANK = db.raw('2 * array_position(?::text[], priority) + (awaiting_since is null)::integer', [
  TICKET_PRIORITIES.toReversed(),
]);

// An acceptance is skipped, so that it does not hide the comment that awaits a reply.
const LAST_COMMENT_COLUMN = db.raw(`(
  select json_build_object(
    'author', (select person from people where people.id = comments.author_id),
    'fileNames', left(${buildFileNamesSql('comments.id')}, ${MAX_EXCERPT_LENGTH}),
    'text', substring(left(text, ${MAX_EXCERPT_LENGTH}) from '^[^\\r\\n]*')
  )
  from comments where ticket_id = tickets.id and not is_internal and sign_off is distinct from 'accepted'
  order by comments.created_at desc, comments.id desc limit 1
) as last_comment`);

/** Runs a `query` of tickets for one page, by priority and then by the longest wait. Adds `lastComment`. */
export async function fetchQueuePage(query, page) {
  query.select(LAST_COMMENT_COLUMN, { urgencyRank: URGENCY_RANK });
  const { items, nextCursor } = await fetchSortedPage(query, page, {
    sortKeys: {
      rank: URGENCY_RANK,
      instant: db.raw('coalesce(awaiting_since, tickets.created_at)'),
      id: 'tickets.id',
    },
    direction: 'asc',
    getCursor: ({ urgencyRank, awaitingSince, createdAt, id }) => ({
      rank: urgencyRank,
      instant: awaitingSince ?? createdAt,
      id,
    }),
  });
  return { items: items.map((ticket) => omit(ticket, ['urgencyRank'])), nextCursor };
}
