export const transactions = {
  row: {
    shopQr: 'Shop QR',
    collection: 'Payment received',
    attempt: 'Payment attempt',
    withdrawal: 'Withdrawal',
    withdrawalTo: 'To {{account}}',
    reversal: 'Returned by the bank',
    fee: 'Fee',
    repeatPayment: 'Paid again',
  },
  status: {
    pending: 'Pending',
    failed: 'Failed',
  },
};
