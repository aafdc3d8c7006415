import { device, outside } from './support/device';
import { launchAs } from './support/phone';

const { server, signUp } = outside;

test.each([
  { denied: 'camera', refused: 'Take photo', says: /allowed to use the camera/, allowed: 'Choose photos' },
  { denied: 'library', refused: 'Choose photos', says: /allowed to see your photos/, allowed: 'Take photo' },
] as const)(
  'with the $denied denied, Sell offers Settings and publishes from the other source',
  async ({ denied, refused, says, allowed }) => {
    const seller = await signUp(server);
    device.denied.add(denied);
    let phone = launchAs(seller);
    await phone.tap('Sell', 'tab');
    await phone.tap(refused);
    await phone.sees(says);
    await phone.tap('Open Settings');
    expect(device.settingsOpened).toBe(1);

    await phone.tap(allowed);
    await phone.sees('Cover');
    await phone.tap(/^Size:/);
    await phone.tap(/^Big kid,/);
    await phone.tap('Big kid 4', 'radio');
    await phone.type('Title', 'Green high-tops');

    // The system may end the app while the camera or Settings is in front.
    phone = launchAs(seller, 'outgrown://app/sell');
    await phone.tap(/^Brand:/);
    await phone.tap('Nike', 'radio');
    await phone.tap(/^Like new/, 'radio');
    await phone.type('Price', '24,50');
    await phone.type('Shipping', '5');
    await phone.tap('Publish');
    await phone.sees('Green high-tops');

    const [listing] = (await seller.call('GET', '/me/listings')).body.items;
    expect(listing).toMatchObject({ size_system: 'big_kid', size_value: 4, brand: 'Nike', condition: 'like_new', price_cents: 2450 });
    expect((await server.call('GET', `/media/${listing.photo_ids[0]}`)).status).toBe(200);
  }
);
