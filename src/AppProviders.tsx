import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useReducedMotionListener } from './hooks/useReducedMotion';
import { RuntimeContext } from './hooks/useRuntime';
import { AppFrame } from './navigation/AppFrame';
import type { DeviceServices } from './services';
import { QueryProvider } from './services/cache/QueryProvider';
import { createRuntime } from './services/runtime';
import { useSessionStore } from './stores';

interface AppProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

/** Renders its children once the preferences, the session and its cache are restored. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [runtime] = useState(() => createRuntime(services));
  const { isRestored, token } = useSessionStore();
  useEffect(() => runtime.start(), [runtime]);
  useReducedMotionListener();

  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppFrame>
          {isRestored && (
            <QueryProvider key={token} token={token}>
              {children}
            </QueryProvider>
          )}
        </AppFrame>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
