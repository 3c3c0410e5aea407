import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useSessionStore } from '../../stores';
import { createPersistOptions } from './persistence';
import { createQueryClient } from './queryClient';

interface QueryProviderProps {
  /** Also pass it as the key: each session has its own cache, which ends with it. */
  token: string | null;
  children: ReactNode;
}

export function QueryProvider({ token, children }: QueryProviderProps) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    token ? createPersistOptions(token) : null
  );

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity; that must keep the stored cache.
      if (useSessionStore.getState().token !== token) {
        client.clear();
      }
    },
    [client, token]
  );

  if (!persistOptions) {
    return (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    );
  }
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}
