import { buyPair, makeOffer } from '../../tests/support/deals';
import { newTrader, type Trader } from '../../tests/support/market';
import { listen } from '../../tests/support/sockets';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
let seller: Trader, ann: Trader, bob: Trader, pair: string;

beforeEach(async () => {
  [seller, ann, bob] = await Promise.all([newTrader(server), newTrader(server), newTrader(server)]);
  pair = await seller.list({ price_cents: 4000 });
});
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

const offer = async (buyer: Trader, cents: number, on = pair) => (await makeOffer(server, buyer, on, cents)).id;
const tryOffer = (buyer: Trader, amount_cents: number) => buyer.call('POST', '/offers', { listing_id: pair, amount_cents });
const act = (who: Trader, action: string, id: string, amount_cents?: number) =>
  who.call('POST', `/offers/${id}/${action}`, { amount_cents });
const stateOf = async (id: string) => {
  const { status, end_reason } = await seller.get(`/offers/${id}`);
  return end_reason ? `${status}: ${end_reason}` : status;
};
const titles = async (who: Trader) => (await who.get('/notifications')).items.map(item => item.title);

test('withdrawing an offer that was accepted unseen keeps the pair', async () => {
  const id = await offer(ann, 2500);
  await act(seller, 'accept', id);
  const { status, body } = await act(ann, 'withdraw?if_status=pending', id);
  expect([status, body.error.message, await stateOf(id)]).toEqual([409, 'This offer was already accepted.', 'accepted']);
  await act(ann, 'withdraw?if_status=accepted', id);
  expect(await stateOf(id)).toBe('withdrawn: given_up');
});

describe('making an offer', () => {
  test('acceptance 4: an offer below half the price is refused, naming the least', async () => {
    const { status, body } = await tryOffer(ann, 1500);
    expect([status, body.error.fields.amount_cents]).toEqual([400, expect.stringContaining('$20')]);
    expect((await tryOffer(ann, 4000)).status).toBe(400);
    expect((await tryOffer(ann, 2000)).body).toMatchObject({ status: 'pending', your_side: 'buyer', other_person: { id: seller.id } });
  });

  test('one offer is pending between a buyer and a pair, whoever wrote it', async () => {
    const first = await offer(ann, 2500);
    expect((await tryOffer(ann, 2600)).body.error.code).toBe('offer_pending');
    await act(seller, 'counter', first, 3000);
    expect((await tryOffer(ann, 2600)).body.error.code).toBe('offer_pending');
  });

  test('not on your own pair, a reserved one or a removed one', async () => {
    expect((await tryOffer(seller, 2500)).status).toBe(403);
    const held = await offer(ann, 2500);
    await act(seller, 'accept', held);
    expect([(await tryOffer(ann, 2600)).body.error.code, (await tryOffer(bob, 2600)).body.error.code]).toEqual([
      'already_reserved',
      'just_sold',
    ]);
    await act(ann, 'withdraw', held);
    await seller.call('DELETE', `/listings/${pair}`);
    expect((await tryOffer(bob, 2600)).status).toBe(410);
  });

  test('ten a day on one pair, counters aside', async () => {
    for (let made = 0; made < 9; made++) await act(ann, 'withdraw', await offer(ann, 2500));
    const counter = await act(seller, 'counter', await offer(ann, 2500), 3500);
    await act(seller, 'decline', (await act(ann, 'counter', counter.body.id, 2600)).body.id);
    expect(await tryOffer(ann, 2500)).toMatchObject({ status: 429, body: { error: { message: expect.stringContaining('10') } } });
    server.clock.advance({ hours: 24 });
    expect((await tryOffer(ann, 2500)).status).toBe(201);
  });
});

describe('answering', () => {
  test('acceptance 5: the seller counters, the buyer accepts and pays the agreed amount', async () => {
    const first = await offer(ann, 3000);
    const counter = await act(seller, 'counter', first, 3500);
    expect(counter).toMatchObject({ status: 201, body: { from_role: 'seller', parent_offer_id: first } });
    await act(ann, 'accept', counter.body.id);
    expect(await ann.get(`/listings/${pair}`)).toMatchObject({
      status: 'reserved',
      standing: { held_for_you: true, offer: { id: counter.body.id, amount_cents: 3500 } },
    });
    const order = await buyPair(server, ann, pair);
    expect(order).toMatchObject({ status: 'paid', item_cents: 3500, charged_cents: 4100 });
    expect(await ann.get(`/listings/${pair}`)).toMatchObject({ status: 'sold', standing: { offer: null, order_id: order.id } });
    expect((await bob.get(`/listings/${pair}`)).standing.order_id).toBeNull();
    server.clock.advance({ hours: 25 });
    expect((await ann.get(`/offers/${first}`)).history).toMatchObject([
      { status: 'countered' },
      { status: 'accepted', order_id: order.id },
    ]);
  });

  test('a counter must move, and a refused one leaves the offer waiting', async () => {
    const first = await offer(ann, 3000);
    expect((await act(seller, 'counter', first, 3000)).status).toBe(400);
    const counter = await act(seller, 'counter', first, 3001);
    expect((await act(ann, 'counter', counter.body.id, 3001)).status).toBe(400);
    expect(await stateOf(counter.body.id)).toBe('pending');
  });

  test('each action is for one side, and a stranger finds nothing', async () => {
    const id = await offer(ann, 3000);
    for (const action of ['accept', 'decline', 'counter']) expect((await act(ann, action, id, 3200)).status).toBe(403);
    expect((await act(seller, 'withdraw', id)).status).toBe(403);
    expect([(await act(bob, 'accept', id)).status, (await bob.call('GET', `/offers/${id}`)).status]).toEqual([404, 404]);
    await act(seller, 'accept', id);
    expect((await act(seller, 'withdraw', id)).status).toBe(409);
  });

  test('an action on an offer that has moved on says what happened', async () => {
    const [anns, bobs] = [await offer(ann, 3000), await offer(bob, 2500)];
    await act(seller, 'accept', anns);
    expect((await act(seller, 'accept', bobs)).body.error).toEqual({
      code: 'offer_moved_on',
      message: 'This offer ended because the pair was reserved for another buyer.',
    });
    expect((await act(seller, 'decline', anns)).body.error.message).toBe('This offer was already accepted.');
  });

  test('each step reaches the other person live', async () => {
    const live = await listen(server, seller);
    try {
      const id = await offer(ann, 3000);
      expect(await live.next('offer')).toEqual({ id, listing_id: pair });
      expect(await live.next('notification')).toMatchObject({ kind: 'offer', target_id: id, title: 'New offer: $30' });
      expect(await titles(ann)).toEqual([]);
    } finally {
      live.close();
    }
  });
});

describe.each([
  ['with the background pass', () => server.runBackground()],
  ['with no background pass', async () => undefined],
])('deadlines %s', (_name, pass) => {
  const wait = async span => {
    server.clock.advance(span);
    await pass();
  };

  test('acceptance 6: an accepted offer that is unpaid for 24 hours frees the pair', async () => {
    const saver = await newTrader(server);
    for (const who of [saver, bob, ann]) await who.call('PUT', `/saves/${pair}`);
    const [anns] = [await offer(ann, 3000), await offer(bob, 2500)];
    await wait({ hours: 20 });
    await act(seller, 'accept', anns);
    await wait({ hours: 23, minutes: 59 });
    expect((await bob.get(`/listings/${pair}`)).status).toBe('reserved');
    await wait({ minutes: 1 });
    expect((await bob.get(`/listings/${pair}`)).status).toBe('active');
    expect(await stateOf(anns)).toBe('expired: unpaid');
    expect(await titles(ann)).toEqual(['Your hold ended', 'Your hold ends soon', 'Your $30 offer was accepted']);
    expect(await titles(bob)).toEqual(['A pair you wanted is available again', 'Your offer ended']);
    expect((await saver.get('/notifications')).items).toMatchObject([
      { title: 'A pair you wanted is available again', kind: 'price_change', target_id: pair },
    ]);
  });

  test('an unanswered offer cannot be accepted after 24 hours', async () => {
    const id = await offer(ann, 3000);
    await wait({ hours: 24 });
    expect((await act(seller, 'accept', id)).status).toBe(409);
    expect((await tryOffer(ann, 3000)).status).toBe(201);
    expect(await stateOf(id)).toBe('expired: unanswered');
  });

  test('a lapsed hold is anyone’s to buy, at the listed price', async () => {
    await act(seller, 'accept', await offer(ann, 3000));
    await wait({ hours: 24 });
    const paid = await bob.call('POST', '/orders', {
      listing_id: pair,
      address_id: bob.address_id,
      listing_version: 1,
      charged_cents: 4600,
    });
    expect(paid.status).toBe(201);
  });
});

describe('what ends pending offers', () => {
  test.each([
    [{ size_value: 9 }, 'expired: pair_changed', 'expired: pair_changed'],
    [{ width: 'wide' }, 'expired: pair_changed', 'expired: pair_changed'],
    [{ brand: 'Vans' }, 'expired: pair_changed', 'expired: pair_changed'],
    [{ condition: 'fair' }, 'expired: pair_changed', 'expired: pair_changed'],
    [{ shipping_cents: 0 }, 'expired: pair_changed', 'expired: pair_changed'],
    [{ price_cents: 3500 }, 'pending', 'expired: price_changed'],
    [{ price_cents: 4001 }, 'expired: price_changed', 'pending'],
    [{ title: 'Navy sneakers', brand: 'NIKE' }, 'pending', 'pending'],
  ])('an edit of %j', async (change, ...states) => {
    const ids = [await offer(ann, 2000), await offer(bob, 3500)];
    await seller.call('PATCH', `/listings/${pair}`, change);
    expect(await Promise.all(ids.map(stateOf))).toEqual(states);
    expect([(await titles(ann)).length, (await titles(bob)).length]).toEqual(states.map(state => (state === 'pending' ? 0 : 1)));
  });

  test('a sale, which the buyer need not be told of', async () => {
    const ids = [await offer(ann, 2000), await offer(bob, 3500)];
    expect((await buyPair(server, ann, pair)).item_cents).toBe(4000);
    expect(await Promise.all(ids.map(stateOf))).toEqual(['expired: sold', 'expired: sold']);
    expect([await titles(ann), await titles(bob)]).toEqual([['Your order is paid'], ['Your offer ended']]);
  });

  test('a removal', async () => {
    const id = await offer(ann, 2000);
    await seller.call('DELETE', `/listings/${pair}`);
    expect(await stateOf(id)).toBe('expired: removed');
    expect((await ann.get('/notifications')).items[0].body).toContain('the seller removed the pair');
  });
});

describe('thresholds', () => {
  const listAutomatic = () => seller.list({ price_cents: 4000, auto_accept_cents: 3500, auto_decline_below_cents: 2500 });
  const answerTo = async (buyer: Trader, cents = 3500, on?: string) => makeOffer(server, buyer, on ?? (await listAutomatic()), cents);

  test('accept at or above one amount, and decline below the other', async () => {
    const answers = [];
    for (const cents of [2499, 2500, 3499, 3500]) answers.push((await answerTo(ann, cents)).status);
    expect(answers).toEqual(['declined', 'pending', 'pending', 'accepted']);
    expect((await seller.get('/offers')).items.filter(item => item.automatic)).toHaveLength(2);
  });

  test('answer a buyer’s counter, and never the seller’s own', async () => {
    const counter = await act(seller, 'counter', (await answerTo(ann, 3000)).id, 3900);
    expect(counter.body.status).toBe('pending');
    expect((await act(ann, 'counter', counter.body.id, 3600)).body.status).toBe('accepted');
  });

  test('pass over a buyer who gave that pair up', async () => {
    const first = await answerTo(ann);
    await act(ann, 'withdraw', first.id);
    expect((await answerTo(ann, 3500, first.listing_id)).status).toBe('pending');
    expect((await answerTo(ann)).status).toBe('accepted');
  });

  test('pass over a buyer who holds three pairs, even asking for them at once', async () => {
    const pairs = await Promise.all([1, 2, 3, 4, 5].map(listAutomatic));
    const answers = await Promise.all(pairs.map(on => answerTo(ann, 3500, on)));
    expect(answers.filter(({ status }) => status === 'accepted')).toHaveLength(3);
  });

  test('pass over a buyer who let two lapse, for 30 days', async () => {
    await answerTo(ann);
    await answerTo(ann);
    server.clock.advance({ days: 1 });
    expect((await answerTo(ann)).status).toBe('pending');
    server.clock.advance({ days: 20 });
    await Promise.all([ann.get('/me'), seller.get('/me')]);
    server.clock.advance({ days: 10 });
    expect((await answerTo(ann)).status).toBe('accepted');
  });
});

describe('lists', () => {
  test('boxes go by the author; those that wait for the viewer come first, across pages', async () => {
    const toPay = await offer(ann, 2000, await seller.list());
    await act(seller, 'accept', toPay);
    const countered = await offer(ann, 2000, await seller.list());
    const counter = (await act(seller, 'counter', countered, 2500)).body.id;
    const waiting = await offer(ann, 2000);
    const incoming = await offer(bob, 2000, await ann.list());
    const declined = await offer(ann, 2000, await seller.list());
    await act(seller, 'decline', declined);

    const all = async (query: string, limit: number, cursor = '') => {
      const page = await ann.get(`/offers?${query}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
      return [...page.items.map(item => item.id), ...(page.next_cursor ? await all(query, limit, page.next_cursor) : [])];
    };
    for (const limit of [1, 2, 3, 24]) expect(await all('', limit)).toEqual([incoming, counter, toPay, waiting, declined, countered]);
    expect(await all('box=sent', 2)).toEqual([toPay, waiting, declined, countered]);
    expect(await all('box=received', 2)).toEqual([incoming, counter]);
    expect(await all('role=buying&latest=true', 2)).toEqual([counter, toPay, waiting, declined]);
    expect(await all(`listing_id=${pair}`, 2)).toEqual([waiting]);
    expect(await ann.get('/offers/waiting')).toEqual({ total: 3, sent: 1, received: 2, buying: 2, selling: 1 });
    for (const cursor of ['nonsense', '1.nonsense']) expect((await ann.call('GET', `/offers?cursor=${cursor}`)).status).toBe(400);
  });

  test('rival offers show to the seller alone, best first', async () => {
    const ids = [await offer(ann, 2500), await offer(bob, 2000), await offer(await newTrader(server), 3000)];
    expect(await seller.get(`/offers/${ids[0]}`)).toMatchObject({ rival_count: 2, rivals: [{ id: ids[2] }, { buyer: { id: bob.id } }] });
    expect((await seller.get(`/listings/${pair}`)).standing.pending_offers).toBe(3);
    expect(JSON.stringify(await ann.get(`/offers/${ids[0]}`))).not.toContain('rival');
    expect((await ann.get(`/listings/${pair}`)).standing).toMatchObject({ pending_offers: 0, offer: { id: ids[0] } });
  });
});
