/** A cursor is the sort key of a page's last row. In a list sorted by urgency, `rank` precedes `instant`. */
export function encodeCursor({ instant, id, rank = 0 }) {
  return Buffer.from(`${instant.toISOString()} ${id} ${rank}`).toString('base64url');
}

export function decodeCursor(cursor) {
  const [instant, id, rank = '0'] = Buffer.from(cursor, 'base64url').toString().split(' ');
  return { instant, id, rank };
}

/** Wraps the rows of a list that is not paged. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
