import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { dollars } from '@outgrown/rules/money';
import { sizeName } from '@outgrown/rules/sizes';
import type { Transactions } from '../../database/Database';
import type { NewPair, SizeAlertRepository } from '../../repositories/SizeAlertRepository';
import type { Notifier } from '../inbox/Notifier';

/** Small enough that the embedded database, which blocks while it works, answers requests in between. */
const BATCH = 200;

/**
 * Tells those whose alerts match a new pair. The pair stays marked until all are told, and the inbox takes one match
 * a pair for each user, so a run that is cut short, or that runs beside another server's, loses and repeats nothing.
 */
export class SizeMatching {
  private readonly turns = pLimit(1);

  constructor(
    private readonly transactions: Transactions,
    private readonly alerts: SizeAlertRepository,
    private readonly notifier: Notifier
  ) {}

  /** Starts a run after the open transaction commits. The caller does not wait for it. */
  wake(): void {
    this.transactions.afterCommit(() => this.turns.pendingCount === 0 && this.run());
  }

  run(): Promise<void> {
    return this.turns(async () => {
      await nextTurn();
      for (let pairs; (pairs = await this.alerts.unannouncedPairs()).length > 0;) {
        for (const pair of pairs) {
          if (pair.status === 'active' || pair.status === 'reserved') await this.announce(pair);
          await this.alerts.markAnnounced(pair.id);
          await nextTurn();
        }
      }
    });
  }

  /** Resolves when the runs begun so far have ended. */
  finish(): Promise<void> {
    return this.turns(() => undefined);
  }

  private async announce(pair: NewPair): Promise<void> {
    const title = `New in ${sizeName(pair)}${pair.width === 'wide' ? ', wide' : ''}`;
    const body = `${pair.title} · ${pair.brand} · ${dollars(pair.price_cents)}`;
    let watchers: string[] = [];
    do {
      watchers = await this.alerts.watchersOf(pair, watchers.at(-1), BATCH);
      await this.notifier.tellEach(watchers, { kind: 'size_match', target_id: pair.id, title, body });
      await nextTurn();
    } while (watchers.length === BATCH);
  }
}
