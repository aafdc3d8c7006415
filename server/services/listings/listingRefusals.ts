import { Refusal, wrongState } from '../../utils/Refusal';

export const noLongerAvailable = (): Refusal => new Refusal(410, 'removed', 'No longer available');

/** `orderId` is for the buyer who bought the pair. */
export const justSold = (orderId?: string): Refusal => wrongState('just_sold', 'This pair was just sold', { order_id: orderId });

export const paymentUnderWay = (): Refusal =>
  wrongState('payment_under_way', 'A payment for this pair is under way. Please try again in a moment.');
