import { setImmediate as nextTurn } from 'node:timers/promises';
import { deadlineOf } from '@outgrown/rules/orders';
import type { Transactions } from '../../database/Database';
import type { ClaimRepository } from '../../repositories/ClaimRepository';
import type { OrderBook, StoredOrder } from '../../repositories/OrderBook';
import type { Clock } from '../../utils/Clock';
import { drain } from '../../utils/drain';
import type { OrderSteps } from './OrderSteps';

const isDue = (order: StoredOrder, now: Date): boolean => order.due_at !== null && order.due_at <= now;

/** What time does to orders. A deadline is recorded at its own moment, so the result is the same however late it is applied. */
export class OrderDeadlines {
  constructor(
    private readonly transactions: Transactions,
    private readonly book: OrderBook,
    private readonly claims: ClaimRepository,
    private readonly steps: OrderSteps,
    private readonly clock: Clock
  ) {}

  /** Runs `work` in one transaction, on the order locked and with any due deadline applied. */
  async withCurrent<T>(seen: StoredOrder, work: (order: StoredOrder, now: Date) => Promise<T>): Promise<T> {
    // On its own first, so that a refusal of the work does not undo the deadline that caused it.
    await this.catchUp(seen);
    return this.transactions.run(async () => {
      const order = await this.steps.lock(seen);
      const now = this.clock.now();
      return work(await this.apply(order, now), now);
    });
  }

  async catchUp(seen: StoredOrder): Promise<void> {
    if (!isDue(seen, this.clock.now())) return;
    await this.transactions.run(async () => this.apply(await this.steps.lock(seen), this.clock.now()));
  }

  /** Brings one user's orders up to date, before they are read. */
  applyDue(userId: string): Promise<void> {
    return this.forEachDue(userId, order => this.catchUp(order));
  }

  /** Everyone's orders. One that another transaction holds is passed over, since that applies the deadline or the next pass does. */
  pass(): Promise<void> {
    return this.forEachDue(undefined, seen =>
      this.transactions.run(async () => {
        const order = await this.steps.lockIfFree(seen);
        if (order) await this.apply(order, this.clock.now());
      })
    );
  }

  /** An order that fails does not hold up those behind it. */
  private async forEachDue(userId: string | undefined, handle: (order: StoredOrder) => Promise<void>): Promise<void> {
    const now = this.clock.now();
    const failures = new Map<string, unknown>();
    let after: StoredOrder | undefined;
    await drain(
      async limit => {
        const batch = await this.book.due(now, { userId, after, limit });
        after = batch.at(-1);
        return batch;
      },
      async order => {
        await handle(order).catch((error: unknown) => failures.set(order.id, error));
        // The embedded database never yields to the event loop by itself.
        await nextTurn();
      }
    );
    if (failures.size > 0) throw new AggregateError(failures.values(), `Deadlines failed on orders ${[...failures.keys()].join(', ')}`);
  }

  private async apply(order: StoredOrder, now: Date): Promise<StoredOrder> {
    if (!isDue(order, now)) return order;
    const deadline = deadlineOf(order);
    if (!deadline) throw new Error(`Order ${order.id} is due, but a ${order.status} order has no deadline`);

    const { step, at } = deadline;
    if (at > now) {
      await this.steps.announce(order, step === 'miss_shipping' ? 'remind_to_ship' : 'remind_to_confirm');
      return this.book.change(order.id, { due_at: at });
    }
    if (step !== 'close_window') {
      const outcome = step === 'miss_shipping' ? ({ status: 'refund', decided_at: at } as const) : ({ status: 'open' } as const);
      await this.claims.add({ order_id: order.id, reason: 'not_shipped', photo_ids: [], automatic: true, created_at: at, ...outcome });
    }
    return this.steps.take(order, step, at);
  }
}
