import { dollars } from '@outgrown/rules/money';
import { ORDER_DAYS, type OrderStep, totalOf } from '@outgrown/rules/orders';
import type { Side } from '@outgrown/rules/states';
import type { StoredOrder } from '../../repositories/OrderBook';
import type { Notice } from '../inbox/Notifier';

export type OrderEvent = OrderStep | 'remind_to_ship' | 'remind_to_confirm' | 'rate';

type Words = Partial<Record<Side, [title: string, body: string]>>;

const CLAIM_EVENTS: readonly OrderEvent[] = ['claim', 'miss_shipping', 'go_silent', 'refund', 'credit', 'reject'];

function refundWords({ charged_cents: card, credit_used_cents: credit }: StoredOrder): string {
  if (credit === 0) return `${dollars(card)} is going back to your card.`;
  if (card === 0) return `${dollars(credit)} is back in your credit.`;
  return `${dollars(card)} is going back to your card, and ${dollars(credit)} is back in your credit.`;
}

/** Whoever acted is not told, since they are looking at the result. */
function wordsFor(order: StoredOrder): Record<OrderEvent, Words> {
  const pair = `“${order.listing.title}”`;
  const total = dollars(totalOf(order));
  const refund = refundWords(order);
  const { toShip, toClaim, toArrive } = ORDER_DAYS;
  const paysOut = `${total} is released to you in ${toClaim} days, unless the buyer reports a problem.`;
  const released: Words['seller'] = [`You earned ${total}`, `The payment for ${pair} is released to you in full.`];

  return {
    ship: { buyer: ['Your pair has shipped', `${pair} is on its way. Open the order to track it.`] },
    correct_tracking: { buyer: ['New tracking number', `The seller corrected the tracking for ${pair}.`] },
    cancel: { buyer: ['The seller cancelled your order', `${pair} won’t be sent. ${refund}`] },
    receive: { seller: ['Your pair arrived', `The buyer has ${pair}. ${paysOut}`] },
    deliver: {
      buyer: ['Your pair was delivered', `The carrier delivered ${pair}. You have ${toClaim} days to report a problem.`],
      seller: ['Your pair arrived', `The carrier delivered ${pair}. ${paysOut}`],
    },
    complete: { seller: released },
    close_window: { buyer: ['Order complete', `We hope ${pair} fits. You can now rate the seller.`], seller: released },
    claim: { seller: ['The buyer reported a problem', `The payment for ${pair} is on hold while support looks into it.`] },
    miss_shipping: {
      buyer: ['Your order was refunded', `${pair} didn’t ship within ${toShip} days. ${refund}`],
      seller: ['Don’t ship: the order was refunded', `${pair} had no tracking after ${toShip} days. You can list it again.`],
    },
    go_silent: {
      buyer: ['We’re checking on your order', `${pair} isn’t marked delivered after ${toArrive} days, so support will look into it.`],
      seller: ['We’re checking on your sale', `${pair} isn’t marked delivered after ${toArrive} days. Support will check the tracking.`],
    },
    refund: {
      buyer: ['Your claim was approved', `Support refunded ${pair}. ${refund}`],
      seller: ['The buyer was refunded', `Support decided the claim on ${pair} for the buyer, so there is no payout.`],
    },
    credit: {
      buyer: ['Your claim was approved', `${total} for ${pair} is now in your credit, ready for your next pair.`],
      seller: ['The buyer was given credit', `Support decided the claim on ${pair} for the buyer, so there is no payout.`],
    },
    reject: {
      buyer: ['Your claim was not approved', `Open the order for ${pair} to read why.`],
      seller: [`You earned ${total}`, `Support closed the claim on ${pair} and released the payment to you.`],
    },
    remind_to_ship: { seller: ['Last day to ship', `Add tracking for ${pair} soon, or the buyer is refunded.`] },
    remind_to_confirm: { buyer: ['Has your pair arrived?', `Confirm that you received ${pair}, or report a problem.`] },
    rate: { seller: ['You have a new rating', `The buyer of ${pair} rated you.`] },
  };
}

export function noticesOf(event: OrderEvent, order: StoredOrder): Notice[] {
  const words = wordsFor(order)[event];
  const kind = CLAIM_EVENTS.includes(event) ? 'claim' : 'order';
  const to = (user_id: string, said: Words[Side]): Notice[] =>
    said ? [{ user_id, kind, target_id: order.id, title: said[0], body: said[1] }] : [];
  return [...to(order.buyer_id, words.buyer), ...to(order.seller_id, words.seller)];
}
