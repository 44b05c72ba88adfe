/** The shape of every list that the server returns in pages. */
export type Page<Item> = { items: Item[]; nextCursor?: string };

/** The `infiniteQueryOptions` of an endpoint that takes `cursor` and returns a `Page`. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (lastPage: { nextCursor?: string }): string | undefined => lastPage.nextCursor,
};

/** Returns the query parameters of the page at `cursor`. The first page has an empty one. */
export function buildPageParams(cursor: string): { cursor?: string } {
  return cursor ? { cursor } : {};
}

export function flattenPages<Item>(data: { pages: Page<Item>[] }): Item[] {
  return data.pages.flatMap(page => page.items);
}
