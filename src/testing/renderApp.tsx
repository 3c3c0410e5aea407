import { onlineManager } from '@tanstack/react-query';
import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../navigation/RootNavigator';
import type { RootStackParamList, TabParamList } from '../navigation/types';
import type { LiveMessage } from '../types';
import { FakeServer } from './FakeServer';
import { createFakeServices } from './fakeServices';
import { FakeWebSocket } from './FakeWebSocket';
import { buildMe, buildPage, buildWallet } from './fixtures';

/**
 * Each test is its own session. With a shared token, a throttled cache write of
 * one test would pass for the next test's stored cache.
 */
export function getSessionToken(): string {
  return `token-${encodeURIComponent(expect.getState().currentTestName ?? '')}`;
}

type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

interface RenderAppOptions {
  server?: FakeServer;
  isSignedIn?: boolean;
  tab?: keyof TabParamList;
  /** A screen to push over the tabs, or the first screen when signed out. */
  route?: StackRoute;
  locale?: string;
}

/** A server that knows a new business: an owner, an empty wallet and empty lists. */
export function createFakeServer(): FakeServer {
  const server = new FakeServer()
    .on('get', '/service-info', {
      supportContact: 'help@bohni.test',
      privacyUrl: 'https://bohni.test/privacy',
      deletionUrl: 'https://bohni.test/delete-account',
      retentionYears: 5,
    })
    .on('get', '/me', buildMe())
    .on('get', '/wallet', buildWallet())
    .on('get', '/totals', {
      amountPaise: 0,
      count: 0,
      days: [],
      collectors: [],
    });
  const listPaths = [
    '/transactions',
    '/collections',
    '/ledger',
    '/bank-accounts',
    '/withdrawals',
    '/tickets',
    '/staff',
    '/me/devices',
  ] as const;
  listPaths.forEach((path) => server.on('get', path, buildPage<never>()));
  return server;
}

/** Renders the whole app against fakes, and waits for its first screen. The socket starts disconnected. */
export async function renderApp({
  server = createFakeServer(),
  isSignedIn = true,
  tab = 'Home',
  route,
  locale,
}: RenderAppOptions = {}) {
  axios.defaults.adapter = server.adapter;
  FakeWebSocket.install();
  const services = createFakeServices(
    isSignedIn ? getSessionToken() : null,
    locale
  );
  const routes = [
    ...(isSignedIn ? [{ name: 'Tabs', params: { screen: tab } }] : []),
    ...(route ? [route] : []),
  ];

  render(
    <AppProviders services={services}>
      <RootNavigator
        initialState={routes.length > 0 ? { routes } : undefined}
      />
    </AppProviders>
  );
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return { server, services, user: userEvent.setup() };
}

export async function connectSocket() {
  await act(async () => FakeWebSocket.getLatest().accept());
}

export async function pushLiveMessage(message: LiveMessage) {
  await act(async () => FakeWebSocket.getLatest().push(message));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Presses keypad keys in order, such as '4821' or '19.99'. */
export async function pressKeys(keys: string) {
  for (const key of keys) {
    const name = key === '.' ? 'Decimal point' : key;
    await userEvent.press(await screen.findByRole('button', { name }));
  }
}
