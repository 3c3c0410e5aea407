export const more = {
  save: 'Save',
  support: 'Support',
  unreadReplies_one: '{{count}} reply',
  unreadReplies_other: '{{count}} replies',
  privacy: 'Privacy',
  version: 'Bohni {{version}}',
  sections: {
    business: 'Business',
    app: 'App',
    security: 'Security',
  },
  roles: {
    owner: 'Owner',
    cashier: 'Cashier',
  },
  voice: {
    title: 'Payment voice',
    on: {
      label: 'On',
      description: 'Says each payment aloud while Bohni is open',
    },
    off: {
      label: 'Off',
      description: 'Shows payments without speaking',
    },
  },
  language: {
    title: 'Language',
    followPhone: 'Same as this phone',
  },
  verification: {
    verified: 'Verified',
    verifying: 'Verifying',
    failed: 'Verification failed',
    pending: 'Not verified',
  },
  profile: {
    title: 'Profile',
    since: 'On Bohni since {{month}}',
    signInSection: 'Your sign-in',
  },
  displayName: {
    title: 'Change display name',
    printedQrs:
      "New QRs show the new name. QRs you've already printed keep working.",
    saved: 'Display name saved',
  },
  vpa: {
    title: 'Change UPI ID',
    current: 'Current UPI ID',
    new: 'New UPI ID',
    printedQrs:
      "We'll verify that the new UPI ID is yours. QRs you've already printed keep paying into this wallet.",
    reprintQrs:
      "We'll verify that the new UPI ID is yours. Replace any QR you've printed, because the current one isn't verified.",
    pinMessage: 'To change your UPI ID to {{vpa}}',
    saved: 'UPI ID changed',
  },
  mobile: {
    verifyTitle: 'Verify your mobile',
    verifyMessage:
      "You need this number to sign in on a new phone or reset your password. We'll send a code to check that it's right.",
    wrongNumber: 'Wrong number? Change it',
    verified: 'Mobile number verified',
    changeTitle: 'Change mobile number',
    current: 'Current number',
    new: 'New mobile number',
    newHint: "We'll send a code to check it",
    pinMessage: 'To change your number to {{mobile}}',
    changed: 'Mobile number changed',
  },
  pin: {
    title: 'Change PIN',
    currentTitle: 'Enter your current PIN',
    currentMessage: "Then you'll choose a new one.",
    newTitle: 'Choose a new PIN',
    newMessage: "Pick 4 digits that others can't guess.",
    forgotMessage:
      "Sign out, enter your password, then tap “Forgot PIN?”. We'll send a code so you can set a new one.",
    saved: 'PIN changed',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    otherPhones:
      "You'll stay signed in here. Your other phones will be signed out.",
    saved: 'Password changed',
  },
  devices: {
    title: 'Trusted devices',
    introduction:
      "On these phones your password and PIN are enough to sign in. Remove any that you've lost or don't recognise.",
    unnamed: 'Unnamed phone',
    current: 'This phone',
    lastUsed: 'Last used: {{day}}',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'It will be signed out now. Signing in there again will need a code sent to your mobile.',
    removeCurrentMessage:
      "This is the phone you're using. You'll be signed out now, and will need a code to sign in here again.",
    removed: 'Phone removed',
  },
  staff: {
    title: 'Staff',
    cashierCount_one: '{{count}} cashier',
    cashierCount_other: '{{count}} cashiers',
    emptyTitle: 'No cashiers yet',
    permissions:
      "Cashiers collect payments and see today's transactions. They can't withdraw money or see bank details.",
    showMore: 'Show more',
    status: {
      active: 'Active',
      invited: 'Invited',
      deactivated: 'Deactivated',
    },
    explanations: {
      active:
        'Deactivating signs this cashier out at once. The payments they collected stay in your history.',
      invited:
        "This cashier hasn't joined yet. An invitation code works for 24 hours.",
      deactivated: "This cashier can't sign in until you reactivate them.",
    },
    actions: {
      invitation: 'Resend invitation',
      deactivate: 'Deactivate',
      reactivate: 'Reactivate',
    },
    results: {
      invitation: 'New code sent to {{username}}',
      deactivate: '{{username}} is deactivated',
      reactivate: '{{username}} can sign in again',
      reinvite: 'Reactivated. Resend the invitation so {{username}} can join.',
    },
  },
  invitation: {
    title: 'Invite a cashier',
    username: "Cashier's username",
    mobile: "Cashier's mobile number",
    nextTitle: 'What happens next',
    nextMessage:
      'They get a code by SMS, open Bohni and tap “Invited as staff? Join here”. Then they choose their own password and PIN. Wrong number? Invite the same username again.',
    submit: 'Send invitation',
    sent: 'Invitation sent to {{mobile}}',
  },
  deletion: {
    title: 'Delete account',
    owner: {
      scope:
        "This closes {{name}} on Bohni for you and all your staff. It can't be undone.",
      erased:
        'Passwords, PINs and trusted devices, for you and your staff. Everyone is signed out.',
      kept: 'Transactions, withdrawals, business and bank details, usernames, mobile numbers and support messages. Indian law requires us to keep these.',
    },
    cashier: {
      scope:
        "This deletes your own login. {{name}} and its wallet aren't affected. It can't be undone.",
      erased:
        "Your password, PIN and trusted devices. You're signed out everywhere.",
      kept: 'Your username, mobile number and support messages, as Indian law requires. The payments you collected stay with the business.',
    },
    erasedTitle: 'Erased at once',
    keptTitle_one: 'Kept for {{count}} year',
    keptTitle_other: 'Kept for {{count}} years',
    balanceTitle: '{{amount}} is still in your wallet',
    balanceMessage:
      'Withdraw it first. Afterwards, you can get it only through support.',
    openWallet: 'Go to Wallet',
    nextSteps:
      'Our website will ask for your username ({{username}}), your password and a code. Nothing is deleted until you confirm there.',
    openWebsite: 'Continue on the website',
  },
};
