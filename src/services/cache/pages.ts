import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../types';

export type PagedData<Item> = InfiniteData<Page<Item>>;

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
      pages: [{ items, nextCursor: null }],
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
