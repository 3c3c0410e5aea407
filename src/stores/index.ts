export * from './liveStore';
export * from './preferencesStore';
export * from './sessionStore';
export * from './toastStore';
