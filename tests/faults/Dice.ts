import { createHash } from 'node:crypto';

/** Seeded choices. The seed fixes what is tried; where a kill lands also depends on the machine. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  below(bound: number) {
    return createHash('sha256').update(`${this.seed} ${this.throws++}`).digest().readUInt32BE() % bound;
  }

  chance(share: number) {
    return this.below(1000) < share * 1000;
  }

  pick<T>(items: T[]) {
    return items[this.below(items.length)]!;
  }

  shuffled<T>(items: T[]) {
    const rest = [...items];
    return items.map(() => rest.splice(this.below(rest.length), 1)[0]!);
  }
}
