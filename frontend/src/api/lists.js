import { weakMapMemoize } from '@reduxjs/toolkit';

/** `infiniteQueryOptions` of a list that takes `cursor` and returns `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** `transformResponse` of a list that is not paged. */
export function getResponseItems(response) {
  return response.items;
}

/** Flattens the `data` of an infinite query. The same `data` gives the same array. */
export const getPageItems = weakMapMemoize((data) => data?.pages.flatMap((page) => page.items) ?? []);

export function findPageItem(data, itemId) {
  return data.pages.flatMap((page) => page.items).find(({ id }) => id === itemId);
}

export function updatePageItem(draft, itemId, changes) {
  const item = findPageItem(draft, itemId);
  if (item) Object.assign(item, changes);
}

export function removePageItem(draft, itemId) {
  for (const page of draft.pages) {
    const itemIndex = page.items.findIndex(({ id }) => id === itemId);
    if (itemIndex !== -1) page.items.splice(itemIndex, 1);
  }
}
