import { outside } from './support/device';
import { launchAs, type Phone } from './support/phone';

const { server, signUp, addAddress, listPair } = outside;

/** The props that the front screen gives to the phone's own control. */
const refreshControl = (phone: Phone) =>
  phone.screen.UNSAFE_root.findAll(({ props }: { props: { refreshControl?: unknown } }) => !!props.refreshControl).at(-1)!.props
    .refreshControl.props;

async function pullUntil(phone: Phone, text: string | RegExp) {
  expect(phone.screen.queryByText(text)).toBeNull();
  refreshControl(phone).onRefresh();
  await phone.sees(text);
  await phone.until(() => expect(refreshControl(phone).refreshing).toBe(false));
}

test('pulling down brings new pairs to Home and to My listings, and a new address to Addresses', async () => {
  const [seller, parent] = [await signUp(server), await signUp(server)];
  await listPair(server, seller, { title: 'There already' });
  let phone = launchAs(parent);
  await phone.sees('There already');
  await listPair(server, seller, { title: 'Just in' });
  await pullUntil(phone, 'Just in');

  phone = launchAs(seller, 'outgrown://app/listings');
  await phone.find('button', 'Edit Just in');
  await listPair(server, seller, { title: 'From another device' });
  await pullUntil(phone, 'From another device');

  phone = launchAs(seller, 'outgrown://app/addresses');
  await phone.sees('No addresses yet');
  await addAddress(server, seller, { name: 'Newly Moved' });
  await pullUntil(phone, 'Newly Moved');
});
