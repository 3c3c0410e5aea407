import type { transactions as source } from '../en/transactions';
import type { Translation } from '../translation';

export const transactions: Translation<typeof source> = {
  row: {
    shopQr: 'दुकान का QR',
    collection: 'पेमेंट मिला',
    attempt: 'पेमेंट की कोशिश',
    withdrawal: 'निकासी',
    withdrawalTo: '{{account}} में',
    reversal: 'बैंक से वापस आया',
    fee: 'शुल्क',
    repeatPayment: 'दोबारा भुगतान',
  },
  status: {
    pending: 'बाकी है',
    failed: 'असफल',
  },
};
