const SHARED_SECRETS = { password: 'Counter2024', pin: '4821' };

export const OWNER_CREDENTIALS = {
  username: 'anita.sharma',
  mobile: '9000000001',
  ...SHARED_SECRETS,
};

export const CASHIER_CREDENTIALS = {
  username: 'ravi.counter',
  mobile: '9000000002',
  ...SHARED_SECRETS,
};

export const SUSPENDED_CREDENTIALS = {
  username: 'imran.khan',
  mobile: '9000000003',
  ...SHARED_SECRETS,
};

export const TEST_LOGINS = [
  { label: 'Owner', ...OWNER_CREDENTIALS },
  { label: 'Cashier', ...CASHIER_CREDENTIALS },
  { label: 'Suspended', ...SUSPENDED_CREDENTIALS },
];
