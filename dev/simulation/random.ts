import { createRandom } from '../town/random';

export class Random {
  private readonly next: () => number;

  constructor(seed: number) {
    this.next = createRandom(seed);
  }

  /** An integer in [0, `limit`). */
  getInteger(limit: number): number {
    return Math.floor(this.next() * limit);
  }

  getBoolean(probability: number): boolean {
    return this.next() < probability;
  }

  pickValue<Value>(values: readonly Value[]): Value | undefined {
    return values[this.getInteger(values.length)];
  }

  pickWeighted<Value extends { weight: number }>(values: readonly Value[]): Value | undefined {
    let remainder = this.next() * values.reduce((total, { weight }) => total + weight, 0);
    return values.find(({ weight }) => (remainder -= weight) < 0);
  }
}
