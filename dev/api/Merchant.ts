import { randomUUID } from 'node:crypto';
import type { Inbox } from '../inbox/Inbox';
import type { FakeProvider } from '../provider/FakeProvider';
import type { Payment, PaymentInput } from '../provider/types';
import { generateDigits, generateRequestId } from '../utils/random';
import { waitUntil } from '../utils/waitUntil';
import { createApiClient, requireData } from './client';
import type { ApiClient, Schemas } from './client';

/** The parts of a stack that a merchant deals with, in this process or another. */
export interface Backend {
  apiUrl: string;
  provider: Pick<FakeProvider, 'confirmPayment' | 'verifyBankAccount'>;
  inbox: Pick<Inbox, 'readOtp'>;
}

export interface Credentials {
  username: string;
  password: string;
  pin: string;
  mobile: string;
  deviceId: string;
}

export interface Registration extends Credentials {
  legalName: string;
  displayName: string;
  vpa: string;
}

type BankAccountInput = Omit<Schemas['AddBankAccountRequest'], 'pin'>;

function generateCredentials(usernamePrefix: string): Credentials {
  return {
    username: `${usernamePrefix}.${generateDigits(8)}`,
    password: 'Counter2024',
    pin: '4821',
    mobile: `9${generateDigits(9)}`,
    deviceId: randomUUID(),
  };
}

/** Returns valid registration data whose username, mobile and VPA are unique. */
export function generateRegistration(): Registration {
  return {
    ...generateCredentials('anita'),
    legalName: 'Sharma Tea House Private Limited',
    displayName: 'Sharma Tea House',
    vpa: `sharmatea${generateDigits(8)}@okbank`,
  };
}

/** A signed-in owner or cashier, acting through the real API. */
export class Merchant {
  /** Calls the API with this user's session. */
  readonly api: ApiClient;

  private constructor(
    private readonly backend: Backend,
    readonly credentials: Credentials,
    readonly sessionToken: string,
    readonly user: Schemas['User'],
    readonly business: Schemas['Business']
  ) {
    this.api = createApiClient(backend.apiUrl, sessionToken);
  }

  /** Registers a business, sets the owner's PIN and waits for the VPA's verification. */
  static async register(
    backend: Backend,
    overrides: Partial<Registration> = {}
  ): Promise<Merchant> {
    const { pin, ...body } = { ...generateRegistration(), ...overrides };
    const session = await requireData(
      createApiClient(backend.apiUrl).POST('/auth/register', { body })
    );
    return Merchant.completeSetup(backend, { ...body, pin }, session);
  }

  private static async completeSetup(
    backend: Backend,
    credentials: Credentials,
    { sessionToken }: Schemas['Session']
  ): Promise<Merchant> {
    const api = createApiClient(backend.apiUrl, sessionToken);
    await requireData(api.POST('/me/pin', { body: { pin: credentials.pin } }));
    const { user, business } = await waitUntil(
      `the VPA of ${credentials.username} has a verification result`,
      async () => {
        const me = await requireData(api.GET('/me'));
        return me.business.vpaStatus !== 'verifying' && me;
      }
    );
    return new Merchant(backend, credentials, sessionToken, user, business);
  }

  /** Invites a cashier, who accepts the invitation and sets a PIN. */
  async addCashier(overrides: Partial<Credentials> = {}): Promise<Merchant> {
    const credentials = { ...generateCredentials('ravi'), ...overrides };
    const { username, mobile, password, deviceId } = credentials;
    await requireData(this.api.POST('/staff', { body: { username, mobile } }));
    const otp = await this.backend.inbox.readOtp(mobile);
    const session = await requireData(
      createApiClient(this.backend.apiUrl).POST('/auth/invitation/accept', {
        body: { username, otp, password, deviceId },
      })
    );
    return Merchant.completeSetup(this.backend, credentials, session);
  }

  async verifyMobile(): Promise<void> {
    await requireData(this.api.POST('/me/mobile/verification'));
    const otp = await this.backend.inbox.readOtp(this.credentials.mobile);
    await requireData(
      this.api.POST('/me/mobile/verification/confirm', { body: { otp } })
    );
  }

  /** Creates a dynamic request and leaves it pending. */
  createCollection(
    amountPaise: number,
    note = ''
  ): Promise<Schemas['CollectionRequest']> {
    const requestId = generateRequestId();
    return requireData(
      this.api.POST('/collections', {
        body: { requestId, kind: 'dynamic', amountPaise, note },
      })
    );
  }

  /** Creates a dynamic request and has the provider confirm its payment. */
  async collectPayment(
    amountPaise: number,
    { note, ...payment }: PaymentInput & { note?: string } = {}
  ): Promise<Payment> {
    const request = await this.createCollection(amountPaise, note);
    return this.backend.provider.confirmPayment({
      ...payment,
      requestId: request.id,
    });
  }

  /** Has the provider confirm a payment to the business's static QR. */
  receiveStaticPayment(
    amountPaise: number,
    payment: PaymentInput = {}
  ): Promise<Payment> {
    return this.backend.provider.confirmPayment({
      ...payment,
      payeeVpa: this.business.vpa,
      amountPaise,
    });
  }

  /** Links a bank account and leaves it verifying. */
  addBankAccount(
    overrides: Partial<BankAccountInput> = {}
  ): Promise<Schemas['BankAccount']> {
    const body = {
      holderName: 'Anita Sharma',
      accountNumber: '50100234564417',
      ifsc: 'HDFC0000053',
      ...overrides,
      pin: this.credentials.pin,
    };
    return requireData(this.api.POST('/bank-accounts', { body }));
  }

  async addVerifiedBankAccount(
    overrides: Partial<BankAccountInput> = {}
  ): Promise<Schemas['BankAccount']> {
    const account = await this.addBankAccount(overrides);
    await this.backend.provider.verifyBankAccount(account.id);
    return { ...account, status: 'verified', verified: true };
  }

  requestWithdrawal(
    bankAccountId: string,
    amountPaise: number
  ): Promise<Schemas['Withdrawal']> {
    const { pin } = this.credentials;
    const requestId = generateRequestId();
    return requireData(
      this.api.POST('/withdrawals', {
        body: { requestId, bankAccountId, amountPaise, pin },
      })
    );
  }

  createTicket(
    body: Schemas['CreateTicketRequest']
  ): Promise<Schemas['SupportTicket']> {
    return requireData(this.api.POST('/tickets', { body }));
  }
}
