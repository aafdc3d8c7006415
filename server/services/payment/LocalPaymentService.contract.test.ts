import { type SQL, sql } from 'drizzle-orm';
import { describePaymentService } from '../../../tests/contracts/paymentService';
import { useTestServer } from '../../../tests/support/TestServer';
import { LocalProviderRepository } from '../../repositories/LocalProviderRepository';
import { LocalPaymentService } from './LocalPaymentService';

const server = useTestServer();

async function totalCents(from: SQL) {
  const { rows } = await server.database.sql.execute<{ cents: number }>(sql`select coalesce(sum(amount_cents), 0) as cents from ${from}`);
  return rows[0]!.cents;
}

describePaymentService('The local provider', {
  connect: () => new LocalPaymentService(new LocalProviderRepository(server.database)),
  declinedCents: 6666,
  netChargedCents: id => totalCents(sql`provider_charges where attempt_id = ${id} and status = 'approved' and not refunded`),
  paidOutCents: id => totalCents(sql`provider_payouts where order_id = ${id}`),
});
