// What the phone itself does to the app: Back, the keyboard, the notch, banners, and ending it without warning.
import { Platform, StyleSheet } from 'react-native';
import { device, outside, SAFE_AREA } from './support/device';
import { launch, launchAs, type Phone } from './support/phone';

const { server, signUp, addAddress, listPair, makeOffer } = outside;

type Part = Awaited<ReturnType<Phone['find']>>;

const isGone = (phone: Phone, text: string) => phone.until(() => expect(phone.screen.queryByText(text)).toBeNull());

/** All the padding on one side, from `part` out to the screen's edge or its sheet's. */
function paddingAround(part: Part | null, side: 'paddingTop' | 'paddingBottom'): number {
  if (!part || String(part.type) === 'Modal') return 0;
  const own = typeof part.type === 'string' ? StyleSheet.flatten(part.props.style)?.[side] : 0;
  return (own ?? 0) + paddingAround(part.parent, side);
}

test('Back closes the photo viewer, then a sheet, and then leaves the pair', async () => {
  const pair = await listPair(server, await signUp(server), { title: 'Backward boots' });
  const phone = launchAs(await signUp(server), `outgrown://l/${pair.id}`);
  for (const opener of [/^Enlarge photo 1/, 'Make offer']) {
    await phone.tap(opener);
    await phone.find('button', 'Close');
    await phone.goBack();
    await phone.until(() => expect(phone.screen.queryByRole('button', { name: 'Close' })).toBeNull());
    await phone.find('button', 'Buy now');
  }
  await phone.goBack();
  await phone.find('tab', 'Home');
});

test('Back asks before it drops what was typed, on a screen and in a sheet', async () => {
  const seller = await signUp(server);
  const pair = await listPair(server, seller);
  let phone = launchAs(seller, `outgrown://app/listings/${pair.id}/edit`);
  await phone.type('Title', 'Half a thought');
  await phone.goBack();
  await phone.tap('Keep editing');
  await phone.until(() => phone.screen.getByDisplayValue('Half a thought'));
  await phone.goBack();
  await phone.tap('Discard');
  await phone.find('tab', 'Home');

  phone = launchAs(seller, 'outgrown://app/addresses');
  await phone.tap('Add an address');
  await phone.type('City', 'Boston');
  await phone.goBack();
  await phone.sees('Discard your changes?');
  // Two of iOS's modals cannot close together.
  expect(phone.modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await phone.tap('Discard');
  await phone.until(() => expect(phone.modals()).toEqual([]));
});

test('a sheet steps aside for a link, and is there again after Back', async () => {
  const pair = await listPair(server, await signUp(server), { title: 'Sudden sandals' });
  const phone = launchAs(await signUp(server), 'outgrown://app/addresses');
  await phone.tap('Add an address');
  await phone.type('City', 'Boston');
  phone.openLink(`outgrown://l/${pair.id}`);
  await phone.find('button', 'Buy now');
  expect(phone.modals()).toEqual([]);
  await phone.goBack();
  await phone.until(() => phone.screen.getByDisplayValue('Boston'));
});

test('the header, the tabs and a sheet’s button keep clear of the notch, the home bar and the keyboard', async () => {
  const parent = await signUp(server);
  await addAddress(server, parent);
  const phone = launchAs(parent, 'outgrown://app/profile');
  expect(paddingAround(await phone.find('heading', 'Profile'), 'paddingTop')).toBe(SAFE_AREA.top);
  expect(paddingAround(await phone.find('tab', 'Home'), 'paddingBottom')).toBe(SAFE_AREA.bottom);

  await phone.tap('Addresses');
  expect(paddingAround(await phone.find('button', 'Add an address'), 'paddingBottom')).toBe(SAFE_AREA.bottom);
  await phone.tap('Add an address');
  const save = await phone.find('button', 'Save address');
  expect(paddingAround(save, 'paddingBottom')).toBe(SAFE_AREA.bottom);
  await phone.showKeyboard(300);
  await phone.until(() => expect(paddingAround(save, 'paddingBottom')).toBe(300));
});

test('a screen reader is told of each error in a form', async () => {
  const phone = launchAs(await signUp(server), 'outgrown://app/sell');
  await phone.tap('Publish');
  await phone.until(() => expect(phone.spoken()).toEqual(expect.arrayContaining(['Add at least one photo', 'Choose the size'])));
});

test('news shows as a banner while the app is behind another; a tap opens it, even from a cold start; sign-out clears the rest', async () => {
  const [seller, buyer] = [await signUp(server), await signUp(server, { name: 'Banner Bea' })];
  let phone = launchAs(seller, 'outgrown://app/size-alerts');
  await phone.tap('Allow notifications');
  await isGone(phone, 'Allow notifications');
  phone.setInFront(false);
  // The socket joins in its own time, and only what comes after that is a banner.
  await outside.eventually(async () => {
    await makeOffer(server, buyer, (await listPair(server, seller)).id, 2000);
    expect(device.banners.length).toBeGreaterThan(1);
  });

  phone.setInFront(true);
  phone.tapBanner();
  await phone.find('button', /^Accept/);

  device.tappedBanner = device.banners[0]!;
  phone = launchAs(seller);
  await phone.find('button', /^Accept/);
  expect(device.tappedBanner).toBeNull();

  phone = launchAs(seller, 'outgrown://app/profile');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.until(() => expect(device.banners).toEqual([]));
});

test('signing out works with no network, and the server hears of it after a restart', async () => {
  const parent = await signUp(server, { name: 'Leaving Lee' });
  let phone = launchAs(parent, 'outgrown://app/profile');
  await phone.until(() => expect(device.storage.get('outgrown.reads')).toContain('Leaving Lee'));
  phone.setConnected(false);
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.find('checkbox', /18 or older/);
  await phone.until(() => expect([...device.storage.values()].join()).not.toContain('Leaving Lee'));

  phone = launch();
  await phone.find('checkbox', /18 or older/);
  expect((await parent.call('GET', '/me')).status).toBe(200);
  phone.setConnected(true);
  await phone.until(() => expect(device.keychain.size).toBe(0));
  expect((await parent.call('GET', '/me')).status).toBe(401);
});

if (Platform.OS === 'android') {
  test('a photo taken while Android ended the app reaches the form that asked for it, and no other', async () => {
    const seller = await signUp(server);
    device.endsAppBehindPicker = true;
    let phone = launchAs(seller, 'outgrown://app/sell');
    await phone.tap('Take photo');
    await phone.until(() => expect(device.pendingPick).not.toBeNull());

    phone = launchAs(seller, 'outgrown://app/profile');
    await phone.tap('Edit profile');
    await phone.tap('Close');
    await phone.tap('Sell', 'tab');
    await phone.sees('Cover');
  });
}
