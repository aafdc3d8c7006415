import { outside } from './support/device';
import { launchAs } from './support/phone';

const { server, signUp, addAddress, listPair } = outside;

test('a seller ships, and the buyer receives the pair and reports it with a camera photo', async () => {
  const [buyer, seller] = [await signUp(server), await signUp(server)];
  const [pair, address] = [await listPair(server, seller), await addAddress(server, buyer)];
  const purchase = { listing_id: pair.id, address_id: address.id, listing_version: pair.version, charged_cents: 3600 };
  const { id } = (await buyer.call('POST', '/orders', purchase)).body;

  let phone = launchAs(seller, 'outgrown://app/orders?role=selling');
  await phone.tap(/Blue sneakers/);
  await phone.tap('Add tracking');
  await phone.tap('UPS', 'radio');
  await phone.type('Tracking number', '1z5r 8939 0357 5671 27');
  await phone.tap('Mark as shipped');
  await phone.sees('On its way to the buyer');

  phone = launchAs(buyer, `outgrown://app/orders/${id}`);
  await phone.tap('Confirm received');
  await phone.tap('Yes, it’s here');
  await phone.sees('Is the pair as described?');
  await phone.tap('Report a problem');
  await phone.tap(/not as described/, 'radio');
  await phone.type('What happened?', 'Two left shoes');
  await phone.tap('Take photo');
  await phone.find('button', /^Remove photo 1/);
  await phone.until(() => expect(phone.screen.queryByRole('progressbar')).toBeNull());
  await phone.tap('Send to support');
  await phone.find('button', 'Claim photo 1');

  const order = (await buyer.call('GET', `/orders/${id}`)).body;
  expect(order).toMatchObject({ status: 'claimed', tracking: '1Z5R89390357567127', claim: { text: 'Two left shoes' } });
});
