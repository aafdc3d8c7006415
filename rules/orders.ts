import type { OrderStatus, Side } from './states';

export type Mover = Side | 'carrier' | 'clock' | 'support';

interface Step {
  by: Mover;
  from: readonly OrderStatus[];
  to: OrderStatus;
}

/** Every way that an order can move. The server decides by it, and the app chooses its buttons by it. */
export const ORDER_STEPS = {
  ship: { by: 'seller', from: ['paid'], to: 'shipped' },
  correct_tracking: { by: 'seller', from: ['shipped'], to: 'shipped' },
  cancel: { by: 'seller', from: ['paid'], to: 'cancelled' },
  receive: { by: 'buyer', from: ['shipped'], to: 'delivered' },
  complete: { by: 'buyer', from: ['delivered'], to: 'completed' },
  claim: { by: 'buyer', from: ['shipped', 'delivered'], to: 'claimed' },
  deliver: { by: 'carrier', from: ['shipped'], to: 'delivered' },
  miss_shipping: { by: 'clock', from: ['paid'], to: 'refunded' },
  go_silent: { by: 'clock', from: ['shipped'], to: 'claimed' },
  close_window: { by: 'clock', from: ['delivered'], to: 'completed' },
  refund: { by: 'support', from: ['claimed'], to: 'refunded' },
  credit: { by: 'support', from: ['claimed'], to: 'credited' },
  reject: { by: 'support', from: ['claimed'], to: 'completed' },
} as const satisfies Record<string, Step>;

export type OrderStep = keyof typeof ORDER_STEPS;

export function canTake(step: OrderStep, status: OrderStatus, mover: Mover): boolean {
  const { by, from }: Step = ORDER_STEPS[step];
  return by === mover && from.includes(status);
}

export const FINAL_STATUSES = ['completed', 'refunded', 'credited', 'cancelled'] as const;
export type FinalStatus = (typeof FINAL_STATUSES)[number];
export const isFinal = (status: OrderStatus): status is FinalStatus => FINAL_STATUSES.some(final => final === status);

export const ORDER_DAYS = { toShip: 5, shipReminder: 4, arrivalReminder: 7, toArrive: 14, toClaim: 3 } as const;

/** Days of 24 hours, so that no deadline depends on a time zone. */
export const daysAfter = (start: Date, days: number): Date => new Date(start.getTime() + days * 86_400_000);

export interface OrderTimes {
  status: OrderStatus;
  created_at: Date;
  ship_by: Date;
  shipped_at: Date | null;
  claim_until: Date | null;
}

export interface Deadline {
  /** What the clock does if no one acts. */
  step: 'miss_shipping' | 'go_silent' | 'close_window';
  at: Date;
  remindAt?: Date;
}

export function deadlineOf({ status, created_at, ship_by, shipped_at, claim_until }: OrderTimes): Deadline | undefined {
  if (status === 'paid') return { step: 'miss_shipping', at: ship_by, remindAt: daysAfter(created_at, ORDER_DAYS.shipReminder) };
  if (status === 'shipped' && shipped_at)
    return {
      step: 'go_silent',
      at: daysAfter(shipped_at, ORDER_DAYS.toArrive),
      remindAt: daysAfter(shipped_at, ORDER_DAYS.arrivalReminder),
    };
  if (status === 'delivered' && claim_until) return { step: 'close_window', at: claim_until };
  return undefined;
}

export interface OrderAmounts {
  charged_cents: number;
  credit_used_cents: number;
}

export interface Settlement {
  to_seller_cents: number;
  to_card_cents: number;
  to_credit_cents: number;
}

export const totalOf = (order: OrderAmounts): number => order.charged_cents + order.credit_used_cents;

/** Where an order's whole total goes when it ends in `status`. */
export function settlementOf(order: OrderAmounts, status: FinalStatus): Settlement {
  const nothing = { to_seller_cents: 0, to_card_cents: 0, to_credit_cents: 0 };
  if (status === 'completed') return { ...nothing, to_seller_cents: totalOf(order) };
  if (status === 'credited') return { ...nothing, to_credit_cents: totalOf(order) };
  return { ...nothing, to_card_cents: order.charged_cents, to_credit_cents: order.credit_used_cents };
}

export const STARS = [1, 2, 3, 4, 5] as const;
