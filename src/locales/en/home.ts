export const home = {
  collect: 'Collect',
  collectedToday: 'Collected today',
  paymentsToday: 'Payments today',
  recent: 'Recent',
  seeAll: 'See all',
  empty: {
    title: 'No payments yet — create a collection',
    message: 'Each payment appears here as it arrives.',
  },
  offline: {
    message: 'Your shop QR still works',
    action: 'Show it',
  },
  verifyMobile: {
    message: 'Is {{mobile}} your number?',
    action: 'Verify',
  },
  voice: {
    turnOff: 'Turn payment voice off',
    turnOn: 'Turn payment voice on',
    turnedOff: 'Payment voice is off',
    turnedOn: 'Payments will be spoken aloud',
  },
};
