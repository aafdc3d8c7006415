import { sql } from 'drizzle-orm';
import { buyPair, makeOffer, purchaseOf } from '../../../tests/support/deals';
import { newTrader, SHIPMENT } from '../../../tests/support/market';
import { earnCredit } from '../../../tests/support/orders';
import { ShakyProvider } from '../../../tests/support/ShakyProvider';
import { useTestServer } from '../../../tests/support/TestServer';
import { AUDIT_CHECKS, type AuditCheck } from '../../repositories/auditChecks';

const provider = new ShakyProvider();
const server = useTestServer({ overrides: provider.overrides });
const ids: Record<string, string> = {};

beforeAll(async () => {
  const [seller, buyer] = await Promise.all([1, 2].map(() => newTrader(server)));
  const buy = async () => (await buyPair(server, buyer, await seller.list())).id;
  const offer = async (accept: boolean) => {
    const made = await makeOffer(server, buyer, await seller.list(), 2000);
    return accept ? (await seller.call('POST', `/offers/${made.id}/accept`)).body : made;
  };
  await seller.call('PUT', '/me/payout-account', { holder_name: 'Sam Lee' });
  await earnCredit(server, buyer, 1000);
  Object.assign(ids, { buyer: buyer.id, seller: seller.id, paid: await buy(), completed: await buy(), cancelled: await buy() });
  await seller.call('POST', `/orders/${ids.cancelled}/cancel`);
  await seller.call('POST', `/orders/${ids.completed}/ship`, SHIPMENT);
  for (const action of ['receive', 'complete']) await buyer.call('POST', `/orders/${ids.completed}/${action}`);
  await server.runBackground();
  const [pending, accepted] = [await offer(false), await offer(true)];
  Object.assign(ids, { pending: pending.id, activePair: pending.listing_id, accepted: accepted.id, heldPair: accepted.listing_id });
  ids.agreed = (await buyPair(server, buyer, (await offer(true)).listing_id)).id;
  provider.fate = 'cut off';
  await buyer.call('POST', '/orders', await purchaseOf(server, buyer, await seller.list()));
  ids.live = provider.drafts.at(-1).attempt_id;
});

const fill = (text: string) => text.replace(/:(\w+)/g, (_match, name) => `'${ids[name]}'`);
const pairOf = (order: string) => `(select listing_id from orders where id = :${order})`;
const UNGUARD_LEDGER = 'alter table ledger_lines disable trigger user';

const DAMAGE: [check: AuditCheck, names: string, ...statements: string[]][] = [
  [
    'one_order_a_pair',
    'paid',
    'alter table orders drop constraint orders_listing_id_unique',
    `update orders set listing_id = ${pairOf('paid')} where id = :completed`,
  ],
  ['sold_means_ordered', 'paid', `update listings set status = 'active' where id = ${pairOf('paid')}`],
  ['sold_means_ordered', 'activePair', "update listings set status = 'sold' where id = :activePair"],
  ['one_holder', 'activePair', "update listings set status = 'reserved', reserved_by = :buyer where id = :activePair"],
  ['one_holder', 'heldPair', "update listings set status = 'active', reserved_by = null where id = :heldPair"],
  ['one_holder', 'heldPair', 'update listings set reserved_by = :seller where id = :heldPair'],
  ['offers_follow_the_pair', 'pending', "update listings set status = 'removed' where id = :activePair"],
  ['offers_follow_the_pair', 'agreed', 'update offers set amount_cents = 2100 where order_id = :agreed'],
  ['order_adds_up', 'paid', 'alter table orders drop constraint order_adds_up', 'update orders set item_cents = 1 where id = :paid'],
  ['order_has_attempt', 'paid', 'delete from orders where id = :paid'],
  ['entries_balance', 'paid', UNGUARD_LEDGER, "delete from ledger_lines where subject_id = :paid and account = 'provider'"],
  ['credit_equals_ledger', 'buyer', 'update users set credit_cents = 1 where id = :buyer'],
  ['ledger_follows_state', 'paid', "update orders set status = 'completed', due_at = null where id = :paid"],
  ['ledger_follows_state', 'completed', "update orders set status = 'credited' where id = :completed"],
  [
    'ledger_follows_state',
    'completed',
    UNGUARD_LEDGER,
    "update ledger_lines set amount_cents = amount_cents * 9 / 10 where subject_id = :completed and entry <> 'charge'",
  ],
  [
    'ledger_follows_state',
    'paid',
    UNGUARD_LEDGER,
    "update ledger_lines set user_id = :seller where subject_id = :paid and account = 'credit'",
  ],
  ['transfers_follow_state', 'cancelled', 'delete from transfers where order_id = :cancelled'],
  ['transfers_follow_state', 'completed', 'update transfers set user_id = :buyer where order_id = :completed'],
  ['charges_accounted_for', 'paid', 'delete from provider_charges where attempt_id = :paid'],
  ['charges_accounted_for', 'paid', 'update provider_charges set amount_cents = 1 where attempt_id = :paid'],
  ['charges_accounted_for', 'paid', 'update provider_charges set refunded = true where attempt_id = :paid'],
  ['charges_accounted_for', 'cancelled', 'update provider_charges set refunded = false where attempt_id = :cancelled'],
  ['charges_accounted_for', 'buyer', "insert into provider_charges values (:buyer, 100, 'approved', false)"],
  ['charges_accounted_for', 'live', "update payment_attempts set status = 'abandoned', check_at = null where id = :live"],
  ['payouts_accounted_for', 'completed', 'delete from provider_payouts'],
  ['payouts_accounted_for', 'paid', "insert into provider_payouts values (:paid, 'account', 3600)"],
  ['nothing_is_stranded', 'paid', 'update orders set due_at = null where id = :paid'],
  ['nothing_is_stranded', 'paid', "update orders set status = 'claimed', due_at = null where id = :paid"],
  ['nothing_is_stranded', 'accepted', 'alter table offers drop constraint open_offer_is_due', 'update offers set due_at = null'],
  ['nothing_is_stranded', 'live', 'update payment_attempts set check_at = null'],
  ['nothing_is_stranded', 'cancelled', "update transfers set status = 'owed' where order_id = :cancelled"],
];

test('sound records pass', async () => {
  expect(await server.services.audit.run()).toEqual([]);
});

test('every check has damage that it must find', () => {
  expect(new Set(DAMAGE.map(([check]) => check))).toEqual(new Set(Object.keys(AUDIT_CHECKS)));
});

test.each(DAMAGE)('%s names the %s record (case %#)', async (check, names, ...statements) => {
  const rollBack = new Error('undo the damage');
  let found;
  const damaged = server.database.run(async () => {
    for (const statement of statements) await server.database.sql.execute(sql.raw(fill(statement)));
    found = await server.services.audit.run();
    throw rollBack;
  });
  await expect(damaged).rejects.toBe(rollBack);
  expect(found).toContainEqual({ check, message: expect.stringContaining(ids[names]) });
});

test.each(['update ledger_lines set amount_cents = 0', 'delete from ledger_lines'])('the database refuses to %s', async statement => {
  await expect(server.database.sql.execute(sql.raw(statement))).rejects.toMatchObject({ cause: { message: 'The ledger is append-only' } });
});
