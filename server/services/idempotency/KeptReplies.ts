import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Transactions } from '../../database/Database';
import type { IdempotencyRepository, KeyedRequest } from '../../repositories/IdempotencyRepository';
import type { Clock } from '../../utils/Clock';
import { wrongState } from '../../utils/Refusal';

const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

export class KeptReplies {
  constructor(
    private readonly transactions: Transactions,
    private readonly keys: IdempotencyRepository,
    private readonly clock: Clock
  ) {}

  /** The key commits with what `create` made, so a crash or a refusal keeps neither. */
  once(request: KeyedRequest, create: () => Promise<string>): Promise<string> {
    return this.transactions.run(async () => {
      const kept = await this.keys.take(request, this.clock.now());
      if (kept.fingerprint !== request.fingerprint) {
        throw wrongState(
          'idempotency_key_reused',
          'An earlier try already went through with different details. Check it before sending another.'
        );
      }
      if (kept.reply) return kept.reply;
      const reply = await create();
      await this.keys.keepReply(request, reply);
      return reply;
    });
  }

  async removeOld(): Promise<void> {
    while (await this.keys.removeSomeBefore(new Date(this.clock.now().getTime() - KEPT_FOR_MS))) await letOthersRun();
  }
}
