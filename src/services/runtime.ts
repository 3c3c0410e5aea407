import { applyLanguage } from '../locales';
import { usePreferencesStore, useSessionStore } from '../stores';
import { createApiClient } from './api/apiClient';
import { createQueries } from './cache/queries';
import { createConnectivity } from './connectivity';
import type { DeviceServices } from './device/types';
import { createSession } from './session';
import { createSessionRevoker } from './sessionRevoker';

/** Wires the app's long-lived services to the device's. */
export function createRuntime(services: DeviceServices) {
  const session = createSession(services);
  const connectivity = createConnectivity(services.apiUrl);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onSessionEnded: session.end,
    onUnreachable: connectivity.recheck,
  });
  const sessionRevoker = createSessionRevoker(
    api,
    services.signedOutTokenStore
  );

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
    const stopSessionRevoker = sessionRevoker.start();
    const unsubscribe = usePreferencesStore.subscribe(updateLanguage);
    void restoreState();
    return () => {
      stopConnectivity();
      stopSessionRevoker();
      unsubscribe();
    };
  }

  return {
    services,
    api,
    queries: createQueries(api),
    session,
    sessionRevoker,
    connectivity,
    start,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
