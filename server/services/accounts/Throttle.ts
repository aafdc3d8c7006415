import type { ThrottleRepository } from '../../repositories/ThrottleRepository';
import type { Clock } from '../../utils/Clock';
import { Refusal } from '../../utils/Refusal';
import { digest } from '../../utils/secrets';

export interface Allowance {
  name: string;
  most: number;
  minutes: number;
  message: string;
}

/** So many tries in so many minutes from the first, counted across all servers. */
export class Throttle {
  constructor(
    private readonly store: ThrottleRepository,
    private readonly clock: Clock
  ) {}

  /** Counts a try or refuses it. The function that it gives takes the try back. */
  async spend({ name, most, minutes, message }: Allowance, ...who: string[]): Promise<() => Promise<void>> {
    const key = digest(JSON.stringify([name, ...who]));
    const now = this.clock.now();
    const counted = await this.store.count(key, most, now, new Date(now.getTime() + minutes * 60_000));
    if (!counted) throw new Refusal(429, 'too_many_tries', message);
    return () => this.store.uncount(key);
  }
}
