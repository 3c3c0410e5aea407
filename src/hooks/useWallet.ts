import { useQuery } from '@tanstack/react-query';
import { useFocusedOnlyOptions } from './useFocusedOnlyOptions';
import { useApiQueries } from './useRuntime';

export function useWallet() {
  return useQuery({ ...useApiQueries().wallet(), ...useFocusedOnlyOptions() });
}
