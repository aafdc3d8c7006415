import { signUp } from '../../tests/support/accounts';
import { bodyOf } from '../../tests/support/callApi';
import { addPayoutAccount, payoutsOf, sale } from '../../tests/support/orders';
import { sentFor } from '../../tests/support/providerBooks';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
afterEach(async () => expect(await server.services.audit.run()).toEqual([]));

test('acceptance 10: a completed order of 3,000 + 600 pays the seller exactly 3,600', async () => {
  const seller = await signUp(server);
  await addPayoutAccount(seller);
  const { id, buyer, read } = await sale(server, 'completed', { seller, pair: { price_cents: 3000, shipping_cents: 600 } });

  expect(await sentFor(server, id)).toEqual({ refund: 0, payout: 3600 });
  expect(await payoutsOf(seller)).toMatchObject([{ order_id: id, amount_cents: 3600, status: 'sent', title: 'Blue sneakers' }]);
  expect(await payoutsOf(buyer)).toEqual([]);
  expect([(await read(seller)).transfer_status, (await read(buyer)).transfer_status]).toEqual(['sent', null]);
});

test('a seller with no payout account is owed the money until they add one', async () => {
  const { id, buyer, seller } = await sale(server, 'completed');
  await sale(server, 'shipped', { buyer, seller, pair: { price_cents: 1000, shipping_cents: 0 } });
  const account = async () => bodyOf(await seller.call('GET', '/me/payout-account'), 200);

  expect((await sentFor(server, id)).payout).toBe(0);
  expect(await account()).toEqual({ payout_account_id: null, held_cents: 1000, owed_cents: 3600, sent_cents: 0, test_payment: true });
  const { payout_account_id } = await addPayoutAccount(seller);
  expect((await sentFor(server, id)).payout).toBe(3600);
  expect(await account()).toMatchObject({ payout_account_id, held_cents: 1000, owed_cents: 0, sent_cents: 3600 });
  expect((await seller.call('GET', '/me')).body.payout_account_id).toEqual(expect.any(String));
});

test.each(['', ' ', 'x'.repeat(81), 'Sam 0210 0002 1'])('%j is refused as an account holder', async holder_name => {
  const seller = await signUp(server);
  expect(bodyOf(await seller.call('PUT', '/me/payout-account', { holder_name }), 400).error.fields).toHaveProperty('holder_name');
});
