import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';
import type { Language } from '../types';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  isVoiceOn: boolean;
}

/** Settings of this phone. They outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ language: null, isVoiceOn: true }), {
    name: 'preferences',
    storage: createJSONStorage(() => storage),
    // The app's start awaits rehydrate(), so that the first frame has the right language.
    skipHydration: true,
  })
);

export function setLanguage(language: Language | null) {
  usePreferencesStore.setState({ language });
}

export function setIsVoiceOn(isVoiceOn: boolean) {
  usePreferencesStore.setState({ isVoiceOn });
}
