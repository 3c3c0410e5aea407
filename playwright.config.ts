import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/stack/chromium';
import type { TestOptions } from './e2e/support/fixtures';

const screensProject = {
  testDir: 'e2e/screens',
  testMatch: '*.screens.ts',
  timeout: 180_000,
};

export default defineConfig<TestOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    // Far from Asia/Kolkata, so that a date in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { ...screensProject, name: 'screens-en', use: { language: 'en' } },
    { ...screensProject, name: 'screens-hi', use: { language: 'hi' } },
  ],
});
