import { applyLanguage } from '../locales';
import { usePreferencesStore, useSessionStore } from '../stores';
import { createApiClient } from './api/apiClient';
import { createQueries } from './cache/queries';
import { createConnectivity } from './connectivity';
import type { DeviceServices } from './device/types';
import { createSession } from './session';

/** Wires the app's long-lived services to the device's. */
export function createRuntime(services: DeviceServices) {
  const session = createSession(services.tokenStore);
  const connectivity = createConnectivity(services.apiUrl);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onSessionEnded: session.end,
    onUnreachable: connectivity.recheck,
  });

  function updateLanguage() {
    applyLanguage(
      usePreferencesStore.getState().language ?? services.deviceInfo.getLocale()
    );
  }

  async function restoreState() {
    await usePreferencesStore.persist.rehydrate();
    updateLanguage();
    await session.restore();
  }

  /** Returns the function that stops it. */
  function start() {
    const stopConnectivity = connectivity.start();
    const unsubscribe = usePreferencesStore.subscribe(updateLanguage);
    void restoreState();
    return () => {
      stopConnectivity();
      unsubscribe();
    };
  }

  return {
    services,
    api,
    queries: createQueries(api),
    session,
    connectivity,
    start,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
