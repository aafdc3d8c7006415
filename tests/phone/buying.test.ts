import { Platform } from 'react-native';
import { device, outside } from './support/device';
import { launchAs, type Phone } from './support/phone';

const { server, signUp, addAddress, listPair } = outside;

async function pay(phone: Phone, amount: string) {
  await phone.tap(`Continue to pay ${amount}`);
  await phone.tap(`Pay ${amount}`);
  await phone.find('heading', 'Order');
}

test('a parent picks a size, opens a pair, adds an address and pays', async () => {
  const [seller, buyer] = [await signUp(server), await signUp(server)];
  await listPair(server, seller, { title: 'Tiny trainers', size_system: 'toddler', size_value: 2 });
  await listPair(server, seller, { title: 'School shoes', size_system: 'little_kid', size_value: 2 });
  const phone = launchAs(buyer);
  await phone.sees('Tiny trainers');
  await phone.tap('Shop by size');
  await phone.tap(/^Little kid,/);
  await phone.tap(/^Little kid 2,/, 'checkbox');
  await phone.tap('Show 1 pair');
  await phone.until(() => expect(phone.screen.queryByText('Tiny trainers')).toBeNull());

  await phone.tapText('School shoes');
  await phone.tap('Buy now');
  await phone.tap('Add an address');
  const address = { 'Full name': 'Dana Reyes', 'Street address': '12 Elm Street', City: 'Boston', State: 'MA', 'ZIP code': '02134' };
  for (const [label, text] of Object.entries(address)) await phone.type(label, text);
  await phone.tap('Save address');
  await pay(phone, '$36.00');

  const [{ id }] = (await seller.call('GET', '/orders?role=selling')).body.items;
  const order = (await seller.call('GET', `/orders/${id}`)).body;
  expect(order).toMatchObject({ status: 'paid', item_cents: 3000, ship_to: { postal_code: '02134' } });
});

test('a buyer offers, hears the counter live, accepts it and pays that amount', async () => {
  const [seller, buyer] = [await signUp(server), await signUp(server)];
  await addAddress(server, buyer);
  const pair = await listPair(server, seller, { price_cents: 4000 });
  const phone = launchAs(buyer, `outgrown://l/${pair.id}`);
  await phone.tap('Make offer');
  await phone.type('Your offer', '30');
  await phone.tap('Send offer');
  await phone.sees(/Your offer of \$30 is sent/);

  const [offer] = (await seller.call('GET', '/offers?box=received')).body.items;
  await seller.call('POST', `/offers/${offer.id}/counter`, { amount_cents: 3500 });
  await phone.tap(/^Received/, 'tab');
  await phone.tap(/^Accept/);
  await phone.tap('Accept $35');
  await phone.tap(/^Pay now/);
  await pay(phone, '$41.00');
  expect((await buyer.call('GET', `/listings/${pair.id}`)).body.status).toBe('sold');
});

test('with no network, a restarted app shows the pair from its cache and cannot buy it', async () => {
  const pair = await listPair(server, await signUp(server), { title: 'Cached clogs' });
  const buyer = await signUp(server);
  await launchAs(buyer, `outgrown://l/${pair.id}`).find('button', 'Buy now');
  await outside.eventually(() => expect(device.storage.get('outgrown.reads')).toContain(`["listing","${pair.id}"]`));

  device.connected = false;
  const phone = launchAs(buyer, `outgrown://l/${pair.id}`);
  await phone.sees(/This is what was last loaded/);
  await phone.until(() => phone.screen.getByRole('button', { name: 'Buy now', disabled: true }));
  phone.setConnected(true);
  await phone.tap('Buy now');
  await phone.find('heading', 'Checkout');
});

test('Share hands the pair’s link to the system’s sheet', async () => {
  const pair = await listPair(server, await signUp(server), { title: 'Shared skates' });
  const phone = launchAs(await signUp(server), `outgrown://l/${pair.id}`);
  await phone.tap(/^Share/);
  const link = `${server.url}/l/${pair.id}`;
  await phone.until(() => expect(device.shared).toEqual([Platform.OS === 'android' ? `Shared skates\n${link}` : link]));
});
