/** A cursor is the sort key of a page's last row. */
export function encodeCursor({ instant, id }) {
  return Buffer.from(`${instant.toISOString()} ${id}`).toString('base64url');
}

export function decodeCursor(cursor) {
  const [instant, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  return { instant, id };
}
