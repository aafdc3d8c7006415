import { canTake, daysAfter, deadlineOf, isFinal, ORDER_DAYS, ORDER_STEPS, type OrderStep } from '@outgrown/rules/orders';
import type { OrderStatus } from '@outgrown/rules/states';
import type { ListingRepository } from '../../repositories/ListingRepository';
import type { OrderBook, OrderChange, StoredOrder } from '../../repositories/OrderBook';
import { wrongState } from '../../utils/Refusal';
import type { Notifier } from '../inbox/Notifier';
import type { Escrow } from '../ledger/Escrow';
import { noticesOf, type OrderEvent } from './orderNotices';

const WHERE_IT_STANDS: Record<OrderStatus, string> = {
  paid: 'This order hasn’t shipped yet.',
  shipped: 'This order has shipped, and isn’t marked as delivered yet.',
  delivered: 'This order has already been delivered.',
  claimed: 'A problem was already reported on this order, and support is looking into it.',
  completed: 'This order is complete, and the payment was released to the seller.',
  refunded: 'This order was refunded to the buyer.',
  credited: 'This order was settled with credit for the buyer.',
  cancelled: 'The seller cancelled this order, and the buyer was refunded.',
};

function stampsOf(status: OrderStatus, at: Date): OrderChange {
  if (status === 'shipped') return { shipped_at: at };
  if (status === 'delivered') return { delivered_at: at, claim_until: daysAfter(at, ORDER_DAYS.toClaim) };
  return isFinal(status) ? { closed_at: at } : {};
}

/** The one place where an order changes state, and with it the money, the listing and the inboxes. */
export class OrderSteps {
  constructor(
    private readonly book: OrderBook,
    private readonly pairs: ListingRepository,
    private readonly escrow: Escrow,
    private readonly notifier: Notifier
  ) {}

  /** Holds the order until the transaction ends. The listing comes first, as everywhere else. */
  async lock({ id, listing_id }: Pick<StoredOrder, 'id' | 'listing_id'>): Promise<StoredOrder> {
    await this.pairs.lock(listing_id);
    return this.book.lock(id);
  }

  /** Undefined, without waiting, if another transaction holds the order. */
  async lockIfFree({ id, listing_id }: StoredOrder): Promise<StoredOrder | undefined> {
    return (await this.pairs.lockIfFree(listing_id)) ? this.book.lock(id) : undefined;
  }

  /** `order` must be locked. */
  async take(order: StoredOrder, step: OrderStep, at: Date, details: OrderChange = {}): Promise<StoredOrder> {
    const { by, to: status } = ORDER_STEPS[step];
    if (!canTake(step, order.status, by)) throw wrongState('order_moved_on', WHERE_IT_STANDS[order.status]);

    const change: OrderChange = { ...details };
    if (status !== order.status) {
      Object.assign(change, { status }, stampsOf(status, at));
      const deadline = deadlineOf({ ...order, ...change });
      change.due_at = deadline?.remindAt ?? deadline?.at ?? null;
    }
    const moved = await this.book.change(order.id, change);
    await this.settle(moved);
    await this.announce(moved, step);
    return moved;
  }

  async announce(order: StoredOrder, event?: OrderEvent): Promise<void> {
    if (event) await this.notifier.tell(...noticesOf(event, order));
    this.notifier.orderChanged([order.buyer_id, order.seller_id], { id: order.id });
  }

  private async settle(order: StoredOrder): Promise<void> {
    if (order.status === 'refunded' || order.status === 'cancelled') await this.pairs.setStatus(order.listing_id, 'removed');
    if (isFinal(order.status)) await this.escrow.settle(order, order.status);
  }
}
