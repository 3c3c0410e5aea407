import type { LedgerEntry, Page } from '../../types';
import { MAX_FIRST_PAGE_SIZE } from './pages';
import type { PagedData } from './pages';

/** Adds the new entries of `latest`, a fresh first page. Entries never change, so loaded pages stay valid. */
export function prependEntries(
  data: PagedData<LedgerEntry>,
  latest: Page<LedgerEntry>
): PagedData<LedgerEntry> {
  const [firstPage, ...laterPages] = data.pages;
  const cachedVersion = firstPage?.items[0]?.version ?? 0;
  const added = latest.items.filter(({ version }) => version > cachedVersion);
  if (!firstPage || added.length === 0) {
    return data;
  }
  const items = [...added, ...firstPage.items];
  const mayHaveGap = added.length === latest.items.length;
  return mayHaveGap || items.length > MAX_FIRST_PAGE_SIZE
    ? { pages: [latest], pageParams: [null] }
    : { ...data, pages: [{ ...firstPage, items }, ...laterPages] };
}
