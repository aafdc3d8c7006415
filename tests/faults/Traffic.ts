import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Member } from '../support/accounts';
import { type Answer, bodyOf, type Reachable } from '../support/callApi';
import { PAIR } from '../support/deals';
import { PARCEL } from '../support/orders';
import { drawPhoto, photoForm } from '../support/photos';
import type { Dice } from './Dice';

export interface Trader extends Member {
  addressId: string;
}

/** What the servers said was done. */
export class Acknowledged {
  writes = 0;
  readonly photos = new Set<string>();
  readonly listings = new Set<string>();
  readonly offers = new Set<string>();
  readonly orderOfListing = new Map<string, string>();
  readonly orderStatus = new Map<string, string>();
}

const GIVE_UP_AFTER_MS = 120_000;
/** Node 20's fetch now and then never settles when its server dies as it connects. */
const ONE_TRY_MS = 20_000;
const DECISIONS = { refund: 'refunded', credit: 'credited', reject: 'completed' };

/** Parents who list, haggle, race to buy and complain. Like the app, they repeat a request whose answer was lost. */
export class Traffic {
  readonly acknowledged = new Acknowledged();
  repeats = 0;
  /** Tries that got neither an answer nor a broken connection. */
  readonly unanswered: string[] = [];

  constructor(
    private readonly servers: Reachable[],
    private readonly traders: Trader[],
    private readonly agent: Member
  ) {}

  /** One pair's life, which may be dropped at any point. Throws on an answer that no crash excuses. */
  async story(dice: Dice) {
    const [seller, buyer, rival] = dice.shuffled(this.traders) as [Trader, Trader, Trader];
    const photo = bodyOf(await this.send(dice, seller, 'POST', '/media', photoForm(await drawPhoto())), 201);
    this.acknowledged.photos.add(photo.id);
    // With shipping, 6,066 is the amount that is declined.
    const price_cents = dice.chance(0.1) ? 6066 : 1000 + dice.below(4000);
    const listing = bodyOf(await this.send(dice, seller, 'POST', '/listings', { ...PAIR, price_cents, photo_ids: [photo.id] }), 201);
    this.acknowledged.listings.add(listing.id);

    if (dice.chance(0.5)) await this.negotiate(dice, seller, buyer, listing);
    if (dice.chance(0.1)) return;
    const orders = await Promise.all([buyer, rival].map(trader => this.buy(dice, trader, listing.id)));
    const [order, second] = orders.filter(Boolean);
    if (second) throw new Error(`Listing ${listing.id} was sold twice`);
    if (!order) return;
    this.acknowledged.orderOfListing.set(listing.id, order.id);
    this.acknowledged.orderStatus.set(order.id, 'paid');
    await this.fulfil(dice, seller, orders[0] ? buyer : rival, order.id);
  }

  private async negotiate(dice: Dice, seller: Trader, buyer: Trader, { id, price_cents }: { id: string; price_cents: number }) {
    let offer = bodyOf(await this.send(dice, buyer, 'POST', '/offers', { listing_id: id, amount_cents: price_cents - 400 }), 201);
    let recipient = seller;
    this.acknowledged.offers.add(offer.id);
    if (dice.chance(0.5)) {
      offer = bodyOf(await this.send(dice, seller, 'POST', `/offers/${offer.id}/counter`, { amount_cents: price_cents - 200 }), 201);
      recipient = buyer;
      this.acknowledged.offers.add(offer.id);
    }
    const [action, status] = dice.chance(0.8) ? ['accept', 'accepted'] : ['decline', 'declined'];
    await this.act(dice, recipient, `/offers/${offer.id}/${action}`, undefined, { by: recipient, path: `/offers/${offer.id}`, status });
  }

  /** Some buyers walk away after one try, leaving a hold for the server to clear. */
  private async buy(dice: Dice, buyer: Trader, listing_id: string) {
    const quote = await this.send(dice, buyer, 'GET', `/listings/${listing_id}/quote`);
    if (quote.status === 409) return undefined;
    const { listing_version, charged_cents } = bodyOf(quote, 200);
    const purchase = { listing_id, address_id: buyer.addressId, listing_version, charged_cents };
    const answer = await this.send(dice, buyer, 'POST', '/orders', purchase, dice.chance(0.7));
    if ([402, 409, 503].includes(answer.status)) return undefined;
    return bodyOf(answer, answer.status === 200 ? 200 : 201);
  }

  private async fulfil(dice: Dice, seller: Trader, buyer: Trader, id: string) {
    const step = async (actor: Member, path: string, body: unknown, status: string) => {
      await this.act(dice, actor, path, body, { by: buyer, path: `/orders/${id}`, status });
      this.acknowledged.orderStatus.set(id, status);
    };
    if (dice.chance(0.1)) return;
    if (dice.chance(0.15)) return step(seller, `/orders/${id}/cancel`, undefined, 'cancelled');
    await step(seller, `/orders/${id}/ship`, PARCEL, 'shipped');
    if (dice.chance(0.1)) return;
    await step(buyer, `/orders/${id}/receive`, undefined, 'delivered');
    if (dice.chance(0.1)) return;
    if (dice.chance(0.5)) return step(buyer, `/orders/${id}/complete`, undefined, 'completed');
    const complaint = { order_id: id, reason: 'not_as_described', text: 'The soles are split.', photo_ids: [] };
    const claim = bodyOf(await this.send(dice, buyer, 'POST', '/claims', complaint), 201);
    const [decision, status] = dice.pick(Object.entries(DECISIONS));
    await step(this.agent, `/support/claims/${claim.id}/decision`, { decision, note: 'Judged from the photos.' }, status);
  }

  /** A repeat may be told that the step is already taken; the record then has to show it. */
  private async act(dice: Dice, actor: Member, path: string, body: unknown, result: { by: Member; path: string; status: string }) {
    const answer = await this.send(dice, actor, 'POST', path, body);
    if (!(answer.repeated && answer.status === 409)) bodyOf(answer, 200);
    const { status } = bodyOf(await this.send(dice, result.by, 'GET', result.path), 200);
    if (status !== result.status) throw new Error(`After ${path} the record is ${status}, not ${result.status}`);
  }

  private async send(dice: Dice, { token }: Member, method: string, path: string, body?: unknown, persist = true) {
    const headers = { 'idempotency-key': randomUUID() };
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    const failures = new Set<string>();
    for (let repeated = false; Date.now() < deadline; repeated = true) {
      const answer = await dice
        .pick(this.servers)
        .call(method, path, { token, body, headers, signal: AbortSignal.timeout(ONE_TRY_MS) })
        .catch(error => {
          if (error.name === 'TimeoutError') this.unanswered.push(`${method} ${path}`);
          return { status: 503, body: String(error.cause ?? error) } as Answer;
        });
      if (method === 'POST' && answer.status < 300) this.acknowledged.writes++;
      if (answer.status !== 503 || !persist) return { ...answer, repeated };
      failures.add(JSON.stringify(answer.body));
      if (!repeated) this.repeats++;
      await sleep(50);
    }
    throw new Error(`${method} ${path} was never answered: ${[...failures].join(', ')}`);
  }
}
