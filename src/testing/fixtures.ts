import type {
  BankAccount,
  Business,
  CollectionRequest,
  Me,
  Page,
  Transaction,
  User,
  Wallet,
} from '../types';
import { createRequestId, getToday } from '../utils';

const businessId = 'business-1';
const userId = 'user-1';
const COLLECTION_LIFETIME_MS = 15 * 60_000;

function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildPage<Item>(
  items: Item[] = [],
  nextCursor: string | null = null
): Page<Item> {
  return { items, nextCursor };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: userId,
    businessId,
    username: 'anita.sharma',
    role: 'owner',
    mobile: '9876543210',
    mobileVerified: true,
    joined: true,
    pinSet: true,
    trustedDeviceIds: [],
    failedLogins: 0,
    lockedUntil: null,
    active: true,
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: businessId,
    legalName: 'Sharma Tea House LLP',
    displayName: 'Sharma Tea House',
    vpa: 'sharmatea@okbank',
    vpaStatus: 'verified',
    vpaFailureReason: null,
    mobile: '9876543210',
    status: 'active',
    staticUpiUri:
      'upi://pay?pa=sharmatea@okbank&pn=Sharma%20Tea%20House&cu=INR',
    staticPaymentUrl: 'https://bohni.test/pay/shop',
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildMe(
  overrides: { user?: Partial<User>; business?: Partial<Business> } = {}
): Me {
  return {
    user: buildUser(overrides.user),
    business: buildBusiness(overrides.business),
  };
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  const { balancePaise = 0, heldPaise = 0 } = overrides;
  return {
    businessId,
    balancePaise,
    heldPaise,
    availablePaise: balancePaise - heldPaise,
    withdrawalsPaused: false,
    today: { date: getToday(), amountPaise: 0, count: 0 },
    version: 1,
    updatedAt: getTimestamp(),
    ...overrides,
  };
}

/** A successful ₹250.00 payment to the shop's QR, made just now. */
export function buildTransaction(
  overrides: Partial<Transaction> = {}
): Transaction {
  const { createdAt = getTimestamp() } = overrides;
  return {
    id: createRequestId(),
    businessId,
    requestId: null,
    type: 'collection',
    direction: 'credit',
    amountPaise: 25_000,
    status: 'success',
    upiRef: '701044182093',
    payerVpaMasked: 'ra•••@okbank',
    note: '',
    isRepeatPayment: false,
    createdAt,
    settledAt: createdAt,
    ...overrides,
  };
}

/** A pending request for ₹250.00. */
export function buildCollection(
  overrides: Partial<CollectionRequest> = {}
): CollectionRequest {
  const { id = createRequestId() } = overrides;
  return {
    id,
    businessId,
    createdBy: userId,
    amountPaise: 25_000,
    note: '',
    kind: 'dynamic',
    upiUri: `upi://pay?pa=sharmatea@okbank&pn=Sharma%20Tea%20House&am=250.00&cu=INR&tr=${id}`,
    paymentUrl: 'https://bohni.test/pay/request',
    status: 'pending',
    paidPaise: 0,
    paymentCount: 0,
    transactionId: null,
    expiresAt: getTimestamp(COLLECTION_LIFETIME_MS),
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildBankAccount(
  overrides: Partial<BankAccount> = {}
): BankAccount {
  return {
    id: 'bank-account-1',
    businessId,
    holderName: 'Anita Sharma',
    accountLast4: '4417',
    ifsc: 'HDFC0000053',
    verified: true,
    status: 'verified',
    reason: null,
    createdAt: getTimestamp(),
    ...overrides,
  };
}
