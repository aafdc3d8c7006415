import { createHmac, timingSafeEqual } from 'node:crypto';
import type { CarrierEvent } from '@outgrown/rules/api/orders';
import type { OrderBook, StoredOrder } from '../../repositories/OrderBook';
import type { Clock } from '../../utils/Clock';
import { Refusal } from '../../utils/Refusal';
import type { OrderDeadlines } from './OrderDeadlines';
import type { OrderSteps } from './OrderSteps';

const SIGNATURE = /^t=(\d{1,12}),\s*v1=([0-9a-f]{64})$/i;
const FRESH_SECONDS = 300;

/** A ZIP+4 and its five-digit ZIP are one place. */
const areaOf = (postalCode: string): string =>
  postalCode
    .replace(/[\s-]/g, '')
    .replace(/^(\d{5})\d{4}$/, '$1')
    .toUpperCase();

export class CarrierUpdates {
  constructor(
    private readonly secret: string | undefined,
    private readonly book: OrderBook,
    private readonly deadlines: OrderDeadlines,
    private readonly steps: OrderSteps,
    private readonly clock: Clock
  ) {}

  verify(header: string, body: Buffer): void {
    if (!this.secret) throw new Refusal(404, 'not_found', 'Carrier updates are off on this server.');
    const [, seconds, signature] = SIGNATURE.exec(header) ?? [];
    const expected = createHmac('sha256', this.secret).update(`${seconds}.`).update(body).digest();
    if (!signature || !timingSafeEqual(expected, Buffer.from(signature, 'hex')))
      throw new Refusal(401, 'bad_signature', 'The Outgrown-Signature header is missing, or does not match the body.');
    if (Math.abs(this.clock.now().getTime() / 1000 - Number(seconds)) > FRESH_SECONDS)
      throw new Refusal(401, 'stale_signature', `The signature’s time is more than ${FRESH_SECONDS} seconds from this server’s.`);
  }

  /** Gives the number of orders that changed. */
  async record(event: CarrierEvent): Promise<number> {
    if (event.status !== 'delivered') return 0;
    let changed = 0;
    for (const seen of await this.ordersIn(event)) {
      if (await this.deadlines.withCurrent(seen, (order, now) => this.deliver(order, event, now))) changed++;
    }
    return changed;
  }

  /** Delivery starts the clock that pays the seller, so a number borrowed from another parcel must match nothing. */
  private async ordersIn({ carrier, tracking, occurred_at, postal_code }: CarrierEvent): Promise<StoredOrder[]> {
    const plausible = (await this.book.sentUnder(carrier, tracking)).filter(
      order =>
        order.created_at <= new Date(occurred_at) && (!postal_code || areaOf(order.ship_to?.postal_code ?? '') === areaOf(postal_code))
    );
    return new Set(plausible.map(order => order.buyer_id)).size === 1 ? plausible : [];
  }

  private async deliver(order: StoredOrder, event: CarrierEvent, now: Date): Promise<boolean> {
    // The seller may have corrected the number since it was looked up.
    if (order.tracking !== event.tracking || order.carrier !== event.carrier || order.delivered_at) return false;
    if (order.status === 'shipped') await this.steps.take(order, 'deliver', now);
    // A claimed order stays frozen. The date is evidence for support.
    else if (order.status === 'claimed') await this.steps.announce(await this.book.change(order.id, { delivered_at: now }));
    else return false;
    return true;
  }
}
