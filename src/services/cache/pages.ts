import { replaceEqualDeep } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../types';

export type PagedData<Item> = InfiniteData<Page<Item>>;

/** Live rows collect in a list's first page; beyond this size the list is loaded afresh. */
export const MAX_FIRST_PAGE_SIZE = 1000;

/** Follows a page that was cut, for which no cursor exists. Loading it starts the list again. */
const RESTART_CURSOR = '';

export function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** The `select` of a paged query whose screen wants one array. */
export function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Keeps the leading pages that fit within `maxItemCount`. */
export function truncatePages<Item>(
  data: PagedData<Item>,
  maxItemCount: number
): PagedData<Item> {
  const [firstPage] = data.pages;
  if (firstPage && firstPage.items.length > maxItemCount) {
    // Live events grew this page. Its cursor would skip the dropped items.
    const items = firstPage.items.slice(0, maxItemCount);
    return {
      pages: [{ items, nextCursor: RESTART_CURSOR }],
      pageParams: data.pageParams.slice(0, 1),
    };
  }
  let itemCount = 0;
  const pages = data.pages.filter((page) => {
    itemCount += page.items.length;
    return itemCount <= maxItemCount;
  });
  return pages.length === data.pages.length
    ? data
    : { pages, pageParams: data.pageParams.slice(0, pages.length) };
}

function dropPagesBeforeRestart<Item>(data: PagedData<Item>): PagedData<Item> {
  const index = data.pageParams.lastIndexOf(RESTART_CURSOR);
  return index > 0
    ? {
        pages: data.pages.slice(index),
        pageParams: data.pageParams.slice(index),
      }
    : data;
}

/**
 * Returns the `structuralSharing` of a list that gains live rows. The default
 * compares rows by position, so one new row would copy every row below it.
 */
export function shareRowsById<Item>(getId: (row: Item) => string) {
  return (cached: unknown, incoming: unknown): unknown => {
    // TanStack Query also passes the result of an observer's `select` through here.
    if (!isPagedData(cached) || !isPagedData(incoming)) {
      return incoming;
    }
    const next = dropPagesBeforeRestart(incoming as PagedData<Item>);
    const previous = cached as PagedData<Item>;
    const previousRows = new Map(
      previous.pages
        .filter((page, index) => page !== next.pages[index])
        .flatMap((page) => page.items)
        .map((row) => [getId(row), row])
    );
    const shareRow = (row: Item) =>
      replaceEqualDeep(previousRows.get(getId(row)), row);
    const pages = next.pages.map((page, index) =>
      page === previous.pages[index]
        ? page
        : { ...page, items: page.items.map(shareRow) }
    );
    return { ...next, pages };
  };
}
