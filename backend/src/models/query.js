import { db } from '../config/database.js';
import { encodeCursor } from '../utils/pagination.js';

export const DEFAULT_PAGE_SIZE = 50;
const LONG_STATEMENT_TIMEOUT_MS = 600_000;

/**
 * Makes each connection parse and plan the statement once. Use it only where the benchmark shows a gain and
 * one plan suits every parameter value, as in a lookup by key.
 */
export function prepareStatement(query) {
  return query.options({ isPrepared: true });
}

/** Runs `sql` through `prepareStatement`. For a frequent statement, this saves the query builder's CPU time. */
export function runPreparedSql(connection, sql, bindings) {
  return prepareStatement(connection.raw(sql, bindings));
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

/**
 * Runs `query` for one page. `sortKeys` maps the fields of a cursor, in sort order, to their columns or raw
 * expressions, and `getCursor` returns those fields for a row.
 */
export async function fetchSortedPage(query, { limit = DEFAULT_PAGE_SIZE, cursor }, options) {
  const { sortKeys, getCursor, direction = 'desc' } = options;
  const sortColumns = Object.values(sortKeys);

  query.orderBy(sortColumns.map((column) => ({ column, order: direction })));
  query.limit(limit + 1, { skipBinding: true });
  if (cursor) {
    const operator = direction === 'desc' ? '<' : '>';
    const values = Object.keys(sortKeys).map((field) => cursor[field]);
    const conditionSql = `(${sortColumns.map(() => '??')}) ${operator} (${values.map(() => '?')})`;
    query.whereRaw(conditionSql, [...sortColumns, ...values]);
  }

  const rows = await query;
  const items = rows.slice(0, limit);
  const hasNextPage = rows.length > limit;
  return { items, nextCursor: hasNextPage ? encodeCursor(getCursor(items.at(-1))) : null };
}

/** Runs `query` for one page, ordered by the instant in `sortField` and by id. `query` must select both. */
export function fetchPage(query, page, { table, sortField = 'createdAt', ...options }) {
  return fetchSortedPage(query, page, {
    sortKeys: { instant: `${table}.${sortField}`, id: `${table}.id` },
    getCursor: (row) => ({ instant: row[sortField], id: row.id }),
    ...options,
  });
}
