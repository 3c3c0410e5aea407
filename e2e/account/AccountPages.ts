import type { Locator, Page } from '@playwright/test';
import type { Credentials, Registration } from '../../dev/api/Merchant';
import { expect, test as base } from '../support';
import type { App, Merchant, Translator } from '../support';

/** The steps that the account flows share, in the language of `t`. */
export class AccountPages {
  constructor(
    private readonly page: Page,
    private readonly app: App,
    private readonly t: Translator
  ) {}

  // A stack keeps the screens below the top one in the page, hidden.
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getField(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  /** Returns the topmost button with exactly this name. */
  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Returns the list row that has a line with exactly this text. */
  getRow(text: string): Locator {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(text, { exact: true }) });
  }

  getTab(name: 'Home' | 'Wallet' | 'More'): Locator {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) });
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async expectSignedIn(): Promise<void> {
    await expect(this.getTab('Home')).toBeVisible();
  }

  async expectSignedOut(): Promise<void> {
    await expect(this.getButton(this.t('auth.signIn.submit'))).toBeVisible();
  }

  /** Fills each field, named by its label, and presses the button. */
  async submitForm(
    values: Record<string, string>,
    buttonName: string
  ): Promise<void> {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(value);
    }
    await this.getButton(buttonName).click();
  }

  async submitPassword({
    username,
    password,
  }: Pick<Credentials, 'username' | 'password'>): Promise<void> {
    const { t } = this;
    await this.submitForm(
      {
        [t('auth.fields.username')]: username,
        [t('auth.fields.password')]: password,
      },
      t('auth.signIn.submit')
    );
  }

  async submitRegistration(registration: Registration): Promise<void> {
    const { t } = this;
    const names = [
      'legalName',
      'displayName',
      'vpa',
      'mobile',
      'username',
      'password',
    ] as const;
    const values = names.map((name) => [
      t(`auth.fields.${name}`),
      registration[name],
    ]);
    await this.submitForm(
      Object.fromEntries(values),
      t('auth.register.submit')
    );
  }

  async submitInvitation(
    username: string,
    code: string,
    password: string
  ): Promise<void> {
    const { t } = this;
    await this.submitForm(
      {
        [t('auth.fields.username')]: username,
        [t('auth.fields.invitationCode')]: code,
        [t('auth.fields.newPassword')]: password,
      },
      t('auth.join.submit')
    );
  }

  async startRecovery(username: string): Promise<void> {
    const { t } = this;
    await this.getButton(t('auth.signIn.forgotPassword')).click();
    await this.expectText(t('auth.recovery.introduction'));
    await this.submitForm(
      { [t('auth.fields.username')]: username },
      t('auth.otp.send')
    );
  }

  async enterOtp(otp: string): Promise<void> {
    await this.getField(this.t('auth.otp.label')).fill(otp);
  }

  async enterNewPin(pin: string): Promise<void> {
    await this.app.enterPin(pin);
    await this.expectText(this.t('auth.newPin.repeatTitle'));
    await this.app.enterPin(pin);
  }

  /** Opens the app as `merchant`, goes to More and presses each of `rowTexts` in turn. */
  async openMore(merchant: Merchant, ...rowTexts: string[]): Promise<void> {
    await this.app.open(merchant);
    await this.getTab('More').click();
    for (const text of rowTexts) {
      await this.getRow(text).click();
    }
  }

  /** Opens the profile as `merchant` and presses the row with `label`. */
  openProfileRow(merchant: Merchant, label: string): Promise<void> {
    return this.openMore(merchant, merchant.business.displayName, label);
  }

  async signOut(): Promise<void> {
    await this.getTab('More').click();
    await this.getRow(this.t('auth.signOut.action')).click();
    await this.expectText(this.t('auth.signOut.title'));
    await this.getButton(this.t('auth.signOut.action')).click();
    await this.expectSignedOut();
  }

  /** Answers the next request to `path` with 503 `otp_delivery_failed`, as when mail is down. */
  async failNextDelivery(path: string): Promise<void> {
    const json = { code: 'otp_delivery_failed', message: 'mail is down' };
    await this.page.route(
      `**${path}`,
      (route) => route.fulfill({ status: 503, json }),
      { times: 1 }
    );
  }
}

/** Returns a well-formed code that differs from `otp`. */
export function buildWrongOtp(otp: string): string {
  return otp === '000000' ? '000001' : '000000';
}

export const test = base.extend<{ account: AccountPages }>({
  account: ({ page, app, t }, use) => use(new AccountPages(page, app, t)),
});
