import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import {
  focusManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { ModalProps } from 'react-native';
import { applyLanguage } from '../locales';
import { storage } from '../services/storage';
import {
  useLiveStore,
  usePreferencesStore,
  useSessionStore,
  useToastStore,
} from '../stores';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// Jest runs the iOS code paths, but the preset's Modal never calls onDismiss.
Object.assign(Modal.prototype, {
  componentDidUpdate(this: { props: ModalProps }, previousProps: ModalProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  },
});

// A busy machine can take longer than the default second to render a screen.
configure({ asyncUtilTimeout: 10_000 });

// The cache's week-long garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    (timer as unknown as { unref?: () => void }).unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  useLiveStore.setState(useLiveStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  applyLanguage('en');
  await storage.clear();
});

// The automatic cleanup first yields to timers, which then update the app outside act().
afterEach(cleanupAsync);
