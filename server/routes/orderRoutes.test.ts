import { signUp } from '../../tests/support/accounts';
import { bodyOf } from '../../tests/support/callApi';
import { addPayoutAccount, PARCEL, payoutsOf, sale, toldAbout } from '../../tests/support/orders';
import { sentFor } from '../../tests/support/providerBooks';
import { listen } from '../../tests/support/sockets';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

test('an order goes from paid to completed, and the other side hears of each step', async () => {
  const { id, buyer, seller, act, read } = await sale(server);
  const live = await listen(server, buyer);

  expect(bodyOf(await act(seller, 'ship', PARCEL), 200)).toMatchObject({ status: 'shipped', ...PARCEL });
  expect(await live.next('order')).toEqual({ id });
  live.close();
  const delivered = bodyOf(await act(buyer, 'receive'), 200);
  expect(Date.parse(delivered.claim_until) - Date.parse(delivered.delivered_at)).toBe(3 * 86_400_000);
  expect(await payoutsOf(seller)).toEqual([]);
  bodyOf(await act(buyer, 'complete'), 200);

  expect((await read()).timeline.map(step => step.status)).toEqual(['paid', 'shipped', 'delivered', 'completed']);
  expect((await toldAbout(buyer, id)).at(-1)).toBe('Your pair has shipped');
  expect((await toldAbout(seller, id)).slice(-2)).toEqual(['Your pair arrived', 'You earned $36']);
});

test('confirming receipt twice neither releases the payment nor restarts the days', async () => {
  const { buyer, act, read } = await sale(server, 'delivered');
  const before = await read();
  server.clock.advance({ days: 1 });
  expect(bodyOf(await act(buyer, 'receive'), 200)).toEqual(before);
});

test('each list holds its own side, newest first, a page at a time', async () => {
  const first = await sale(server);
  const second = await sale(server, 'paid', { buyer: first.buyer, seller: first.seller });
  const sold = await sale(server, 'paid', { buyer: first.seller, seller: first.buyer });
  const page = async (query: string) => bodyOf(await first.buyer.call('GET', `/orders?${query}`), 200);

  const top = await page('role=buying&limit=1');
  expect(top.items).toMatchObject([{ id: second.id, seller: { display_name: 'Sam' }, listing: { title: 'Blue sneakers' } }]);
  expect(await page(`role=buying&limit=1&cursor=${top.next_cursor}`)).toMatchObject({ items: [{ id: first.id }], next_cursor: null });
  expect((await page('role=selling')).items).toMatchObject([{ id: sold.id }]);
  expect((await page('')).items).toHaveLength(3);
});

test('the seller sees the address until the order is final', async () => {
  const { buyer, seller, act, read } = await sale(server, 'delivered');
  expect((await read(seller)).ship_to).toMatchObject({ postal_code: '02134' });
  await act(buyer, 'complete');
  expect((await read(seller)).ship_to).toBeNull();
  expect((await seller.call('GET', '/orders?role=selling')).body.items[0].ship_to).toBeNull();
  expect((await read(buyer)).ship_to).not.toBeNull();
});

test.each([
  ['paid', ['receive', 'complete', 'review']],
  ['shipped', ['cancel', 'complete', 'review']],
  ['delivered', ['ship', 'cancel', 'review']],
  ['completed', ['ship', 'cancel', 'receive', 'complete']],
] as const)('a %s order refuses %j, the wrong side and strangers', async (stage, actions) => {
  const { buyer, seller, act, read } = await sale(server, stage);
  const stranger = await signUp(server);
  const before = await read();
  for (const action of actions) {
    const [right, wrong] = action === 'ship' || action === 'cancel' ? [seller, buyer] : [buyer, seller];
    const statuses = [];
    for (const member of [right, wrong, stranger]) statuses.push((await act(member, action, { ...PARCEL, stars: 5 })).status);
    expect([action, ...statuses]).toEqual([action, 409, 403, 404]);
  }
  expect(await read()).toEqual(before);
});

test('a seller’s cancellation refunds the buyer and removes the listing', async () => {
  const { id, listing_id, buyer, seller, act, read } = await sale(server);
  expect(bodyOf(await act(seller, 'cancel'), 200).status).toBe('cancelled');
  expect((await read()).transfer_status).toBe('owed');
  expect(await sentFor(server, id)).toEqual({ refund: 3600, payout: 0 });
  expect((await read()).transfer_status).toBe('sent');
  expect((await buyer.call('GET', `/listings/${listing_id}`)).status).toBe(410);
  expect((await toldAbout(buyer, id)).at(-1)).toBe('The seller cancelled your order');
});

describe('tracking', () => {
  test.each([
    ['usps', ' 9400 1112 0108 0805 4830 16 ', '9400111201080805483016'],
    ['ups', '1z5r89390357567127', '1Z5R89390357567127'],
    ['other', 'zz 123456', 'ZZ123456'],
  ])('a pasted %s number is stored clean', async (carrier, tracking, stored) => {
    const { read } = await sale(server, 'shipped', { parcel: { carrier, tracking } });
    expect(await read()).toMatchObject({ carrier, tracking: stored });
  });

  test('words are refused even when confirmed, and the order stays paid', async () => {
    const { seller, act, read } = await sale(server);
    for (const carrier of ['usps', 'other']) {
      const { error } = bodyOf(await act(seller, 'ship', { carrier, tracking: 'will ship monday', confirm_unrecognised: true }), 400);
      expect(error.fields.tracking).toMatch(/at least 6 digits/);
    }
    expect((await read()).status).toBe('paid');
  });

  test('a typo or the wrong carrier needs the seller’s confirmation', async () => {
    const { seller, act } = await sale(server);
    const typo = { carrier: 'usps', tracking: '9400111201080805483017' };
    expect(bodyOf(await act(seller, 'ship', typo), 400).error).toMatchObject({ code: 'tracking_unrecognised' });
    expect(bodyOf(await act(seller, 'ship', { ...PARCEL, carrier: 'ups' }), 400).error.message).toMatch(/looks like a USPS number/);
    expect(bodyOf(await act(seller, 'ship', { ...typo, confirm_unrecognised: true }), 200)).toMatchObject(typo);
  });

  test('a correction moves no deadline, and a repeat tells no one', async () => {
    const { id, buyer, seller, act, read } = await sale(server, 'shipped');
    const before = await read();
    const corrected = { carrier: 'ups', tracking: '1Z5R89390357567127' };
    server.clock.advance({ days: 2 });
    bodyOf(await act(seller, 'ship', corrected), 200);
    bodyOf(await act(seller, 'ship', corrected), 200);
    expect(await read()).toEqual({ ...before, ...corrected });
    expect((await toldAbout(buyer, id)).slice(-2)).toEqual(['Your pair has shipped', 'New tracking number']);
  });
});

test('each completed order rates its seller once', async () => {
  const { buyer, seller, act, read } = await sale(server, 'completed');
  for (const stars of [0, 6, 4.5, '5']) expect((await act(buyer, 'review', { stars })).status).toBe(400);
  const twice = await Promise.all([act(buyer, 'review', { stars: 5 }), act(buyer, 'review', { stars: 5 })]);
  expect(twice.map(answer => answer.status).sort()).toEqual([200, 409]);
  for (const stars of [4, 4]) await (await sale(server, 'completed', { buyer, seller })).act(buyer, 'review', { stars });
  expect(await read(seller)).toMatchObject({ stars: 5, seller: { rating_count: 3, rating_avg: expect.closeTo(13 / 3, 10) } });
});

describe('two actions at once', () => {
  const winners = (answers: { status: number }[]) => answers.map(answer => answer.status < 300 || answer.status).sort();

  test('releasing and claiming: the money is paid or frozen, never both', async () => {
    const { id, buyer, seller, act, read, report } = await sale(server, 'delivered');
    await addPayoutAccount(seller);
    expect(winners(await Promise.all([act(buyer, 'complete'), report(), act(buyer, 'complete')]))).toEqual([409, 409, true]);
    expect(await sentFor(server, id)).toEqual({ refund: 0, payout: (await read()).claim ? 0 : 3600 });
  });

  test('shipping and cancelling: one wins', async () => {
    const { id, seller, act, read } = await sale(server);
    expect(winners(await Promise.all([act(seller, 'ship', PARCEL), act(seller, 'cancel')]))).toEqual([409, true]);
    expect((await sentFor(server, id)).refund).toBe((await read()).tracking ? 0 : 3600);
  });
});
