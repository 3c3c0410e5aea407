import type { Page } from '@playwright/test';
import type { Merchant } from '../../dev/api/Merchant';
import type { DeviceLog } from '../../dev/devices/deviceLog';
import { storageKeys } from '../../dev/devices/storageKeys';
import { getRunInfo } from './runInfo';

/** The app in a browser page, and the phone that the device fakes make of it. */
export class App {
  readonly uncaughtErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => {
      this.uncaughtErrors.push(error.stack ?? error.message);
    });
  }

  /** Opens a fresh install: signed in as `merchant`, or signed out on an unknown device. */
  async open(merchant?: Merchant): Promise<void> {
    await this.install(merchant);
    await this.page.goto('/app.html');
  }

  /** Opens a fresh install, signed out, on the device that `merchant` trusts. */
  async openOnTrustedDevice({ credentials }: Merchant): Promise<void> {
    await this.replaceStorage({ [storageKeys.deviceId]: credentials.deviceId });
    await this.page.goto('/app.html');
  }

  /** Prepares the storage as `open` does, without loading a page. */
  install(merchant?: Merchant): Promise<void> {
    return this.replaceStorage(
      merchant
        ? {
            [storageKeys.token]: merchant.sessionToken,
            [storageKeys.deviceId]: merchant.credentials.deviceId,
          }
        : {}
    );
  }

  /** Presses the digits on the topmost keypad. */
  async enterPin(pin: string): Promise<void> {
    for (const digit of pin) {
      await this.page
        .getByRole('button', { name: digit, exact: true })
        .last()
        .click();
    }
  }

  /** Returns what the app has asked of the phone since the page loaded. */
  readDeviceLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.deviceLog);
  }

  async readShares(): Promise<DeviceLog['shares']> {
    return (await this.readDeviceLog()).shares;
  }

  async readSpeech(): Promise<string[]> {
    return (await this.readDeviceLog()).speech.map(({ text }) => text);
  }

  private async replaceStorage(items: Record<string, string>): Promise<void> {
    // A running app would write its cache back.
    await this.page.goto('about:blank');
    const localStorage = Object.entries(items).map(([name, value]) => ({
      name,
      value,
    }));
    await this.page.context().setStorageState({
      cookies: [],
      origins: [{ origin: getRunInfo().previewUrl, localStorage }],
    });
  }
}
