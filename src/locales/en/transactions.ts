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
  field: {
    upiRef: 'UPI reference',
    from: 'From',
    note: 'Note',
    reason: 'Reason',
    account: 'Bank account',
  },
  receipt: {
    share: 'Share receipt',
    title: 'Payment receipt',
    time: 'Paid on',
    verify: 'Scan to check this receipt',
    message: '{{business}} received your payment of {{amount}}.',
    link: 'Receipt: {{url}}',
  },
  detail: {
    help: {
      withdrawal: 'Get help with this withdrawal',
    },
  },
};
