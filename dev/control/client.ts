import type { ControlActions } from './actions';

type ActionName = keyof ControlActions;

type ActionResult<Name extends ActionName> = Awaited<
  ReturnType<ControlActions[Name]>
>;

/** Returns the control server's actions as functions. It runs in Node and in a browser. */
export function createControlClient(controlUrl: string) {
  function bindAction<Name extends ActionName>(name: Name) {
    return async (
      ...args: Parameters<ControlActions[Name]>
    ): Promise<ActionResult<Name>> => {
      const response = await fetch(`${controlUrl}/${name}`, {
        method: 'POST',
        // JSON would turn an omitted last argument into null.
        body: JSON.stringify(args.filter((arg) => arg !== undefined)),
      });
      const body = (await response.json()) as {
        result: ActionResult<Name>;
        message?: string;
      };
      if (!response.ok) {
        throw new Error(body.message);
      }
      return body.result;
    };
  }

  return {
    provider: {
      confirmPayment: bindAction('confirmPayment'),
      failPayment: bindAction('failPayment'),
      repeatPayment: bindAction('repeatPayment'),
      verifyBankAccount: bindAction('verifyBankAccount'),
      failBankAccount: bindAction('failBankAccount'),
      processPayout: bindAction('processPayout'),
      payPayout: bindAction('payPayout'),
      rejectPayout: bindAction('rejectPayout'),
      reversePayout: bindAction('reversePayout'),
      listPayouts: bindAction('listPayouts'),
    },
    inbox: {
      listMessages: bindAction('listMessages'),
      readOtp: bindAction('readOtp'),
    },
    getOverview: bindAction('getOverview'),
    replyToTicket: bindAction('replyToTicket'),
  };
}

export type ControlClient = ReturnType<typeof createControlClient>;
