import { eq } from 'drizzle-orm';
import { providerCharges, providerPayouts } from '../../server/database/schema/localProvider';
import type { TestServer } from './TestServer';

/** What the payment provider's own books say it sent for an order, once all that is owed has had its turn. */
export async function sentFor(server: TestServer, orderId: string) {
  await server.runBackground();
  const [charge] = await server.database.sql.select().from(providerCharges).where(eq(providerCharges.attempt_id, orderId));
  const [payout] = await server.database.sql.select().from(providerPayouts).where(eq(providerPayouts.order_id, orderId));
  return { refund: charge?.refunded ? charge.amount_cents : 0, payout: payout?.amount_cents ?? 0 };
}
