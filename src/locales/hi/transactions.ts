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
    repeatPayment: 'दोबारा पेमेंट',
  },
  status: {
    pending: 'बाकी है',
    failed: 'असफल',
  },
  field: {
    upiRef: 'UPI रेफ़रेंस',
    from: 'किससे',
    note: 'नोट',
    reason: 'वजह',
    account: 'बैंक खाता',
  },
  receipt: {
    share: 'रसीद भेजें',
    title: 'पेमेंट की रसीद',
    time: 'कब मिला',
    verify: 'रसीद जाँचने के लिए स्कैन करें',
    message: '{{business}} को आपका {{amount}} का पेमेंट मिल गया।',
    link: 'रसीद: {{url}}',
  },
  detail: {
    help: {
      withdrawal: 'इस निकासी के लिए मदद लें',
    },
  },
};
