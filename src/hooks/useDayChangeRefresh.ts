import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queryKeys } from '../services';
import { refreshQueries } from '../services/cache/refresh';
import { useMe } from './useMe';
import { useToday } from './useToday';

/** At midnight, refetches everything. A cashier's cache is emptied first, even offline. */
export function useDayChangeRefresh() {
  const queryClient = useQueryClient();
  const { isOwner } = useMe();
  const today = useToday();
  const cachedDay = useRef(today);

  useEffect(() => {
    if (cachedDay.current === today) {
      return;
    }
    cachedDay.current = today;
    if (isOwner) {
      void refreshQueries(queryClient);
      return;
    }
    // A page request in flight, or paused offline, would write yesterday's pages back.
    void queryClient.cancelQueries();
    // A reset restores a query's initial data, which for a restored query is yesterday's.
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.queryKey[0] !== queryKeys.me[0]) {
        query.setState({
          data: undefined,
          dataUpdatedAt: 0,
          status: 'pending',
        });
      }
    }
    void queryClient.invalidateQueries();
  }, [isOwner, queryClient, today]);
}
