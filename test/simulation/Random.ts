const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Consecutive seeds give similar values until the state has wrapped a few times. */
const DISCARDED_VALUE_COUNT = 8;

/** The Park-Miller generator. The same seed always gives the same sequence. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = (seed % (MODULUS - 1)) + 1;
    for (let index = 0; index < DISCARDED_VALUE_COUNT; index++) {
      this.nextFraction();
    }
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number) {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability = 0.5) {
    return this.nextFraction() < probability;
  }

  /** Returns undefined when `items` is empty. */
  pickItem<T>(items: readonly T[]): T {
    return items[this.nextInteger(0, items.length - 1)];
  }

  /** Returns from 1 to `maxCount` distinct items, in their original order. */
  pickSubset<T>(items: readonly T[], maxCount: number): T[] {
    const picked = Array.from({ length: this.nextInteger(1, maxCount) }, () =>
      this.pickItem(items),
    );
    return items.filter(item => picked.includes(item));
  }

  private nextFraction() {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
