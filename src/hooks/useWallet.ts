import { useQuery } from '@tanstack/react-query';
import { useApiQueries } from './useRuntime';

export function useWallet() {
  return useQuery(useApiQueries().wallet());
}
