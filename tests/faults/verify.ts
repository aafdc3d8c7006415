import assert from 'node:assert/strict';
import { sql } from 'drizzle-orm';
import type { TestServer } from '../support/TestServer';
import type { Acknowledged } from './Traffic';

const rowsOf = async (server: TestServer, query: string) =>
  (await server.database.sql.execute<Record<string, string>>(sql.raw(query))).rows;

/** Nothing that was acknowledged is lost, and nothing was made twice. */
export async function verifyWrites(server: TestServer, acknowledged: Acknowledged) {
  for (const table of ['listings', 'offers'] as const) {
    const stored = (await rowsOf(server, `select id from ${table}`)).map(row => row.id);
    assert.deepEqual(stored.sort(), [...acknowledged[table]].sort(), `the ${table} differ from those acknowledged`);
  }
  const orders = new Map((await rowsOf(server, 'select id, listing_id, status from orders')).map(order => [order.listing_id, order]));
  for (const [listing_id, id] of acknowledged.orderOfListing) {
    assert.deepEqual(orders.get(listing_id), { id, listing_id, status: acknowledged.orderStatus.get(id) });
  }
  for (const id of acknowledged.photos) assert.equal((await server.call('GET', `/media/${id}`)).status, 200, `photo ${id} is lost`);
}

// Written apart from `outgrown audit`, so that the two check each other. Each query must find nothing.
const LEFT_OVER = {
  'pairs still held': `select id from listings where status = 'reserved'`,
  'payments still under way': `select id from payment_attempts where status = 'live'`,
  'transfers still owed': `select order_id from transfers where status = 'owed'`,
  'orders neither final nor with support': `select id from orders where status in ('paid', 'shipped', 'delivered')`,
  'pairs sold without an order': `select id from listings l where status = 'sold' and not exists (select from orders where listing_id = l.id)`,
  'charges that differ from the orders': `
    select o.id, c.attempt_id from (select * from provider_charges where status = 'approved' and not refunded) c
    full join (select * from orders where charged_cents > 0 and status not in ('refunded', 'cancelled')) o on o.id = c.attempt_id
    where c.amount_cents is distinct from o.charged_cents`,
  'payouts that differ from the completed orders': `
    select o.id, p.order_id from provider_payouts p full join (select * from orders where status = 'completed') o on o.id = p.order_id
    where p.amount_cents is distinct from o.item_cents + o.shipping_cents`,
};

/** Everyone falls silent for three weeks. */
export async function verifySilence(server: TestServer) {
  for (let day = 0; day < 21; day++) {
    server.clock.advance({ days: 1 });
    await server.runBackground();
  }
  for (const [what, query] of Object.entries(LEFT_OVER)) assert.deepEqual({ [what]: await rowsOf(server, query) }, { [what]: [] });
}
