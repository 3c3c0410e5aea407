import { createHash } from 'node:crypto';

const VALUE_BYTE_COUNT = 6;

/** A reproducible sequence of random values: the hashes of a seed and a counter. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a sequence that does not depend on the draws from this one. */
  fork(name: string | number): SeededRandom {
    return new SeededRandom(`${this.seed}/${name}`);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    const digest = createHash('sha256')
      .update(`${this.seed}#${this.drawCount++}`)
      .digest();
    return min + (digest.readUIntBE(0, VALUE_BYTE_COUNT) % (max - min + 1));
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(1, 100) <= truePercentage;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)]!;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const remaining = [...items];
    return items.flatMap(() =>
      remaining.splice(this.drawInteger(0, remaining.length - 1), 1)
    );
  }
}
