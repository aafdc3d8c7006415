import type { NewClaim } from '@outgrown/rules/api/claims';
import type { ClaimReply, OrderReply, OrderRole, OrderSummaryReply, Shipment } from '@outgrown/rules/api/orders';
import type { Side } from '@outgrown/rules/states';
import type { ClaimRepository } from '../../repositories/ClaimRepository';
import type { OrderBook, StoredOrder } from '../../repositories/OrderBook';
import type { ReviewRepository } from '../../repositories/ReviewRepository';
import type { Page, PageRequest } from '../../utils/paging';
import { badField, notAllowed, notFound, wrongState } from '../../utils/Refusal';
import type { PhotoLibrary } from '../media/PhotoLibrary';
import type { OrderDeadlines } from './OrderDeadlines';
import type { OrderReader } from './OrderReader';
import { sideOf } from './orderReplies';
import type { OrderSteps } from './OrderSteps';
import { trackingDoubt } from './recogniseTracking';

type Work = (order: StoredOrder, now: Date) => Promise<unknown>;

/** All that a buyer or a seller does with an order once it is paid. */
export class OrderDesk {
  constructor(
    private readonly book: OrderBook,
    private readonly reader: OrderReader,
    private readonly deadlines: OrderDeadlines,
    private readonly steps: OrderSteps,
    private readonly claims: ClaimRepository,
    private readonly reviews: ReviewRepository,
    private readonly photos: PhotoLibrary
  ) {}

  async list(userId: string, role: OrderRole | undefined, page: PageRequest): Promise<Page<OrderSummaryReply>> {
    await this.deadlines.applyDue(userId);
    return this.reader.list(userId, role, page);
  }

  async read(userId: string, orderId: string): Promise<OrderReply> {
    await this.deadlines.catchUp(await this.own(userId, orderId));
    return this.reader.read(orderId, userId);
  }

  ship(userId: string, orderId: string, { carrier, tracking, confirm_unrecognised }: Shipment): Promise<OrderReply> {
    return this.act('seller', userId, orderId, async (order, now) => {
      const correcting = order.status === 'shipped';
      if (correcting && order.carrier === carrier && order.tracking === tracking) return;
      const doubt = (correcting || order.status === 'paid') && !confirm_unrecognised && trackingDoubt(carrier, tracking);
      if (doubt) throw badField('tracking', doubt, 'tracking_unrecognised');
      await this.steps.take(order, correcting ? 'correct_tracking' : 'ship', now, { carrier, tracking });
    });
  }

  cancel(userId: string, orderId: string): Promise<OrderReply> {
    return this.act('seller', userId, orderId, (order, now) => this.steps.take(order, 'cancel', now));
  }

  /** A repeat, or a tap just after the carrier's word, changes nothing. */
  receive(userId: string, orderId: string): Promise<OrderReply> {
    return this.act('buyer', userId, orderId, async (order, now) => order.status === 'delivered' || this.steps.take(order, 'receive', now));
  }

  complete(userId: string, orderId: string): Promise<OrderReply> {
    return this.act('buyer', userId, orderId, (order, now) => this.steps.take(order, 'complete', now));
  }

  rate(userId: string, orderId: string, stars: number): Promise<OrderReply> {
    return this.act('buyer', userId, orderId, async (order, now) => {
      if (order.status !== 'completed') throw wrongState('not_completed', 'A seller can be rated only on a completed order.');
      const added = await this.reviews.add({ order_id: order.id, rater_id: userId, stars, created_at: now });
      if (!added) throw wrongState('already_rated', 'You have already rated this order.');
      await this.reviews.countToward(order.seller_id, stars);
      await this.steps.announce(order, 'rate');
    });
  }

  async claim(userId: string, { order_id, reason, text = '', photo_ids = [] }: NewClaim): Promise<ClaimReply> {
    return this.deadlines.withCurrent(await this.own(userId, order_id, 'buyer'), async (order, now) => {
      await this.steps.take(order, 'claim', now);
      await this.photos.attach(userId, 'claim', photo_ids);
      return this.claims.add({ order_id, reason, text, photo_ids, status: 'open', automatic: false, created_at: now });
    });
  }

  private async act(side: Side, userId: string, orderId: string, work: Work): Promise<OrderReply> {
    await this.deadlines.withCurrent(await this.own(userId, orderId, side), work);
    return this.reader.read(orderId, userId);
  }

  private async own(userId: string, orderId: string, as?: Side): Promise<StoredOrder> {
    const order = await this.book.find(orderId);
    const side = order && sideOf(order, userId);
    if (!order || !side) throw notFound('order');
    if (as && side !== as) throw notAllowed(`Only the ${as} can do that.`);
    return order;
  }
}
