export const collect = {
  title: 'Collect',
  newCollection: 'New collection',
  timeLeft: '{{time}} left',
  mode: {
    amount: 'Enter amount',
    amountShort: 'Amount',
    shopQr: 'My QR',
  },
  amount: {
    label: 'Amount: {{amount}}',
    show: 'Show QR for {{amount}}',
    showAnyAmount: 'Show QR for any amount',
    offline: 'No connection. Use My QR for now.',
  },
  note: {
    label: 'Note',
    placeholder: 'Add a note (optional)',
    tooLong: 'Keep the note to {{maxLength}} characters.',
  },
  create: {
    loading: 'Making the QR',
    timeoutTitle: 'This is taking too long',
    timeout: "We couldn't make the QR for {{amount}}.",
    timeoutAnyAmount: "We couldn't make the QR.",
    failedTitle: "We couldn't make the QR",
    retryIsSafe: "Trying again won't create a second request.",
    useShopQr: 'Use my shop QR',
    goBack: 'Back to the amount',
  },
  qr: {
    label: 'UPI QR code',
  },
  scan: {
    title: 'Scan to pay',
    anyAmount: 'Any amount',
    waiting: 'Waiting for payment',
    failed: 'Payment failed',
    failedAdvice: 'No money arrived. The customer can scan again.',
    offline: "This QR still works. The result shows once you're back online.",
  },
  expired: {
    title: 'This QR has expired',
    message:
      "{{amount}} didn't arrive in time. If the customer has already paid, it will still reach your wallet and show here.",
    offline:
      "We can't tell whether {{amount}} was paid until you're back online.",
    renew: 'New QR for {{amount}}',
  },
  paid: {
    title: 'Payment received',
    confirmedAt: 'Confirmed by the bank at {{time}}',
    from: 'From',
    reference: 'UPI reference',
  },
  warning: {
    shortTitle: 'Less than you asked for',
    extraTitle: 'More than you asked for',
    repeatTitle: 'Paid {{paymentCount}} times',
    amounts: 'You asked for {{requested}} and received {{paid}}.',
    short: '{{difference}} is still due.',
    collectRest: 'Collect {{amount}} more',
    extra: 'Support can refund the extra {{difference}}.',
  },
  shopQr: {
    hint: 'The customer scans and types the amount. Payments appear here as they arrive.',
    offline:
      "Customers can still pay this QR. Payments show once you're back online.",
    latest: 'Latest on this QR',
  },
  share: {
    action: 'Share',
    copyLink: 'Copy link',
    amount: 'Pay {{amount}} to {{name}} with any UPI app: {{url}}',
    anyAmount: 'Pay {{name}} with any UPI app: {{url}}',
    failed: "We couldn't share the picture. Try again.",
  },
  poster: {
    action: 'Poster',
    headline: 'Scan to pay',
    subline: 'Works with every UPI app',
    upiId: 'UPI ID: {{vpa}}',
  },
  open: {
    chip: '{{requestCount}} waiting',
    title: 'Waiting for payment',
    hint: 'Tap one to show its QR again.',
    failed: 'Attempt failed',
    loadMore: 'Show older ones',
    emptyTitle: 'Nobody left to pay',
    emptyMessage: 'A QR stays here until it is paid or expires.',
  },
  suspended: {
    title: 'Collecting is paused',
    message:
      "You can't show a QR while your business is suspended. Money already in your wallet stays yours.",
    action: 'Contact support',
  },
  vpa: {
    verifyingTitle: "We're verifying your UPI ID",
    verifying:
      'A QR with an amount works now. Payments to your shop QR reach your wallet once the check is done.',
    failedTitle: "We couldn't verify your UPI ID",
    correct: 'Correct the UPI ID',
    failedOwner:
      "Shop QR payments won't reach your wallet until it is corrected.",
    failedCashier:
      "Ask the owner to correct it. Until then, shop QR payments won't reach the wallet.",
  },
  banner: {
    mismatch: 'You asked for {{amount}}',
    repeat: 'This QR was already paid',
    received: '{{amount}} received',
    paymentCount: 'In {{paymentCount}} payments',
  },
  speech: {
    rupees_one: '{{count}} rupee',
    rupees_other: '{{count}} rupees',
    paise_one: '{{count}} paisa',
    paise_other: '{{count}} paise',
    received: '{{amount}} received',
    receivedTotal: '{{amount}} received in {{paymentCount}} payments',
  },
};
