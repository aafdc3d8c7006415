import { randomUUID } from 'node:crypto';
import { type Member, signUp } from '../../tests/support/accounts';
import { bodyOf } from '../../tests/support/callApi';
import { addPayoutAccount, creditOf, decide, earnCredit, payoutsOf, sale, signUpAgent, toldAbout } from '../../tests/support/orders';
import { uploadPhoto } from '../../tests/support/photos';
import { sentFor } from '../../tests/support/providerBooks';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
let agent: Member;
beforeAll(async () => void (agent = await signUpAgent(server)));
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

describe('filing a claim', () => {
  test('freezes the order, and shows its words and photos to both sides and support only', async () => {
    const { id, buyer, seller, act, read, claim } = await sale(server, 'delivered');
    const photo = await uploadPhoto(server, buyer, 'claim');
    const filed = await claim({ photo_ids: [photo] });

    expect(await read(seller)).toMatchObject({ status: 'claimed', deadline: null, claim: { ...filed, status: 'open' } });
    expect((await act(buyer, 'complete')).status).toBe(409);
    expect((await toldAbout(seller, id)).at(-1)).toBe('The buyer reported a problem');
    const viewers = [buyer, seller, agent, await signUp(server)];
    const answers = await Promise.all(viewers.map(viewer => viewer.call('GET', `/media/${photo}`)));
    expect(answers.map(answer => answer.status)).toEqual([200, 200, 200, 404]);
  });

  test('is for the buyer, once, from shipping to completion', async () => {
    for (const stage of ['paid', 'completed'] as const) expect((await (await sale(server, stage)).report()).status).toBe(409);
    const { id, buyer, seller, report } = await sale(server, 'shipped');
    const body = { order_id: id, reason: 'not_shipped' };
    expect((await seller.call('POST', '/claims', body)).status).toBe(403);
    expect((await agent.call('POST', '/claims', body)).status).toBe(404);

    const send = () => buyer.call('POST', '/claims', body, { 'idempotency-key': 'one-tap' });
    expect(bodyOf(await send(), 201)).toEqual((await send()).body);
    expect((await report()).status).toBe(409);
  });

  test('with bad input names the field and changes nothing', async () => {
    const { id, buyer, seller, read, report } = await sale(server, 'delivered');
    const told = await toldAbout(seller, id);
    const cases = [
      { text: ' ' },
      { text: 'x'.repeat(1001) },
      { photo_ids: Array.from({ length: 5 }, () => randomUUID()) },
      { photo_ids: [await uploadPhoto(server, seller, 'claim')] },
      { photo_ids: [await uploadPhoto(server, buyer, 'listing')] },
    ];
    for (const bad of cases) expect(Object.keys(bodyOf(await report(bad), 400).error.fields)).toEqual(Object.keys(bad));
    expect(await read()).toMatchObject({ status: 'delivered', claim: null });
    expect(await toldAbout(seller, id)).toEqual(told);
  });
});

describe('deciding a claim', () => {
  test('acceptance 9: credit raises the buyer’s balance by the charged amount, and the order is credited', async () => {
    const { id, listing_id, buyer, seller, read, claim } = await sale(server, 'delivered');
    expect(bodyOf(await decide(agent, await claim(), 'credit'), 200)).toMatchObject({ status: 'credit', decided_by: agent.id });
    expect(await creditOf(buyer)).toBe(3600);
    expect((await read()).status).toBe('credited');
    expect(await sentFor(server, id)).toEqual({ refund: 0, payout: 0 });
    expect(await payoutsOf(seller)).toEqual([]);
    expect((await buyer.call('GET', `/listings/${listing_id}`)).body.status).toBe('sold');
  });

  test.each([
    { start: 1000, decision: 'refund', status: 'refunded', refund: 2600, payout: 0, credit: 1000, listing: 'removed' },
    { start: 1000, decision: 'credit', status: 'credited', refund: 0, payout: 0, credit: 3600, listing: 'sold' },
    { start: 1000, decision: 'reject', status: 'completed', refund: 0, payout: 3600, credit: 0, listing: 'sold' },
    { start: 5000, decision: 'refund', status: 'refunded', refund: 0, payout: 0, credit: 5000, listing: 'removed' },
  ])('3,000 + 600 bought with $start of credit, then $decision', async ({ start, decision, status, refund, payout, credit, listing }) => {
    const buyer = await signUp(server);
    await earnCredit(server, buyer, start);
    const { id, listing_id, seller, read, claim } = await sale(server, 'delivered', { buyer });
    await addPayoutAccount(seller);
    const filed = await claim();
    const told = await Promise.all([buyer, seller].map(member => toldAbout(member, id)));
    bodyOf(await decide(agent, filed, decision, { note: 'See the photos' }), 200);

    expect(await read()).toMatchObject({ status, charged_cents: Math.max(0, 3600 - start), claim: { note: 'See the photos' } });
    expect(await sentFor(server, id)).toEqual({ refund, payout });
    expect(await creditOf(buyer)).toBe(credit);
    expect((await seller.call('GET', `/me/listings/${listing_id}`)).body.status).toBe(listing);
    for (const [index, member] of [buyer, seller].entries()) expect(await toldAbout(member, id)).toHaveLength(told[index]!.length + 1);
  });

  test('a rejection needs a note and, if never delivered, the agent’s word on delivery', async () => {
    const filed = await (await sale(server, 'shipped')).claim();
    const refused = async (more: object) => Object.keys(bodyOf(await decide(agent, filed, 'reject', more), 400).error.fields);
    expect(await refused({ note: '  ', delivery_confirmed: true })).toEqual(['note']);
    expect(await refused({ note: 'It arrived' })).toEqual(['delivery_confirmed']);
    const decided = bodyOf(await decide(agent, filed, 'reject', { note: 'It arrived', delivery_confirmed: true }), 200);
    expect(decided).toMatchObject({ status: 'rejected', destination: null, order: { status: 'completed' } });
  });

  test('two agents at once settle it once', async () => {
    const { id, buyer, claim } = await sale(server, 'delivered');
    const [filed, colleague] = [await claim(), await signUpAgent(server)];
    const answers = await Promise.all([decide(agent, filed, 'refund'), decide(colleague, filed, 'credit')]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
    expect((await sentFor(server, id)).refund + (await creditOf(buyer))).toBe(3600);
  });

  test.each(['buyer', 'seller'] as const)('an agent who is the %s cannot', async side => {
    const filed = await (await sale(server, 'delivered', { [side]: agent })).claim();
    expect(bodyOf(await decide(agent, filed, 'refund'), 403).error.code).toBe('own_order');
  });
});

test('the queue holds open claims, oldest first, without the street address', async () => {
  const [newer, older, decided] = [await sale(server, 'shipped'), await sale(server, 'shipped'), await sale(server, 'shipped')];
  await decide(agent, await decided.claim(), 'refund');
  await older.claim();
  await newer.claim();

  const seen = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = bodyOf(await agent.call('GET', `/support/claims?limit=2${cursor && `&cursor=${cursor}`}`), 200);
    seen.push(...page.items);
    cursor = page.next_cursor;
  }
  expect(seen.slice(-2)).toMatchObject([{ order_id: older.id, destination: 'Boston, MA 02134' }, { order_id: newer.id }]);
  expect(seen.map(item => item.order_id)).not.toContain(decided.id);
  expect(JSON.stringify(seen)).not.toMatch(/Elm Street|Ann Lee/);
  expect((await agent.call('GET', `/orders/${older.id}`)).status).toBe(404);
});

test('only the operator makes an agent, and revoking holds at once', async () => {
  const member = await signUp(server);
  const filed = await (await sale(server, 'shipped')).claim();
  const tries = async () => {
    const answers = [member.call('GET', '/support/claims'), member.call('GET', `/support/claims/${filed.id}`), decide(member, filed, '')];
    return (await Promise.all(answers)).map(answer => answer.status);
  };
  await member.call('PATCH', '/me', { is_support: true });
  expect(await tries()).toEqual([403, 403, 403]);
  await server.services.agents.setSupport(` ${member.id.toUpperCase()} `, true);
  expect(await tries()).toEqual([200, 200, 400]);
  await server.services.agents.setSupport(member.id, false);
  expect(await tries()).toEqual([403, 403, 403]);
  for (const unknown of [randomUUID(), member.email])
    await expect(server.services.agents.setSupport(unknown, true)).rejects.toMatchObject({ status: 404 });
});
