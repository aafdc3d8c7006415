import { addAddress } from '../../tests/support/accounts';
import { buyPair, makeOffer, purchaseOf } from '../../tests/support/deals';
import { chargesFor, newTrader, SHIPMENT, type Trader } from '../../tests/support/market';
import { earnCredit } from '../../tests/support/orders';
import { type Fate, ShakyProvider } from '../../tests/support/ShakyProvider';
import { useTestServer } from '../../tests/support/TestServer';

const provider = new ShakyProvider();
const server = useTestServer({ overrides: provider.overrides });
let seller: Trader, ann: Trader, bob: Trader, pair: string;

beforeEach(async () => {
  provider.reset();
  [seller, ann, bob] = await Promise.all([newTrader(server), newTrader(server), newTrader(server)]);
  pair = await seller.list();
});
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

const pay = async (buyer: Trader, body?: object) => buyer.call('POST', '/orders', body ?? (await purchaseOf(server, buyer, pair)));
const giveCredit = (cents: number) => earnCredit(server, ann, cents);
const credit = async () => (await ann.get('/me')).credit_cents;
const pairStatus = async () => (await seller.get(`/me/listings/${pair}`)).status;
const result = () => ann.get(`/listings/${pair}/payment`);
const charges = () => chargesFor(server, pair);
const charged = (amount_cents: number, refunded = false) => [{ amount_cents, refunded }];
async function reserve(cents = 2000) {
  const { id } = await makeOffer(server, ann, pair, cents);
  await seller.call('POST', `/offers/${id}/accept`);
  return id;
}
async function passAfter(span) {
  server.clock.advance(span);
  await server.runBackground();
}

describe('buying', () => {
  test('the order keeps the pair and the address as they were, and the seller is told', async () => {
    expect(await ann.get(`/listings/${pair}/quote`)).toMatchObject({ offer_id: null, charged_cents: 3600, test_payments: true });
    const order = await buyPair(server, ann, pair);
    expect(await seller.get(`/orders/${order.id}`)).toMatchObject({
      listing: { title: 'Blue sneakers' },
      ship_to: { postal_code: '02134' },
    });
    expect((await seller.get('/notifications')).items).toMatchObject([{ kind: 'order', target_id: order.id }]);
  });

  test('acceptance 7: of two buyers at once, one gets the order and the other "just sold"', async () => {
    const bodies = [await purchaseOf(server, ann, pair), await purchaseOf(server, bob, pair)];
    const answers = await Promise.all([pay(ann, bodies[0]), pay(bob, bodies[1])]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(answers.find(({ status }) => status === 409).body.error).toEqual({ code: 'just_sold', message: 'This pair was just sold' });
    expect(await charges()).toEqual(charged(3600));
  });

  test('a double tap, or a repeat after a restart, gives the same order and one charge', async () => {
    const body = await purchaseOf(server, ann, pair);
    const answers = await Promise.all([pay(ann, body), pay(ann, body)]);
    await server.restart();
    answers.push(await pay(ann, body));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(new Set(answers.map(answer => answer.body.id)).size).toBe(1);
    expect(await charges()).toEqual(charged(3600));
    expect((await ann.call('GET', `/listings/${pair}/quote`)).body.error).toMatchObject({
      code: 'just_sold',
      order_id: answers[0].body.id,
    });
    expect((await bob.call('GET', `/listings/${pair}/quote`)).body.error.order_id).toBeUndefined();
  });

  test.each([{ price_cents: 2000 }, { shipping_cents: 700 }, { size_value: 9 }, { price_cents: 3100, shipping_cents: 500 }])(
    'an edit of %j while Checkout is open charges nothing',
    async change => {
      const body = await purchaseOf(server, ann, pair);
      await seller.call('PATCH', `/listings/${pair}`, change);
      expect(await pay(ann, body)).toMatchObject({ status: 409, body: { error: { code: 'quote_changed' } } });
      expect(provider.drafts).toEqual([]);
      expect((await ann.get(`/listings/${pair}/quote`)).pair).toMatchObject(change);
    }
  );

  test('not at a price of your own, to another’s address, or from yourself', async () => {
    const body = await purchaseOf(server, ann, pair);
    const answers = [
      await pay(ann, { ...body, charged_cents: 1 }),
      await pay(ann, { ...body, address_id: bob.address_id }),
      await pay(seller, body),
    ];
    expect(answers.map(({ status }) => status)).toEqual([409, 404, 403]);
    expect([provider.drafts, await pairStatus()]).toEqual([[], 'active']);
  });

  test('a decline shows the provider’s message and does not block the next try', async () => {
    await seller.call('PATCH', `/listings/${pair}`, { price_cents: 6066 });
    expect(await pay(ann)).toMatchObject({
      status: 402,
      body: { error: { code: 'payment_declined', message: expect.stringContaining('declined') } },
    });
    expect(await result()).toMatchObject({ status: 'declined', order_id: null });
    await seller.call('PATCH', `/listings/${pair}`, { price_cents: 6000 });
    expect((await pay(ann)).status).toBe(201);
    expect(await charges()).toEqual(charged(6600));
  });

  test('a decline frees the credit and keeps a reservation', async () => {
    await giveCredit(1000);
    await reserve();
    provider.fate = 'decline';
    expect((await pay(ann)).body.error.message).toBe('Your bank said no.');
    expect([await credit(), await pairStatus()]).toEqual([1000, 'reserved']);
    expect((await bob.call('GET', `/listings/${pair}/quote`)).body.error.code).toBe('just_sold');
  });

  test('while a payment is under way, nothing takes the pair from under it', async () => {
    const rival = await makeOffer(server, bob, pair, 2000);
    let refusals;
    provider.beforeCharge = async () => {
      refusals = await Promise.all([
        seller.call('POST', `/offers/${rival.id}/accept`),
        seller.call('PATCH', `/listings/${pair}`, { price_cents: 900 }),
        seller.call('DELETE', `/listings/${pair}`),
        seller.call('DELETE', '/me'),
        ann.call('DELETE', '/me'),
      ]);
    };
    expect((await pay(ann)).status).toBe(201);
    expect(refusals.map(({ status }) => status)).toEqual([409, 409, 409, 409, 409]);
  });

  test.each([
    ['fine', 201, 'accepted', 'sold'],
    ['decline', 402, 'expired', 'active'],
  ])('a payment that starts a second before the hold ends, and is %s', async (fate, ...expected) => {
    const id = await reserve();
    server.clock.advance({ hours: 24, seconds: -1 });
    Object.assign(provider, { fate, beforeCharge: () => passAfter({ seconds: 3 }) });
    expect([(await pay(ann)).status, (await ann.get(`/offers/${id}`)).status, await pairStatus()]).toEqual(expected);
  });

  test('a payment that starts after the hold has ended is not charged', async () => {
    await reserve();
    const body = await purchaseOf(server, ann, pair);
    server.clock.advance({ hours: 24 });
    expect([(await pay(ann, body)).body.error.code, provider.drafts]).toEqual(['quote_changed', []]);
  });
});

describe('credit', () => {
  test('goes first, and the card pays the rest', async () => {
    await giveCredit(1000);
    expect(await buyPair(server, ann, pair)).toMatchObject({ credit_used_cents: 1000, charged_cents: 2600 });
    expect([await credit(), await charges()]).toEqual([0, charged(2600)]);
  });

  test('that covers the order makes no provider call', async () => {
    await giveCredit(5000);
    provider.reset();
    expect(await buyPair(server, ann, pair)).toMatchObject({ status: 'paid', charged_cents: 0, payment_ref: null });
    expect([await credit(), provider.drafts]).toEqual([1400, []]);
  });

  test('is spent once by two checkouts at once', async () => {
    await giveCredit(1000);
    const bodies = [await purchaseOf(server, ann, pair), await purchaseOf(server, ann, await seller.list())];
    const answers = await Promise.all(bodies.map(body => pay(ann, body)));
    expect(answers.map(({ body }) => body.credit_used_cents ?? body.error.code).sort()).toEqual([1000, 'quote_changed']);
    expect(await credit()).toBe(0);
  });
});

describe('a provider that does not answer', () => {
  async function payInVain(fate: Fate) {
    provider.fate = fate;
    expect(await pay(ann)).toMatchObject({ status: 503, body: { error: { code: 'payment_pending' } } });
    provider.fate = 'fine';
  }

  test('is asked, and its charge becomes the order', async () => {
    expect((await result()).status).toBe('none');
    provider.fate = 'reply lost';
    expect((await pay(ann)).status).toBe(201);
  });

  test('keeps the pair held for as long as it cannot be asked', async () => {
    await payInVain('cut off');
    await passAfter({ days: 2 });
    expect([await pairStatus(), (await result()).status]).toEqual(['reserved', 'pending']);
    provider.down = false;
    await passAfter({ minutes: 1 });
    expect([await pairStatus(), await charges()]).toEqual(['sold', charged(3600)]);
  });

  test('gives the true result to an app that comes back and asks', async () => {
    await payInVain('cut off');
    provider.down = false;
    expect(await result()).toMatchObject({ status: 'paid', order_id: expect.any(String) });
    expect(provider.drafts).toHaveLength(1);
  });

  test.each<Fate>(['cut off', 'never arrives'])('is resumed by a repeat straight after a crash (%s)', async fate => {
    await giveCredit(1000);
    await payInVain(fate);
    await server.restart();
    provider.down = false;
    expect(await ann.get(`/listings/${pair}/quote`)).toMatchObject({ paying: true, credit_used_cents: 1000, charged_cents: 2600 });
    const moved = await addAddress(server, ann, { city: 'Salem' });
    const again = await pay(ann, { ...(await purchaseOf(server, ann, pair)), address_id: moved.id });
    expect(again).toMatchObject({ status: 200, body: { ship_to: { city: 'Salem' } } });
    expect(await charges()).toEqual(charged(2600));
  });

  test.each([0, 10])('has a charge refunded that comes %i days after the pair and the credit were let go', async days => {
    await giveCredit(1000);
    await payInVain('late');
    await passAfter({ seconds: 5 });
    expect([await pairStatus(), await credit()]).toEqual(['reserved', 0]);
    await passAfter({ seconds: 20 });
    expect([await pairStatus(), await credit(), (await result()).status]).toEqual(['active', 1000, 'failed']);
    await passAfter({ days });
    await buyPair(server, bob, pair);
    await provider.deliverLate();
    await passAfter({ days: 1 + days / 4 });
    expect(await charges()).toEqual([...charged(2600, true), ...charged(3600)]);
    const told = { title: 'We’re refunding $26', kind: 'price_change', target_id: pair };
    expect((await ann.get('/notifications')).items[0]).toMatchObject(told);
  });

  test('holds the pair for an hour while it is undecided', async () => {
    provider.undecided = true;
    await payInVain('fine');
    await passAfter({ minutes: 59 });
    expect(await pairStatus()).toBe('reserved');
    await passAfter({ minutes: 2 });
    expect(await pairStatus()).toBe('active');
  });
});

describe('refunds and payouts', () => {
  const payouts = async () => (await seller.get('/me/payouts')).items;

  test('a refund stays owed until it is confirmed, and returns each part to where it came from', async () => {
    await giveCredit(1000);
    const { id } = await buyPair(server, ann, pair);
    await seller.call('POST', `/orders/${id}/cancel`);
    provider.down = true;
    await server.runBackground();
    expect([await credit(), await charges(), (await ann.get(`/orders/${id}`)).transfer_status]).toEqual([1000, charged(2600), 'owed']);
    expect((await ann.call('DELETE', '/me?forfeit_credit=true')).status).toBe(409);
    provider.down = false;
    await passAfter({ seconds: 5 });
    expect([await charges(), (await ann.get(`/orders/${id}`)).transfer_status]).toEqual([charged(2600, true), 'sent']);
  });

  test('a payout waits for an account, and survives a lost confirmation', async () => {
    const { id } = await buyPair(server, ann, pair);
    await seller.call('POST', `/orders/${id}/ship`, SHIPMENT);
    for (const action of ['receive', 'complete']) await ann.call('POST', `/orders/${id}/${action}`);
    await passAfter({ days: 1 });
    expect(await payouts()).toMatchObject([{ amount_cents: 3600, status: 'owed' }]);
    provider.losesConfirmations = true;
    await seller.call('PUT', '/me/payout-account', { holder_name: 'Sam Lee' });
    await server.runBackground();
    expect(await payouts()).toMatchObject([{ status: 'owed' }]);
    provider.losesConfirmations = false;
    await passAfter({ seconds: 5 });
    expect(await payouts()).toMatchObject([{ amount_cents: 3600, status: 'sent' }]);
  });
});

describe('deleting an account', () => {
  test('frees the pair that its buyer held, and gives up credit through the ledger', async () => {
    await giveCredit(1000);
    const id = await reserve();
    expect((await ann.call('DELETE', '/me?forfeit_credit=true')).status).toBe(204);
    expect([await pairStatus(), (await seller.get(`/offers/${id}`)).end_reason]).toEqual(['active', 'account_closed']);
  });

  test('removes its seller’s pairs, and tells those who held or wanted them', async () => {
    const offers = [
      [ann, await reserve()],
      [bob, (await makeOffer(server, bob, await seller.list(), 2000)).id],
    ] as const;
    expect((await seller.call('DELETE', '/me')).status).toBe(204);
    for (const [buyer, id] of offers) {
      expect(await buyer.get(`/offers/${id}`)).toMatchObject({ status: 'expired', pair: { status: 'removed' } });
      expect((await buyer.get('/notifications')).items[0]).toMatchObject({ target_id: id, title: 'An offer ended' });
    }
  });
});
