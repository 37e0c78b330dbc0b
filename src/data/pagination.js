/** The `infiniteQueryOptions` of an endpoint that responds with `{items, nextCursor}`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

export const listPageItems = data => data?.pages.flatMap(page => page.items) ?? [];

/** A recipe for updateQueryData. Every page left in the cache is refetched on each change. */
export function dropLaterPages({ pages, pageParams }) {
  pages.splice(1);
  pageParams.splice(1);
}
