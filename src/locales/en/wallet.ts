export const wallet = {
  withdraw: {
    title: 'Withdraw',
    amount: 'Amount',
    max: 'Max',
    maxLabel: 'Max: withdraw all that is available',
    available: '{{amount}} available',
    overLimit: 'You can withdraw up to {{amount}}, your available balance.',
    to: 'To',
    chooseAccount: 'Choose an account',
    continue: 'Continue',
    pinMessage: 'Withdraw {{amount}} to {{account}}',
    earlierSucceeded:
      "Your earlier withdrawal did go through, so this one wasn't sent. Continue only if you want a second one.",
    unconfirmed: {
      title: 'Not confirmed yet',
      message:
        "We didn't hear back about your {{amount}} withdrawal. Trying again won't withdraw it twice.",
      change: 'Change amount or account',
      later: 'Not now',
    },
    applied: {
      title: 'We got your request',
      message:
        "We received your {{amount}} withdrawal. There's no need to send it again.",
      another: 'Make another withdrawal',
    },
  },
  required: {
    amount: 'Enter the amount to withdraw.',
    holder: "Enter the account holder's name.",
    number: 'Enter the account number.',
    repeatedNumber: 'Enter the account number again.',
    ifsc: "Enter your branch's IFSC.",
  },
  blocked: {
    offline: 'Connect to the internet to withdraw.',
    suspended: "You can't withdraw while your business is suspended.",
    noAccount: 'Needed to withdraw',
    verifying:
      "Your bank account is being verified. You can withdraw once that's done.",
    failed: "Your bank account couldn't be verified.",
    loadFailed: "Your bank accounts didn't load.",
  },
  addAccount: {
    title: 'Add bank account',
    holder: "Account holder's name",
    holderHint: 'As printed in the passbook or on a cheque.',
    number: 'Account number',
    repeatedNumber: 'Account number again',
    mismatch: "The two account numbers don't match.",
    ifscHint: '11 characters, like HDFC0000053.',
    privacy: 'Only the last four digits are kept on this phone.',
    submit: 'Add account',
    pinMessage: 'Add {{account}}',
    added: "Account added. We're verifying it.",
    offline: 'Connect to the internet to add an account.',
  },
  account: {
    holder: 'Account holder',
    ifsc: 'IFSC',
    sectionTitle: 'Bank accounts',
    add: 'Add',
    status: {
      verifying: 'Verifying',
      verified: 'Verified',
      failed: 'Not verified',
    },
    explanation: {
      verifying:
        "We're checking these details with the bank. You can withdraw to this account once that's done.",
      failed:
        'Remove this account and add it again with the details in your passbook.',
    },
    added: 'Added',
    remove: 'Remove account',
    removeTitle: 'Remove this account?',
    removeMessage:
      'Withdrawals already sent to {{account}} will still reach it.',
    removeConfirm: 'Remove',
    removed: 'Bank account removed',
    removeOffline: 'Connect to the internet to remove it.',
  },
  withdrawal: {
    bankRef: 'Bank reference',
    status: {
      requested: 'Requested',
      processing: 'Processing',
      paid: 'Paid',
      rejected: 'Rejected',
      reversed: 'Returned',
    },
    step: {
      requested: 'You asked to withdraw',
      processing: 'Sent to the bank',
      paid: 'Paid into your account',
      rejected: 'Bank declined it',
      reversed: 'Bank sent it back',
    },
    explanation: {
      requested: 'This amount is on hold until the bank pays it.',
      processing:
        'The bank is working on it. The amount stays on hold until then.',
      paid: 'The money is in your bank account.',
      rejected: 'No money left your wallet. The amount is available again.',
      reversed: 'The amount is back in your wallet.',
    },
  },
  available: 'Available',
  held: 'On hold',
  ledger: {
    title: 'Ledger',
    titleToday: "Today's ledger",
    balanceAfter: 'Balance after this: {{amount}}',
    empty: {
      title: 'No entries yet',
      message:
        'Every rupee in and out appears here, with the balance after it.',
    },
  },
  withdrawals: {
    title: 'Withdrawals',
    empty: {
      title: 'No withdrawals yet',
      message: 'Money that you move to your bank appears here.',
    },
  },
};
