import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

function createGenerator(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Without the jump, similar seeds start with similar numbers.
  generator.jump();
  return generator;
}

/** A seeded sequence of random numbers. */
export class RandomSource {
  private generator;

  constructor(public seed: number) {
    this.generator = createGenerator(seed);
  }

  setSeed(seed: number): void {
    this.seed = seed;
    this.generator = createGenerator(seed);
  }

  /** Returns a number from 0 up to, but not including, 1. */
  nextFloat(): number {
    return uniformFloat64(this.generator);
  }

  /** Returns an integer from 0 up to, but not including, `count`. */
  nextIndex(count: number): number {
    return Math.floor(this.nextFloat() * count);
  }

  shuffle(items: unknown[]): void {
    for (let index = items.length - 1; index > 0; index--) {
      const otherIndex = this.nextIndex(index + 1);
      [items[index], items[otherIndex]] = [items[otherIndex], items[index]];
    }
  }
}
