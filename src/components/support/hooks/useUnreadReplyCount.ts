import { useInfiniteQuery } from '@tanstack/react-query';
import { useApiQueries } from '../../../hooks';

/** The number of loaded tickets with a reply that the user has not opened. */
export function useUnreadReplyCount(): number {
  const { data = 0 } = useInfiniteQuery({
    ...useApiQueries().tickets(),
    select: ({ pages }) =>
      pages
        .flatMap(({ items }) => items)
        .filter(({ hasUnreadReply }) => hasUnreadReply).length,
  });
  return data;
}
