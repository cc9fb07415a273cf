/** A cursor is the sort key of a page's last row. */
export function encodeCursor({ instant, id }) {
  return Buffer.from(`${instant.toISOString()} ${id}`).toString('base64url');
}

export function decodeCursor(cursor) {
  const [instant, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  return { instant, id };
}

/** Wraps the rows of a list that is not paged. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
