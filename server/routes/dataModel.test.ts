import { addAddress, signUp } from '../../tests/support/accounts';
import { listPair, makeOffer } from '../../tests/support/deals';
import { sale } from '../../tests/support/orders';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();

// Outside programs read these names. A user's sign-in subject and push token are stored and never served.
const FIELDS = {
  user: 'id display_name avatar_url is_support credit_cents payout_account_id rating_avg rating_count created_at',
  address: 'id user_id name line1 line2 city region postal_code country is_default',
  sizeAlert: 'id user_id label size_system size_value width brand enabled',
  listing:
    'id seller_id title brand size_system size_value width condition description price_cents shipping_cents photo_ids status created_at updated_at',
  offer: 'id listing_id buyer_id amount_cents parent_offer_id from_role status expires_at',
  order:
    'id listing_id buyer_id seller_id item_cents shipping_cents credit_used_cents charged_cents payment_ref ship_to carrier tracking status ship_by delivered_at claim_until',
  claim: 'id order_id reason text photo_ids status decided_by note',
  notification: 'id user_id kind target_id read created_at',
};

test('every record is served with the fields of the data model', async () => {
  const { buyer, read, claim } = await sale(server, 'shipped');
  const listing = await listPair(server, await signUp(server));
  const records = {
    user: (await buyer.call('GET', '/me')).body,
    address: await addAddress(server, buyer),
    sizeAlert: (await buyer.call('POST', '/size-alerts', { size_system: 'toddler', size_value: 8 })).body,
    listing,
    offer: await makeOffer(server, buyer, listing.id, 2000),
    order: await read(),
    claim: await claim(),
    notification: (await buyer.call('GET', '/notifications')).body.items[0],
  };
  const missing = Object.entries(FIELDS).flatMap(([name, fields]) =>
    fields.split(' ').flatMap(field => (field in records[name] ? [] : `${name}.${field}`))
  );
  expect(missing).toEqual([]);
});
