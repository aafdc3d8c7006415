import type { Fate } from '../support/ShakyProvider';

// The marketplace's rules in plain objects, written apart from the server's code so that each checks the other.

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** People are numbers. An id is the server's, filled in once it has answered. */
export interface Pair {
  id?: string;
  seller: number;
  price: number;
  shipping: number;
  autoAccept: number | null;
  autoDecline: number | null;
  version: number;
  removed?: boolean;
  attempt?: Attempt;
  order?: Order;
}
export interface Offer {
  id?: string;
  pair: Pair;
  buyer: number;
  author: number;
  amount: number;
  status: string;
  expires: number;
  paid?: boolean;
  letGo?: 'lapsed' | 'given up';
  /** When it was made, if it opened a negotiation. */
  opened?: number;
}
export interface Attempt {
  buyer: number;
  card: number;
  credit: number;
  offer?: Offer;
  charged?: boolean;
  /** The provider will make the charge when its late calls arrive. */
  late?: boolean;
}
export interface Order extends Attempt {
  pair: Pair;
  status: string;
  deadline: number;
}

const inBounds = (amount: number, price: number) => amount * 2 >= price && amount < price;
const isHold = (offer: Offer) => offer.status === 'accepted' && !offer.paid;
const ORDER_MOVES = {
  ship: { by: 'seller', from: ['paid', 'shipped'], to: 'shipped', days: 14 },
  cancel: { by: 'seller', from: ['paid'], to: 'cancelled' },
  receive: { by: 'buyer', from: ['shipped', 'delivered'], to: 'delivered', days: 3 },
  complete: { by: 'buyer', from: ['delivered'], to: 'completed' },
  claim: { by: 'buyer', from: ['shipped', 'delivered'], to: 'claimed' },
  refund: { by: 'agent', from: ['claimed'], to: 'refunded' },
  credit: { by: 'agent', from: ['claimed'], to: 'credited' },
  reject: { by: 'agent', from: ['claimed'], to: 'completed' },
};
const AT_DEADLINE = { paid: 'refunded', shipped: 'claimed', delivered: 'completed' };
export type OrderMove = keyof typeof ORDER_MOVES;
export const moverOf = (move: OrderMove) => ORDER_MOVES[move].by;
export const movesFrom = (status: string) =>
  Object.keys(ORDER_MOVES).filter(move => ORDER_MOVES[move].from.includes(status)) as OrderMove[];

/** Each action answers whether the server must allow it, and if so takes effect. */
export class MarketModel {
  readonly pairs: Pair[] = [];
  readonly offers: Offer[] = [];
  readonly orders: Order[] = [];
  readonly credit: number[];
  /** Released to each seller. */
  readonly earned: number[];

  constructor(
    people: number,
    public now: number
  ) {
    this.credit = Array(people).fill(0);
    this.earned = Array(people).fill(0);
  }

  holder(pair: Pair) {
    return pair.attempt?.buyer ?? this.holdOn(pair)?.buyer;
  }

  status(pair: Pair) {
    return pair.removed ? 'removed' : pair.order ? 'sold' : this.holder(pair) === undefined ? 'active' : 'reserved';
  }

  edit(pair: Pair, change: { price: number } | { shipping: number }) {
    const after = { ...pair, ...change };
    if (this.status(pair) !== 'active' || Math.max(pair.autoAccept ?? 0, pair.autoDecline ?? 0) > after.price) return false;
    if (after.price !== pair.price || after.shipping !== pair.shipping) pair.version++;
    this.expirePending(pair, offer => after.shipping !== pair.shipping || !inBounds(offer.amount, after.price));
    Object.assign(pair, change);
    return true;
  }

  remove(pair: Pair) {
    if (!['active', 'removed'].includes(this.status(pair))) return false;
    this.expirePending(pair);
    return (pair.removed = true);
  }

  offer(pair: Pair, buyer: number, amount: number) {
    const theirs = this.offers.filter(offer => offer.pair === pair && offer.buyer === buyer);
    const blocked = theirs.some(offer => offer.status === 'pending') || theirs.filter(offer => offer.opened > this.now - DAY).length >= 10;
    if (blocked || buyer === pair.seller || this.status(pair) !== 'active' || !inBounds(amount, pair.price)) return undefined;
    return this.put({ pair, buyer, author: buyer, amount, opened: this.now });
  }

  counter(offer: Offer, who: number, amount: number) {
    const { pair, buyer } = offer;
    const moves = who === buyer ? amount < offer.amount : amount > offer.amount;
    if (!this.mayAnswer(offer, who) || pair.attempt || !moves || !inBounds(amount, pair.price)) return undefined;
    offer.status = 'countered';
    return this.put({ pair, buyer, author: who, amount });
  }

  accept(offer: Offer, who: number) {
    return this.mayAnswer(offer, who) && !offer.pair.attempt && Boolean(this.reserve(offer));
  }

  decline(offer: Offer, who: number) {
    return this.mayAnswer(offer, who) && Boolean((offer.status = 'declined'));
  }

  withdraw(offer: Offer, who: number) {
    if (isHold(offer) && who === offer.buyer && !offer.pair.attempt) offer.letGo = 'given up';
    else if (offer.status !== 'pending' || who !== offer.author) return false;
    return Boolean((offer.status = 'withdrawn'));
  }

  /** What the buyer would be asked to pay. */
  terms(pair: Pair, buyer: number): Attempt {
    const offer = this.holder(pair) === buyer ? this.holdOn(pair) : undefined;
    const total = (offer?.amount ?? pair.price) + pair.shipping;
    const credit = Math.min(total, this.credit[buyer]);
    return { buyer, offer, credit, card: total - credit };
  }

  /** Gives the HTTP status. */
  pay(pair: Pair, buyer: number, fate: Fate, stale: boolean) {
    if (buyer === pair.seller) return 403;
    if (pair.order?.buyer === buyer) return 200;
    if (pair.order || pair.removed || (this.holder(pair) ?? buyer) !== buyer) return 409;
    const resumed = Boolean(pair.attempt);
    if (!resumed && stale) return 409;
    const attempt = (pair.attempt ??= this.terms(pair, buyer));
    if (!resumed) this.credit[buyer] -= attempt.credit;
    const unaided = attempt.card === 0;
    attempt.charged ||= unaided || ['fine', 'reply lost', 'cut off'].includes(fate);
    attempt.late ||= fate === 'late';
    if (!unaided && (fate === 'cut off' || (!attempt.charged && fate !== 'decline'))) return 503;
    this.conclude(pair);
    return attempt.charged ? (resumed ? 200 : 201) : 402;
  }

  lateChargesArrive() {
    for (const { attempt } of this.pairs) if (attempt?.late) attempt.charged = true;
  }

  /** The attempt becomes an order if it was charged, and otherwise lets go. */
  conclude(pair: Pair) {
    const { attempt } = pair;
    pair.attempt = undefined;
    if (attempt?.charged) {
      this.orders.push((pair.order = { ...attempt, pair, status: 'paid', deadline: this.now + 5 * DAY }));
      if (attempt.offer) attempt.offer.paid = true;
      this.expirePending(pair);
    } else if (attempt) this.credit[attempt.buyer] += attempt.credit;
    this.expireOffers();
  }

  move(order: Order, move: OrderMove) {
    const { from, to, days } = { days: Infinity, ...ORDER_MOVES[move] };
    if (!from.includes(order.status)) return false;
    if (to !== order.status) this.enter(order, to, this.now + days * DAY);
    return true;
  }

  expireOffers() {
    for (const offer of this.offers.filter(({ expires }) => expires <= this.now)) {
      if (offer.status === 'pending') offer.status = 'expired';
      else if (isHold(offer) && !offer.pair.attempt) Object.assign(offer, { status: 'expired', letGo: 'lapsed' });
    }
  }

  expireOrders() {
    for (const order of this.orders) if (order.deadline <= this.now) this.enter(order, AT_DEADLINE[order.status], Infinity);
  }

  private enter(order: Order, status: string, deadline: number) {
    Object.assign(order, { status, deadline });
    if (status === 'completed') this.earned[order.pair.seller] += order.card + order.credit;
    if (status === 'credited') this.credit[order.buyer] += order.card + order.credit;
    if (status === 'refunded' || status === 'cancelled') {
      this.credit[order.buyer] += order.credit;
      order.pair.removed = true;
    }
  }

  private holdOn(pair: Pair) {
    return this.offers.find(offer => offer.pair === pair && isHold(offer));
  }

  private mayAnswer({ status, author, buyer, pair }: Offer, who: number) {
    return status === 'pending' && who === (author === buyer ? pair.seller : buyer);
  }

  private put(made: Omit<Offer, 'status' | 'expires'>) {
    const offer = { ...made, status: 'pending', expires: this.now + DAY };
    const { pair, buyer, author, amount } = offer;
    const past = this.offers.filter(other => other.buyer === buyer);
    const trusted =
      !past.some(other => other.pair === pair && other.letGo) &&
      past.filter(isHold).length < 3 &&
      past.filter(other => other.letGo === 'lapsed' && other.expires > this.now - 30 * DAY).length < 2;
    this.offers.push(offer);
    if (author === buyer && amount < (pair.autoDecline ?? 0)) offer.status = 'declined';
    else if (author === buyer && amount >= (pair.autoAccept ?? Infinity) && trusted) this.reserve(offer);
    return offer;
  }

  private reserve(offer: Offer) {
    this.expirePending(offer.pair);
    return Object.assign(offer, { status: 'accepted', expires: this.now + DAY });
  }

  private expirePending(pair: Pair, ends = (_offer: Offer) => true) {
    for (const offer of this.offers) if (offer.pair === pair && offer.status === 'pending' && ends(offer)) offer.status = 'expired';
  }
}
