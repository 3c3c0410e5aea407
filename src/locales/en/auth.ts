export const auth = {
  continue: 'Continue',
  needHelp: 'Need help?',
  needsConnection: 'Connect to the internet to continue.',
  browserFailed: "We couldn't open your browser. Visit {{url}}",
  fields: {
    legalName: 'Legal name',
    legalNameHint: 'As on your PAN card or GST certificate',
    displayName: 'Display name',
    displayNameHint: 'Customers see this when they pay',
    vpa: 'UPI ID',
    vpaHint: 'Like shopname@okbank',
    mobile: 'Mobile number',
    mobileHint: 'Your sign-in codes go to this number',
    username: 'Username',
    usernameHint: '4 to 30 characters, with no spaces',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least 8 characters, with a letter and a digit',
    invitationCode: 'Invitation code',
  },
  required: {
    legalName: "Enter your business's legal name.",
    displayName: 'Enter the name customers will see.',
    vpa: 'Enter your UPI ID.',
    mobile: 'Enter a 10-digit mobile number.',
    username: 'Enter a username.',
    password: 'Enter your password.',
    newPassword: 'Choose a password.',
    invitationCode: 'Enter the code from the SMS.',
  },
  signIn: {
    tagline: 'Take UPI payments at your counter',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    join: 'Invited as staff? Join here',
    switchLanguage: 'Change language to {{name}}',
    lockedUntil: 'Sign-in is locked until {{time}}',
    lockedMessage_one:
      'Too many wrong passwords. Try again in {{count}} minute, or reset your password.',
    lockedMessage_other:
      'Too many wrong passwords. Try again in {{count}} minutes, or reset your password.',
  },
  sessionEnded: {
    title: "You've been signed out",
    revoked:
      'Your password may have changed, or this phone or your login was removed.',
    wrongPins:
      'The PIN was wrong 5 times. Sign in with your password and a code.',
  },
  signOut: {
    title: 'Sign out?',
    action: 'Sign out',
    message:
      "Customers can still pay your QR, but this phone won't show or announce payments.",
    beforePin:
      'Your account is saved. Sign in as {{username}} later to set your PIN.',
  },
  pin: {
    signingInAs: 'Signing in as {{username}}',
    useOtp: 'Use a one-time password instead',
    forgot: 'Forgot PIN?',
    keep: 'Keep my PIN',
    resetTitle: 'Reset your PIN',
  },
  newPin: {
    title: 'Set your PIN',
    purpose: {
      owner:
        "Choose 4 digits. You'll use them to sign in and to withdraw money.",
      cashier: "Choose 4 digits. You'll use them to sign in on this phone.",
    },
    repeatTitle: 'Enter it again',
    repeatMessage: 'Repeat your new PIN to confirm it.',
    mismatch: "The PINs didn't match. Start again.",
  },
  otp: {
    title: 'Enter the code',
    label: '6-digit code',
    instruction: 'The 6-digit code comes by SMS to your mobile number.',
    sentTo:
      'We sent a 6-digit code by SMS to your mobile number ending in {{last4}}.',
    checking: 'Checking the code',
    send: 'Send code',
    sending: 'Sending your code',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{countdown}}',
    resendAt:
      "That's all the codes for now. You can ask for another at {{time}}.",
    reason: {
      pinForgotten:
        "After the code, you'll choose a new PIN. Your other phones will be signed out.",
      pinAttemptsExhausted:
        'The PIN was wrong 5 times, so this sign-in needs a code.',
    },
  },
  stepEnded: {
    backToSignIn: 'Back to sign-in',
    expired: {
      title: 'This step has expired',
      message: 'To keep your account safe, please start again.',
    },
    pinUnusable: {
      title: 'We can help',
      message:
        'Resetting a password takes your PIN, and yours is blocked or was never set. Contact us to recover your account.',
    },
  },
  register: {
    title: 'Register your business',
    businessSection: 'Your business',
    ownerSection: 'Your sign-in',
    dataUse: 'We use your details only to run Bohni and to meet legal duties.',
    privacy: 'Read the privacy notice',
    submit: 'Create account',
  },
  join: {
    title: 'Join as staff',
    introduction:
      'Your username and code are in the invitation SMS. Enter them and choose a password.',
    submit: 'Join',
    codeUnusable:
      'This code no longer works. Ask the owner to resend your invitation.',
    noInvitation:
      "Check the username and code. If you've already joined, go back and sign in.",
  },
  recovery: {
    title: 'Reset your password',
    introduction:
      "We'll send a code to your mobile. With that code and your PIN, you can choose a new password.",
    noPinTitle: 'Forgot your PIN too?',
    noPinMessage:
      "Contact support. We'll check that it's you and help you back in.",
    codeSent:
      'If {{username}} has an account, we sent a 6-digit code to its mobile number.',
    newPasswordTitle: 'Choose a new password',
    newPasswordIntroduction:
      "You'll confirm it with your PIN. Your other phones will be signed out.",
    pinMessage: 'To save your new password',
    completed: 'Your new password is saved',
  },
};
