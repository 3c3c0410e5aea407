import { CONFIRMATIONS_PATH } from '../../provider/FakeProvider';
import type { PaymentConfirmation } from '../../provider/types';
import { generateRequestId } from '../../utils/random';
import type { SeededRandom } from '../SeededRandom';
import type { Model, SentPayment, Shop } from './Model';
import { parseSuccess } from './RetryingClient';
import type { Call, RetryingClient } from './RetryingClient';

const REFERENCE_DIGIT_COUNT = 12;
const DYNAMIC_PERCENTAGE = 30;
const OMITTED_PAYEE_PERCENTAGE = 50;
const FEE_PERCENTAGE = 25;
const FAILED_PERCENTAGE = 3;
const FAILED_FIRST_PERCENTAGE = 5;
const SIMULTANEOUS_REPEAT_PERCENTAGE = 10;
const LATE_REPEAT_PERCENTAGE = 10;

interface Delivery extends Pick<Call, 'instanceIndex' | 'onAnswer'> {
  /** Leaves the attribution of a dynamic payment to its request. */
  isPayeeOmitted?: boolean;
}

/** Makes payments, and delivers their confirmations at least once. */
export class Payer {
  private readonly paymentCounts = new Map<string, number>();

  constructor(
    private readonly client: RetryingClient,
    private readonly model: Model
  ) {}

  /** Makes one payment of any kind, with the repeats and reordering of a real provider. */
  async makeRandomPayment(shop: Shop, random: SeededRandom): Promise<void> {
    const drawInstance = () => ({ instanceIndex: random.drawInteger(0, 1) });
    const amountPaise = random.drawInteger(100, 500_000);
    const requestId = random.drawBoolean(DYNAMIC_PERCENTAGE)
      ? await this.createCollection(shop, amountPaise, drawInstance())
      : null;
    const payment = this.recordPayment(shop, {
      requestId,
      amountPaise,
      feePaise: random.drawBoolean(FEE_PERCENTAGE)
        ? random.drawInteger(1, 99)
        : 0,
      isSuccess: !random.drawBoolean(FAILED_PERCENTAGE),
    });
    const deliver = (
      status: PaymentConfirmation['status'],
      delivery = drawInstance()
    ) =>
      this.deliverConfirmation(shop, payment, status, {
        ...delivery,
        isPayeeOmitted:
          requestId !== null && random.drawBoolean(OMITTED_PAYEE_PERCENTAGE),
      });

    if (!payment.isSuccess) {
      return deliver('failed');
    }
    if (random.drawBoolean(FAILED_FIRST_PERCENTAGE)) {
      await deliver('failed');
    }
    if (random.drawBoolean(SIMULTANEOUS_REPEAT_PERCENTAGE)) {
      await Promise.all(
        [0, 1].map((instanceIndex) => deliver('success', { instanceIndex }))
      );
    } else {
      await deliver('success');
    }
    if (random.drawBoolean(LATE_REPEAT_PERCENTAGE)) {
      await deliver(random.drawItem(['success', 'success', 'failed'] as const));
    }
  }

  /** Makes one successful payment to the static QR, without a deliberate repeat. */
  async makeStaticPayment(
    shop: Shop,
    amountPaise: number,
    delivery: Delivery
  ): Promise<SentPayment> {
    const payment = this.recordPayment(shop, {
      requestId: null,
      amountPaise,
      feePaise: 0,
      isSuccess: true,
    });
    await this.deliverConfirmation(shop, payment, 'success', delivery);
    return payment;
  }

  private async createCollection(
    { owner }: Shop,
    amountPaise: number,
    delivery: Delivery
  ): Promise<string> {
    const requestId = generateRequestId();
    const answer = await this.client.deliverCall({
      ...delivery,
      path: '/collections',
      payload: {
        requestId,
        kind: 'dynamic',
        amountPaise,
        note: `Bill #${amountPaise}`,
      },
      sessionToken: owner.sessionToken,
    });
    parseSuccess(answer, `Collection ${requestId}`);
    return requestId;
  }

  /** Each business counts its references from 1, so businesses share references. */
  private recordPayment(
    { owner }: Shop,
    details: Pick<
      SentPayment,
      'requestId' | 'amountPaise' | 'feePaise' | 'isSuccess'
    >
  ): SentPayment {
    const businessId = owner.business.id;
    const paymentCount = (this.paymentCounts.get(businessId) ?? 0) + 1;
    this.paymentCounts.set(businessId, paymentCount);
    const upiRef = String(paymentCount).padStart(REFERENCE_DIGIT_COUNT, '0');
    const payment = {
      ...details,
      businessId,
      upiRef,
      isAcknowledged: false,
      statuses: [],
    };
    this.model.payments.push(payment);
    return payment;
  }

  private async deliverConfirmation(
    { owner }: Shop,
    payment: SentPayment,
    status: PaymentConfirmation['status'],
    { instanceIndex, onAnswer, isPayeeOmitted }: Delivery
  ): Promise<void> {
    const { requestId, upiRef, amountPaise, feePaise } = payment;
    const confirmation: PaymentConfirmation = {
      ...(requestId ? { requestId } : { amountPaise }),
      ...(!isPayeeOmitted && { payeeVpa: owner.business.vpa }),
      ...(feePaise > 0 && { feePaise }),
      upiRef,
      status,
    };
    const answer = await this.client.deliverCall({
      path: CONFIRMATIONS_PATH,
      payload: confirmation,
      instanceIndex,
      onAnswer: (received) => {
        payment.statuses.push(received.status);
        onAnswer?.(received);
      },
    });
    parseSuccess(answer, `Confirmation ${upiRef}`);
    if (status === 'success' && !payment.isAcknowledged) {
      payment.isAcknowledged = true;
      this.model.acknowledgedCount += 1;
    }
  }
}
