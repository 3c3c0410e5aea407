import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { getErrorMessage } from '../utils/errors';
import {
  closeHttpServer,
  formatLoopbackUrl,
  listenOnLoopback,
  sendJson,
} from '../utils/http';
import { generateDigits } from '../utils/random';
import type {
  Payment,
  PaymentConfirmation,
  PaymentInput,
  PayoutRequest,
  VpaVerificationRequest,
  WithdrawalUpdate,
} from './types';
import { WebhookSender } from './WebhookSender';

export const CONFIRMATIONS_PATH = '/internal/payment-confirmations';
export const WITHDRAWAL_UPDATES_PATH = '/internal/withdrawal-updates';

const PAYOUT_STATUS_ROUTE = /^GET \/payouts\/([\w-]+)$/;
const DEFAULT_PAYER_VPA = 'rahul.verma@okbank';
const REFERENCE_DIGIT_COUNT = 12;

interface FakeProviderOptions {
  serverUrl: string;
  webhookSecret: string;
}

/**
 * A payment provider that speaks the signed contract in both directions. It
 * verifies UPI IDs at once; every other outcome is the caller's decision. Each
 * method resolves when the server has committed the change.
 */
export class FakeProvider {
  private readonly payments = new Map<string, Payment>();
  private readonly payoutRequests = new Map<string, PayoutRequest>();
  private readonly payoutStates = new Map<string, WithdrawalUpdate>();
  private readonly verifier: Webhook;
  private readonly sender: WebhookSender;
  private readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch((error: unknown) => {
      const status = error instanceof WebhookVerificationError ? 401 : 400;
      sendJson(response, status, { message: getErrorMessage(error) });
    });
  });

  constructor({ serverUrl, webhookSecret }: FakeProviderOptions) {
    this.verifier = new Webhook(webhookSecret);
    this.sender = new WebhookSender(serverUrl, webhookSecret);
  }

  /** Starts listening and returns the value for `PROVIDER_URL`. */
  async start(port = 0): Promise<string> {
    return formatLoopbackUrl(await listenOnLoopback(this.httpServer, port));
  }

  async stop(): Promise<void> {
    this.sender.stop();
    await closeHttpServer(this.httpServer);
  }

  confirmPayment(input: PaymentInput): Promise<Payment> {
    return this.sendConfirmation(input, 'success');
  }

  failPayment(input: PaymentInput): Promise<Payment> {
    const reason = input.reason ?? 'The payer entered a wrong UPI PIN';
    return this.sendConfirmation({ ...input, reason }, 'failed');
  }

  /** Delivers an earlier confirmation again, unchanged. */
  async repeatPayment(paymentId: string): Promise<Payment> {
    const payment = this.payments.get(paymentId);
    if (!payment) {
      throw new Error(`Unknown paymentId ${paymentId}`);
    }
    payment.responseStatus = await this.sender.send(
      CONFIRMATIONS_PATH,
      payment.confirmation
    );
    payment.deliveryCount += 1;
    return payment;
  }

  /** Returns the confirmations sent so far, newest first. */
  listPayments(): Payment[] {
    return [...this.payments.values()].reverse();
  }

  verifyBankAccount(bankAccountId: string): Promise<void> {
    return this.sendBankAccountResult({ bankAccountId, status: 'verified' });
  }

  failBankAccount(
    bankAccountId: string,
    reason = 'The name does not match the bank’s records'
  ): Promise<void> {
    return this.sendBankAccountResult({
      bankAccountId,
      status: 'failed',
      reason,
    });
  }

  processPayout(withdrawalId: string): Promise<void> {
    return this.updatePayout({ withdrawalId, status: 'processing' });
  }

  payPayout(withdrawalId: string): Promise<void> {
    const bankRef = generateDigits(REFERENCE_DIGIT_COUNT);
    return this.updatePayout({ withdrawalId, status: 'paid', bankRef });
  }

  rejectPayout(
    withdrawalId: string,
    reason = 'The bank account is closed'
  ): Promise<void> {
    return this.updatePayout({ withdrawalId, status: 'rejected', reason });
  }

  reversePayout(
    withdrawalId: string,
    reason = 'The receiving bank returned the transfer'
  ): Promise<void> {
    return this.updatePayout({ withdrawalId, status: 'reversed', reason });
  }

  /** Changes what a status poll answers, and sends no webhook. */
  setPayoutState(update: WithdrawalUpdate): void {
    this.payoutStates.set(update.withdrawalId, update);
  }

  /** Returns the payouts that the server has asked for, one per withdrawal. */
  listPayouts(): PayoutRequest[] {
    return [...this.payoutRequests.values()];
  }

  private async sendConfirmation(
    input: PaymentInput,
    status: PaymentConfirmation['status']
  ): Promise<Payment> {
    const confirmation = {
      ...input,
      payerVpa: input.payerVpa ?? DEFAULT_PAYER_VPA,
      upiRef: input.upiRef ?? generateDigits(REFERENCE_DIGIT_COUNT),
      status,
    };
    const payment = {
      id: randomUUID(),
      confirmation,
      responseStatus: await this.sender.send(CONFIRMATIONS_PATH, confirmation),
      deliveryCount: 1,
    };
    this.payments.set(payment.id, payment);
    return payment;
  }

  private async sendBankAccountResult(result: object): Promise<void> {
    await this.sender.send('/internal/bank-account-verifications', result);
  }

  private async updatePayout(update: WithdrawalUpdate): Promise<void> {
    this.setPayoutState(update);
    await this.sender.send(WITHDRAWAL_UPDATES_PATH, update);
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    const body = await text(request);
    const payload = this.verifier.verify(
      body,
      request.headers as Record<string, string>
    );
    const route = `${request.method} ${request.url}`;

    switch (route) {
      case 'POST /vpa-verifications':
        sendJson(response, 202, {});
        return this.verifyVpa(payload as VpaVerificationRequest);
      case 'POST /bank-account-verifications':
        return sendJson(response, 202, {});
      case 'POST /payouts':
        return this.acceptPayout(payload as PayoutRequest, response);
    }

    const withdrawalId = PAYOUT_STATUS_ROUTE.exec(route)?.[1];
    const state = withdrawalId && this.payoutStates.get(withdrawalId);
    if (state) {
      sendJson(response, 200, state);
    } else {
      sendJson(response, 404, { message: `No resource for ${route}` });
    }
  }

  private acceptPayout(payout: PayoutRequest, response: ServerResponse): void {
    const { withdrawalId, amountPaise, accountNumber } = payout;
    const first = this.payoutRequests.get(withdrawalId) ?? payout;
    if (
      first.amountPaise !== amountPaise ||
      first.accountNumber !== accountNumber
    ) {
      const message = `withdrawalId ${withdrawalId} was used for another payout`;
      return sendJson(response, 409, { message });
    }

    this.payoutRequests.set(withdrawalId, first);
    if (!this.payoutStates.has(withdrawalId)) {
      this.payoutStates.set(withdrawalId, {
        withdrawalId,
        status: 'processing',
      });
    }
    sendJson(response, 202, this.payoutStates.get(withdrawalId));
  }

  private async verifyVpa({
    businessId,
    vpa,
  }: VpaVerificationRequest): Promise<void> {
    const result = { businessId, vpa, status: 'verified' };
    try {
      await this.sender.send('/internal/vpa-verifications', result);
    } catch (error) {
      // The request is already answered, so no caller can receive this error.
      if (!this.sender.isStopped) {
        console.error(`Provider fake: ${getErrorMessage(error)}`);
      }
    }
  }
}
