import { db } from '../config/database.js';
import { encodeCursor } from '../utils/pagination.js';

const DEFAULT_PAGE_SIZE = 50;
const LONG_STATEMENT_TIMEOUT_MS = 600_000;

/**
 * Makes each connection parse and plan the statement once. Use it only where the benchmark shows a gain and
 * one plan suits every parameter value, as in a lookup by key.
 */
export function prepareStatement(query) {
  return query.options({ isPrepared: true });
}

/** Runs `query`, a statement of `transaction` whose duration grows with a panel's whole history. */
export async function runLongStatement(transaction, query) {
  await transaction.raw(`set local statement_timeout = ${LONG_STATEMENT_TIMEOUT_MS}`);
  return query.options({ responseTimeoutMs: LONG_STATEMENT_TIMEOUT_MS });
}

/** Selects `{id, name, avatarUrl}`, or null, for the user in `userIdColumn`. */
export function selectPerson(userIdColumn, alias) {
  return db.raw('(select person from people where people.id = ??) as ??', [userIdColumn, alias]);
}

/** The database's clock orders rows the same way whichever server process wrote them. */
export function getDatabaseTime() {
  return db.raw('clock_timestamp()');
}

/** Runs `query` for one page, ordered by the instant in `sortField` and by id. `query` must select both. */
export async function fetchPage(query, { limit = DEFAULT_PAGE_SIZE, cursor }, options) {
  const { table, sortField = 'createdAt', direction = 'desc', isPrepared = false } = options;
  const sortColumns = [`${table}.${sortField}`, `${table}.id`];

  query.orderBy(sortColumns.map((column) => ({ column, order: direction })));
  query.limit(limit + 1, { skipBinding: true });
  if (cursor) {
    const operator = direction === 'desc' ? '<' : '>';
    query.whereRaw(`(??, ??) ${operator} (?, ?)`, [...sortColumns, cursor.instant, cursor.id]);
  }

  const rows = await (isPrepared ? prepareStatement(query) : query);
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor({ instant: lastItem[sortField], id: lastItem.id }) : null,
  };
}
