import { sql } from 'drizzle-orm';
import type { Member } from '../support/accounts';
import type { Answer } from '../support/callApi';
import { SHIPMENT, type Trader } from '../support/market';
import type { ShakyProvider } from '../support/ShakyProvider';
import type { TestServer } from '../support/TestServer';
import { DAY, MarketModel, moverOf, movesFrom, type Offer, type OrderMove, type Pair } from './MarketModel';
import type { Step } from './steps';

type StepOf<K> = Extract<Step, { do: K }>;
type Aim = { target: number; wild: boolean };

const ALL_MOVES: OrderMove[] = ['ship', 'cancel', 'receive', 'complete', 'claim', 'refund', 'credit', 'reject'];

function pick<T>(records: T[], { target, wild }: Aim, inPlay: (record: T) => boolean): T | undefined {
  // Two at a time, so that people get in each other's way.
  const choices = wild ? records : records.filter(inPlay).slice(0, 2);
  return choices[target % choices.length];
}

/** Plays steps against the real server and the model together, and holds one to the other. */
export class Story {
  private readonly model: MarketModel;
  /** The clock has jumped and no one has looked since, so the server's rows may lag the model. */
  private jumped = false;

  constructor(
    private readonly server: TestServer,
    private readonly provider: ShakyProvider,
    private readonly people: Trader[],
    private readonly agent: Member
  ) {
    this.model = new MarketModel(people.length, server.clock.now().getTime());
  }

  /** So that every story has someone with credit: less than some totals and more than others. */
  async begin() {
    const aim = { target: 0, who: 0, wild: false };
    await this.list({ who: 0, price: 1001, shipping: 600, thresholds: false });
    await this.pay({ do: 'pay', ...aim, fate: 'fine', stale: false, rival: false });
    for (const move of ['ship', 'claim', 'credit'] as const) await this.moveOrder({ do: 'moveOrder', ...aim }, move);
  }

  async play(step: Step) {
    if (!this.pair({ target: 0, wild: false }))
      await this.list({ who: this.model.pairs.length, price: 4000, shipping: 600, thresholds: false });
    await this[step.do](step as never);
    // Nothing reads after a jump, so that the next command meets the deadline first.
    if (step.do !== 'wait') await this.compare();
    expect(await this.server.services.audit.run()).toEqual([]);
  }

  /** With no one acting, every hold clears, every order ends or reaches support, and every cent goes where it is owed. */
  async fallSilent() {
    for (const who of this.people.keys()) await this.addPayoutAccount({ who });
    await this.lateChargesArrive();
    for (const span of [0, 15 * DAY, 15 * DAY]) {
      await this.wait({ span });
      await this.play({ do: 'pass', crash: false, provider: 'up' });
    }
    const { pairs, orders, earned } = this.model;
    expect(pairs.map(pair => this.model.status(pair))).not.toContain('reserved');
    expect(orders.filter(order => ['paid', 'shipped', 'delivered'].includes(order.status))).toEqual([]);
    const kept = orders.filter(order => !['refunded', 'cancelled'].includes(order.status));
    const books = await this.byPerson(sql`
      (select coalesce(sum(amount_cents), 0) from provider_payouts where account_id = u.payout_account_id) as paid_out,
      (select coalesce(sum(c.amount_cents), 0) from provider_charges c join payment_attempts a on a.id = c.attempt_id
        where a.buyer_id = u.id and c.status = 'approved' and not c.refunded) as charged`);
    const charged = (who: number) => kept.reduce((sum, order) => sum + (order.buyer === who ? order.card : 0), 0);
    expect(books).toEqual(earned.map((paid_out, who) => ({ paid_out, charged: charged(who) })));
  }

  async list({ who, price, shipping, thresholds }: Omit<StepOf<'list'>, 'do'>) {
    const seller = who % this.people.length;
    const [autoAccept, autoDecline] = thresholds ? [Math.round(price * 0.8), Math.round(price * 0.6)] : [null, null];
    const fields = { price_cents: price, shipping_cents: shipping, auto_accept_cents: autoAccept, auto_decline_below_cents: autoDecline };
    this.model.pairs.push({ id: await this.people[seller].list(fields), seller, price, shipping, autoAccept, autoDecline, version: 1 });
  }

  async edit(step: StepOf<'edit'>) {
    const pair = this.pair(step);
    const body = 'price' in step.change ? { price_cents: step.change.price } : { shipping_cents: step.change.shipping };
    if (pair) this.agree(this.model.edit(pair, step.change), await this.people[pair.seller].call('PATCH', `/listings/${pair.id}`, body));
  }

  async remove(step: StepOf<'remove'>) {
    const pair = this.pair(step);
    if (pair) this.agree(this.model.remove(pair), await this.people[pair.seller].call('DELETE', `/listings/${pair.id}`));
  }

  async offer(step: StepOf<'offer'>) {
    const pair = this.pair(step);
    if (!pair) return;
    const [buyer, amount_cents] = [this.shopper(pair, step), Math.floor(pair.price * step.share)];
    const answer = await this.people[buyer].call('POST', '/offers', { listing_id: pair.id, amount_cents });
    this.agree(this.model.offer(pair, buyer, amount_cents), answer);
  }

  async answer(step: StepOf<'answer'>) {
    const { action } = step;
    const offer = pick(
      this.model.offers,
      step,
      ({ status, paid }) => status === 'pending' || (status === 'accepted' && !paid && action === 'withdraw')
    );
    if (!offer) return;
    const recipient = offer.author === offer.buyer ? offer.pair.seller : offer.buyer;
    const entitled = action !== 'withdraw' ? recipient : offer.status === 'accepted' ? offer.buyer : offer.author;
    const who = step.wild && step.who % 2 ? step.who % this.people.length : entitled;
    const amount_cents = Math.floor(offer.pair.price * step.share);
    const answer = await this.people[who].call('POST', `/offers/${offer.id}/${action}`, { amount_cents });
    this.agree(this.model[action](offer, who, amount_cents), answer);
  }

  async pay(step: StepOf<'pay'>) {
    const pair = this.pair(step);
    if (!pair) return;
    const buyer = (step.wild || step.rival ? undefined : this.model.holder(pair)) ?? this.shopper(pair, step);
    const { address_id } = this.people[buyer];
    const { card } = this.model.terms(pair, buyer);
    const [staleVersion, staleTotal] = [step.stale && step.who % 2 === 0, step.stale && step.who % 2 === 1];
    const body = { listing_id: pair.id, address_id, listing_version: pair.version - +staleVersion, charged_cents: card + +staleTotal };
    this.provider.fate = step.fate;
    const { status } = await this.people[buyer].call('POST', '/orders', body);
    this.provider.down = false;
    expect(status).toBe(this.model.pay(pair, buyer, step.fate, step.stale));
  }

  /** Answers an offer while a payment for its pair has no result, which chance alone seldom brings about. */
  async meddle({ action, agreed, ...aim }: StepOf<'meddle'>) {
    await this.list({ who: aim.who, price: 4000, shipping: 600, thresholds: false });
    const onNewPair = { who: aim.who, wild: true, target: this.model.pairs.length - 1 };
    const [buyer, rival] = [aim.who + 1, aim.who + 2];
    await this.offer({ do: 'offer', ...onNewPair, who: buyer, share: 0.6 });
    const onNewOffer = { do: 'answer', who: 0, wild: true, target: this.model.offers.length - 1, share: 0.8 } as const;
    if (agreed) await this.answer({ ...onNewOffer, action: 'accept' });
    await this.pay({ do: 'pay', ...onNewPair, who: agreed ? buyer : rival, fate: 'never arrives', stale: false, rival: false });
    await this.answer({ ...onNewOffer, action: agreed ? 'withdraw' : action });
  }

  async moveOrder(step: StepOf<'moveOrder'>, chosen?: OrderMove) {
    this.model.expireOrders();
    const order = pick(this.model.orders, step, ({ status }) => movesFrom(status).length > 0);
    if (!order) return;
    const moves = step.wild ? ALL_MOVES : movesFrom(order.status);
    const move = chosen ?? moves[step.who % moves.length];
    const { rows } = await this.server.database.sql.execute<{ id: string; claim: string | null }>(
      sql`select o.id, c.id as claim from orders o left join claims c on c.order_id = o.id where o.listing_id = ${order.pair.id}`
    );
    const [{ id, claim }] = rows;
    const mover = { seller: this.people[order.pair.seller], buyer: this.people[order.buyer], agent: this.agent }[moverOf(move)];
    // A claim that a deadline opens has no id until someone has looked.
    if (mover === this.agent && !claim) return;
    const [path, body] =
      mover === this.agent
        ? [`/support/claims/${claim}/decision`, { decision: move, note: 'Checked', delivery_confirmed: true }]
        : move === 'claim'
          ? ['/claims', { order_id: id, reason: 'not_as_described', text: 'Wrong size' }]
          : [`/orders/${id}/${move}`, SHIPMENT];
    const answer = await mover.call('POST', path, body);
    // A repeat of a final step may answer either way; `compare` sees that it changed nothing.
    if (this.model.move(order, move)) this.agree(true, answer);
    else expect([200, 409]).toContain(answer.status);
  }

  async addPayoutAccount({ who }: { who: number }) {
    this.agree(true, await this.people[who % this.people.length].call('PUT', '/me/payout-account', { holder_name: 'Sam Lee' }));
  }

  async wait({ span }: { span: number }) {
    this.server.clock.set((this.model.now += span));
    this.model.expireOffers();
    this.jumped = true;
    // A session lasts 30 days from its last use.
    for (const { token } of [...this.people, this.agent]) await this.server.services.sessions.authenticate(token);
  }

  /** The background pass a minute on, when every unfinished payment is due a check; after a crash, the one at start-up. */
  async pass({ crash, provider }: StepOf<'pass'>) {
    await this.wait({ span: 60_000 });
    Object.assign(this.provider, { down: provider === 'down', losesConfirmations: provider === 'loses confirmations' });
    await (crash ? this.server.restart() : this.server.runBackground());
    Object.assign(this.provider, { down: false, losesConfirmations: false });
    if (provider !== 'down') this.model.pairs.forEach(pair => this.model.conclude(pair));
    this.model.expireOrders();
    this.jumped = false;
  }

  async lateChargesArrive() {
    await this.provider.deliverLate();
    this.model.lateChargesArrive();
  }

  private pair(aim: Aim) {
    return pick(this.model.pairs, aim, pair => !pair.order && !pair.removed);
  }

  private shopper(pair: Pair, { who, wild }: { who: number; wild: boolean }) {
    const { length } = this.people;
    return wild ? who % length : (pair.seller + 1 + (who % (length - 1))) % length;
  }

  private agree(allowed: boolean | Offer | undefined, { status, body }: Answer) {
    expect({ outcome: status < 300 ? 'allowed' : status < 500 ? 'refused' : 'failed', body }).toEqual({
      outcome: allowed ? 'allowed' : 'refused',
      body,
    });
    if (typeof allowed === 'object') allowed.id = body.id;
  }

  private async byPerson(columns: ReturnType<typeof sql>) {
    const ids = `{${this.people.map(person => person.id)}}`;
    const query = sql`select ${columns} from unnest(${ids}::uuid[]) with ordinality p (id, place) join users u using (id) order by place`;
    return (await this.server.database.sql.execute(query)).rows;
  }

  private async compare() {
    const { model, people } = this;
    if (this.jumped) for (const person of people) await Promise.all([person.get('/offers/waiting'), person.get('/orders?limit=1')]);
    this.jumped = false;
    model.expireOrders();
    const stored = await this.byPerson(sql`credit_cents as credit,
      (select coalesce(json_object_agg(id, json_build_array(status, reserved_by, version)), '{}') from listings where seller_id = u.id) as pairs,
      (select coalesce(json_object_agg(id, json_build_array(status, amount_cents)), '{}') from offers where buyer_id = u.id) as offers,
      (select coalesce(json_object_agg(listing_id, json_build_array(status, charged_cents, credit_used_cents)), '{}') from orders where buyer_id = u.id) as orders`);
    const expected = people.map((_person, who) => ({
      credit: model.credit[who],
      pairs: Object.fromEntries(
        model.pairs.filter(p => p.seller === who).map(p => [p.id, [model.status(p), people[model.holder(p)]?.id ?? null, p.version]])
      ),
      offers: Object.fromEntries(model.offers.filter(o => o.buyer === who).map(o => [o.id, [o.status, o.amount]])),
      orders: Object.fromEntries(model.orders.filter(o => o.buyer === who).map(o => [o.pair.id, [o.status, o.card, o.credit]])),
    }));
    expect(stored).toEqual(expected);
  }
}
