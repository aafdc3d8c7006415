import type { OrderReply, OrderRole, OrderSummaryReply } from '@outgrown/rules/api/orders';
import type { OrderViews } from '../../repositories/OrderViews';
import { mapPage, type Page, type PageRequest } from '../../utils/paging';
import { notFound } from '../../utils/Refusal';
import { sideOf, summaryOf, timelineOf } from './orderReplies';

/** Orders as their buyer or seller may see them. */
export class OrderReader {
  constructor(
    private readonly views: OrderViews,
    private readonly testPayment: boolean
  ) {}

  async read(orderId: string, viewerId: string): Promise<OrderReply> {
    const view = await this.views.one(orderId);
    const side = view && sideOf(view.order, viewerId);
    if (!view || !side) throw notFound('order');
    const payee = view.order.status === 'completed' ? 'seller' : 'buyer';
    return {
      ...summaryOf(view, side),
      timeline: timelineOf(view),
      claim: view.claim,
      stars: view.stars,
      transfer_status: side === payee ? view.transfer_status : null,
      needs_payout_account: side === 'seller' && view.payout_account_id === null,
      test_payment: this.testPayment,
    };
  }

  async list(viewerId: string, role: OrderRole | undefined, page: PageRequest): Promise<Page<OrderSummaryReply>> {
    return mapPage(await this.views.ofUser(viewerId, role, page), view => summaryOf(view, sideOf(view.order, viewerId)));
  }
}
