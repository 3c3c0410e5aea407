import { createContext, useContext } from 'react';
import type { Runtime } from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside AppProviders');
  }
  return runtime;
}

export function useServices() {
  return useRuntime().services;
}

export function useApi() {
  return useRuntime().api;
}

/** For example `useQuery(useApiQueries().wallet())`. */
export function useApiQueries() {
  return useRuntime().queries;
}

export function useSession() {
  return useRuntime().session;
}
