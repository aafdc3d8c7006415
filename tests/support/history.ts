import { addAddress, signUp } from './accounts';
import { bodyOf, type Reachable } from './callApi';
import { buyPair, listPair, makeOffer } from './deals';
import { uploadPhoto } from './photos';

/** A small marketplace with a record of every kind: a completed sale whose payout is owed, an open claim, an open offer, a save and an alert. */
export async function makeHistory(server: Reachable) {
  const seller = await signUp(server, { name: 'Sam' });
  const buyer = await signUp(server, { name: 'Zoë "Z" O\'Neil' });
  const address = await addAddress(server, buyer);
  const alert = bodyOf(
    await buyer.call('POST', '/size-alerts', { label: 'Maya', size_system: 'toddler', size_value: 8, width: 'any' }),
    201
  );

  const deliver = async () => {
    const order = await buyPair(server, buyer, (await listPair(server, seller)).id);
    bodyOf(await seller.call('POST', `/orders/${order.id}/ship`, { carrier: 'usps', tracking: '9400111201080805483016' }), 200);
    return bodyOf(await buyer.call('POST', `/orders/${order.id}/receive`), 200);
  };
  const completed = await deliver();
  bodyOf(await buyer.call('POST', `/orders/${completed.id}/complete`), 200);
  bodyOf(await buyer.call('POST', `/orders/${completed.id}/review`, { stars: 5 }), 200);

  const claimed = await deliver();
  const photo_ids = [await uploadPhoto(server, buyer, 'claim')];
  const claim = bodyOf(
    await buyer.call('POST', '/claims', { order_id: claimed.id, reason: 'not_as_described', text: 'Split\nsoles \\ 👟', photo_ids }),
    201
  );

  const listing = await listPair(server, seller, { title: '<b>"x"</b> 100% & _' });
  const offer = await makeOffer(server, buyer, listing.id, 2000);
  bodyOf(await buyer.call('PUT', `/saves/${listing.id}`), 204);
  return { seller, buyer, address, alert, completed, claimed, claim, listing, offer };
}
