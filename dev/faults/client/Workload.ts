import { setTimeout as delay } from 'node:timers/promises';
import { Merchant } from '../../api/Merchant';
import type { Cluster } from '../cluster/Cluster';
import type { SeededRandom } from '../SeededRandom';
import { Model } from './Model';
import type { Shop } from './Model';
import { Payer } from './Payer';
import { RetryingClient } from './RetryingClient';
import { requestRandomWithdrawal, settlePayout } from './withdrawals';

const SHOP_COUNT = 8;
/** Covers the withdrawals that precede a shop's first payments. */
const OPENING_BALANCE_PAISE = 10_000_000;
const PAYER_COUNT = 32;
const MAX_PAYMENT_GAP_MS = 100;
const MAX_WITHDRAWAL_GAP_MS = 300;
const PAYOUT_SCAN_INTERVAL_MS = 200;

/** Pays, withdraws and settles payouts in the background while faults are injected. */
export class Workload {
  readonly model = new Model();
  readonly shops: Shop[] = [];
  readonly client: RetryingClient;
  readonly payer: Payer;
  private readonly tasks = new Set<Promise<void>>();
  private isGenerating = true;
  private isSettling = true;

  /** The first error of a background task aborts `run`, with that error as the reason. */
  constructor(
    private readonly cluster: Cluster,
    private readonly random: SeededRandom,
    private readonly run: AbortController
  ) {
    this.client = new RetryingClient(cluster, run.signal);
    this.payer = new Payer(this.client, this.model);
  }

  async openShops(): Promise<void> {
    while (this.shops.length < SHOP_COUNT) {
      this.shops.push(await this.openShop());
    }
  }

  start(): void {
    const { client, model, shops } = this;
    for (let index = 0; index < PAYER_COUNT; index += 1) {
      this.repeatAction(`payer-${index}`, MAX_PAYMENT_GAP_MS, (random) =>
        this.payer.makeRandomPayment(random.drawItem(shops), random)
      );
    }
    this.repeatAction('withdrawals', MAX_WITHDRAWAL_GAP_MS, (random) =>
      requestRandomWithdrawal(random.drawItem(shops), { client, model, random })
    );
    this.settlePayouts().catch((error: unknown) => this.run.abort(error));
  }

  /** Starts no more payments or withdrawals, and waits for those in progress. */
  async stopGenerating(): Promise<void> {
    this.isGenerating = false;
    await Promise.all(this.tasks);
  }

  /** Decides no more payouts, and waits for the updates in progress. */
  async stopSettling(): Promise<void> {
    this.isSettling = false;
    await Promise.all(this.tasks);
  }

  private async openShop(): Promise<Shop> {
    const owner = await Merchant.register(this.cluster);
    const shop = {
      owner,
      bankAccountId: (await owner.addVerifiedBankAccount()).id,
    };
    await this.payer.makeStaticPayment(shop, OPENING_BALANCE_PAISE, {
      instanceIndex: 0,
    });
    return shop;
  }

  private repeatAction(
    name: string,
    maxGapMs: number,
    action: (random: SeededRandom) => Promise<void>
  ): void {
    const random = this.random.fork(name);
    this.trackTask(async () => {
      while (this.isGenerating) {
        await action(random);
        await delay(random.drawInteger(0, maxGapMs));
      }
    });
  }

  private async settlePayouts(): Promise<void> {
    const { client, model } = this;
    const { provider } = this.cluster;
    while (this.isSettling && !this.run.signal.aborted) {
      for (const { withdrawalId } of provider
        .listPayouts()
        .slice(model.payoutOutcomes.size)) {
        const random = this.random.fork(`payout-${model.payoutOutcomes.size}`);
        this.trackTask(() =>
          settlePayout(provider, withdrawalId, { client, model, random })
        );
      }
      await delay(PAYOUT_SCAN_INTERVAL_MS);
    }
  }

  private trackTask(startTask: () => Promise<void>): void {
    const task = startTask()
      .catch((error: unknown) => this.run.abort(error))
      .finally(() => this.tasks.delete(task));
    this.tasks.add(task);
  }
}
