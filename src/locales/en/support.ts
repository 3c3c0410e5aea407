export const support = {
  offline: "You can send this once you're back online.",
  status: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  list: {
    title: 'Support',
    newReply: 'New reply',
    emptyTitle: 'Need help?',
    emptyMessage:
      'Open a ticket about a payment, a withdrawal or anything else. Our replies appear here.',
  },
  newTicket: {
    title: 'New ticket',
    subject: 'Subject',
    subjectExample: 'Like “Payment missing”',
    subjectRequired: 'Name the problem in a few words.',
    message: 'What happened?',
    messageRequired: 'Tell us what happened.',
    messageHint: 'Never share your PIN, password or one-time password.',
    linkPayment: 'Link a transaction',
    unlinkPayment: 'Remove the transaction',
    submit: 'Send to support',
  },
  picker: {
    title: 'Choose a transaction',
    hint: 'For an older one, open it in Transactions and ask for help there.',
    empty: 'There are no transactions to link yet.',
  },
  photo: {
    title: 'Photo',
    add: 'Add a photo',
    attached: 'Photo attached',
    remove: 'Remove the photo',
    open: 'Open the photo',
    reload: 'Tap to load the photo',
    pickFailed: "We couldn't open your photos. Try again.",
  },
  thread: {
    agent: 'Bohni support',
    awaitingReply: "We've got your message and will reply here.",
    closed: 'This ticket is closed. Still need help?',
    reply: 'Write a reply',
    send: 'Send',
  },
};
