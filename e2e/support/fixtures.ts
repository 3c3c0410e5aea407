import { test as base } from '@playwright/test';
import type { QueryResultRow } from 'pg';
import { createApiClient } from '../../dev/api/client';
import type { ApiClient } from '../../dev/api/client';
import { Merchant } from '../../dev/api/Merchant';
import type { Registration } from '../../dev/api/Merchant';
import { createControlClient } from '../../dev/control/client';
import type { ControlClient } from '../../dev/control/client';
import { seedWeek } from '../../dev/seed/week';
import { runQuery } from '../../dev/stack/postgres';
import { runServerCommand } from '../../dev/stack/server';
import { App } from './App';
import { getRunInfo } from './runInfo';
import { captureScreen } from './screenshots';
import { createTranslator } from './translator';
import type { Language, Translator } from './translator';

export interface TestOptions {
  language: Language;
}

interface Fixtures {
  /** The app in this test's `page`. */
  app: App;
  /** Calls the API without a session. */
  api: ApiClient;
  provider: ControlClient['provider'];
  inbox: ControlClient['inbox'];
  registerMerchant: (overrides?: Partial<Registration>) => Promise<Merchant>;
  /** The owner of a new, empty business. */
  owner: Merchant;
  /** A cashier of `owner`'s business. */
  cashier: Merchant;
  /** Gives `owner` a bank account, a week of payments and a paid withdrawal. */
  addWeekOfHistory: () => Promise<void>;
  /** Tests share one database: restrict each statement to this test's rows. */
  runSql: <Row extends QueryResultRow>(
    statement: string,
    parameters?: unknown[]
  ) => Promise<Row[]>;
  /** Runs `bohni <args>` and returns its output. */
  runOperatorCommand: (...args: string[]) => Promise<string>;
  t: Translator;
  /** Saves the current state at each phone size. `name` may contain a directory. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(`${language}-IN`),
  baseURL: ({}, use) => use(getRunInfo().previewUrl),

  app: async ({ page }, use) => {
    const app = new App(page);
    await use(app);
    base.expect(app.uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  api: ({}, use) => use(createApiClient(getRunInfo().apiUrl)),
  provider: ({}, use) => use(connectToControl().provider),
  inbox: ({}, use) => use(connectToControl().inbox),

  registerMerchant: ({ provider, inbox }, use) => {
    const backend = { apiUrl: getRunInfo().apiUrl, provider, inbox };
    return use((overrides) => Merchant.register(backend, overrides));
  },
  owner: async ({ registerMerchant }, use) => use(await registerMerchant()),
  cashier: async ({ owner }, use) => use(await owner.addCashier()),
  addWeekOfHistory: ({ owner, cashier, provider }, use) => {
    const { databaseUrl } = getRunInfo();
    return use(() => seedWeek({ owner, cashier, provider, databaseUrl }));
  },

  runSql: ({}, use) =>
    use((statement, parameters) =>
      runQuery(getRunInfo().databaseUrl, statement, parameters)
    ),
  runOperatorCommand: ({}, use) =>
    use((...args) => runServerCommand(getRunInfo().serverEnvironment, args)),

  t: async ({ language }, use) => use(await createTranslator(language)),
  capture: ({ page, language }, use) =>
    use((name) => captureScreen(page, name, language)),
});

function connectToControl(): ControlClient {
  return createControlClient(getRunInfo().controlUrl);
}
