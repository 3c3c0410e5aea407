import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  useApiQueries,
  useFallbackPollInterval,
  useHasPassed,
} from '../../../hooks';
import { flattenPages } from '../../../services';
import { getServerNow } from '../../../utils';
import { getDeadline } from '../utils/deadline';

/** The requests that can still be paid. One that runs out leaves the list, also offline. */
export function useOpenRequests() {
  const isFocused = useIsFocused();
  const pollInterval = useFallbackPollInterval();
  const query = useInfiniteQuery({
    ...useApiQueries().openCollections(),
    select: flattenPages,
    refetchInterval: isFocused && pollInterval,
  });

  const requests = query.data?.filter(
    (request) => getDeadline(request) > getServerNow()
  );
  const oldestRequest = requests?.at(-1);
  useHasPassed(oldestRequest ? getDeadline(oldestRequest) : 0);

  return { query, requests };
}
