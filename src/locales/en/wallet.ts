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
    requested: 'Withdrawal of {{amount}} requested',
    earlierSucceeded:
      "Your earlier withdrawal did go through, so this one wasn't sent. Continue only if you want a second one.",
    unconfirmed: {
      title: 'Not confirmed yet',
      message:
        "We didn't hear back about your {{amount}} withdrawal. Trying again won't withdraw it twice.",
      change: 'Change amount or account',
      later: 'Not now',
    },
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
  },
  account: {
    holder: 'Account holder',
    ifsc: 'IFSC',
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
};
