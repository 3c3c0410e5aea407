import type { Stack } from '../stack/stack';

/** Returns what the preview panel and the browser tests may ask of a stack. */
export function createControlActions({ provider, inbox }: Stack) {
  return {
    confirmPayment: provider.confirmPayment.bind(provider),
    failPayment: provider.failPayment.bind(provider),
    repeatPayment: provider.repeatPayment.bind(provider),
    verifyBankAccount: provider.verifyBankAccount.bind(provider),
    failBankAccount: provider.failBankAccount.bind(provider),
    processPayout: provider.processPayout.bind(provider),
    payPayout: provider.payPayout.bind(provider),
    rejectPayout: provider.rejectPayout.bind(provider),
    reversePayout: provider.reversePayout.bind(provider),
    listPayouts: provider.listPayouts.bind(provider),
    listMessages: inbox.listMessages.bind(inbox),
    readOtp: inbox.readOtp.bind(inbox),
  };
}

export type ControlActions = ReturnType<typeof createControlActions>;
