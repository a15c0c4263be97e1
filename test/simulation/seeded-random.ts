import { createHash } from 'node:crypto';

/** The same `seed` gives the same sequence on every machine. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number | string) {}

  /** Returns a number from 0 up to, and not including, 1. */
  getFraction(): number {
    return this.drawBytes().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }

  pickWeighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries(weights) as [Name, number][];
    return this.pickItem(entries.flatMap(([name, weight]) => Array<Name>(weight).fill(name)))!;
  }

  createUuid(): string {
    const hex = this.drawBytes().toString('hex');
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  private drawBytes(): Buffer {
    return createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
  }
}
