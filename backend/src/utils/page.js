/** Wraps the rows of a list that is not paged. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
