import { device, outside } from './support/device';
import { launch, launchAs } from './support/phone';

const { server, signUp, listPair } = outside;

test('signing in keeps the token in the keychain alone, and it outlasts a restart', async () => {
  let phone = launch();
  await phone.signUp();
  await phone.find('tab', 'Home');
  const { token } = JSON.parse(device.keychain.get('outgrown.session')!);
  expect((await server.call('GET', '/me', { token })).status).toBe(200);

  phone = launch();
  await phone.tap('Profile', 'tab');
  await phone.sees('Store credit');
  await phone.until(() => expect(device.storage.get('outgrown.reads')).toContain('credit_cents'));
  expect([...device.storage.values()].join()).not.toContain(token);

  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.find('button', 'Sign in or create account');
  expect(device.keychain.size).toBe(0);
  expect((await server.call('GET', '/me', { token })).status).toBe(401);
});

test('sign-in offers a retry while the phone has no network', async () => {
  device.connected = false;
  const phone = launch();
  await phone.tap(/18 or older/, 'checkbox');
  await phone.tap('Sign in or create account');
  await phone.sees(/couldn’t reach Outgrown/);

  phone.setConnected(true);
  await phone.tap('Try again');
  await phone.find('button', 'Skip');
});

test('acceptance 11: a link opens its pair from a cold start, after sign-in if need be, and Back goes Home', async () => {
  const pair = await listPair(server, await signUp(server), { title: 'Linked loafers' });
  const phone = launch(`https://shoes.example/l/${pair.id}`);
  await phone.signUp();
  await phone.sees('Linked loafers');

  await phone.goBack();
  await phone.find('tab', 'Home');
});

test('a link that comes while the app is open is followed, even from Welcome', async () => {
  const seller = await signUp(server);
  const [first, second] = [
    await listPair(server, seller, { title: 'First pair' }),
    await listPair(server, seller, { title: 'Second pair' }),
  ];
  const phone = launch();
  await phone.find('button', 'Sign in or create account');
  phone.openLink(`outgrown://l/${first.id}`);
  await phone.signUp();
  await phone.sees('First pair');

  phone.openLink(`https://shoes.example/l/${second.id}`);
  await phone.sees('Second pair');
});

test('with notifications denied, Size alerts says so and offers Settings', async () => {
  device.denied.add('notifications');
  const phone = launchAs(await signUp(server), 'outgrown://app/size-alerts');
  await phone.tap('Open Settings');
  expect(device.settingsOpened).toBe(1);
});
