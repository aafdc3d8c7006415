import type { OrderReply, OrderSummaryReply } from '@outgrown/rules/api/orders';
import { deadlineOf, isFinal } from '@outgrown/rules/orders';
import type { OrderStatus, Side } from '@outgrown/rules/states';
import type { StoredOrder } from '../../repositories/OrderBook';
import type { OrderView } from '../../repositories/OrderViews';

export function sideOf(order: StoredOrder, userId: string): Side | undefined {
  if (order.buyer_id === userId) return 'buyer';
  return order.seller_id === userId ? 'seller' : undefined;
}

export function summaryOf({ order, buyer, seller }: OrderView, side: Side | undefined): OrderSummaryReply {
  const seesAddress = side === 'buyer' || (side === 'seller' && !isFinal(order.status));
  return { ...order, buyer, seller, ship_to: seesAddress ? order.ship_to : null, deadline: deadlineOf(order)?.at ?? null };
}

export function timelineOf({ order, claim }: OrderView): OrderReply['timeline'] {
  const reached: [OrderStatus, Date | null | undefined][] = [
    ['paid', order.created_at],
    ['shipped', order.shipped_at],
    ['delivered', order.delivered_at],
    // The claim on an order that never shipped is decided as it opens, so that order is never `claimed`.
    ['claimed', order.shipped_at && claim?.created_at],
    [order.status, order.closed_at],
  ];
  // The carrier may report delivery after a claim.
  return reached.flatMap(([status, at]) => (at ? [{ status, at }] : [])).sort((a, b) => a.at.getTime() - b.at.getTime());
}
