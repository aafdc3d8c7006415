import { addAddress, HOME_ADDRESS, type Member, signUp } from '../../tests/support/accounts';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
const defaultsOf = async (member: Member) =>
  (await member.call('GET', '/me/addresses')).body.items.filter((item: { is_default: boolean }) => item.is_default);

it.each([
  ['02134', '02134'],
  ['02134-1001', '02134-1001'],
  [' 021341001 ', '02134-1001'],
])('stores the postal code %j as %s', async (postal_code, stored) => {
  const address = await addAddress(server, await signUp(server), { postal_code, region: 'ma', country: undefined });
  expect(address).toMatchObject({ postal_code: stored, region: 'MA', country: 'US', line2: null, is_default: true });
});

it('names every field at fault, and leaves an address as it was', async () => {
  const ann = await signUp(server);
  const address = await addAddress(server, ann);
  const refused = await ann.call('PATCH', `/me/addresses/${address.id}`, { postal_code: '2134', city: ' ' });
  expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([400, ['city', 'postal_code']]);
  expect((await ann.call('GET', '/me/addresses')).body).toEqual({ items: [address], next_cursor: null });
});

it('always has one default', async () => {
  const ann = await signUp(server);
  const [home, work, gran] = [
    await addAddress(server, ann),
    await addAddress(server, ann),
    await addAddress(server, ann, { is_default: true }),
  ];
  expect(await defaultsOf(ann)).toMatchObject([{ id: gran.id }]);
  await ann.call('PATCH', `/me/addresses/${home.id}`, { is_default: true });
  expect(await defaultsOf(ann)).toMatchObject([{ id: home.id }]);
  await ann.call('PATCH', `/me/addresses/${home.id}`, { is_default: false });
  expect(await defaultsOf(ann)).toMatchObject([{ id: gran.id }]);
  for (const { id } of [gran, home]) expect((await ann.call('DELETE', `/me/addresses/${id}`)).status).toBe(204);
  await ann.call('PATCH', `/me/addresses/${work.id}`, { is_default: false });
  expect(await defaultsOf(ann)).toMatchObject([{ id: work.id }]);
});

it('holds 30, however fast they come, and pages through them', async () => {
  const ann = await signUp(server);
  const answers = await Promise.all(Array.from({ length: 32 }, () => ann.call('POST', '/me/addresses', HOME_ADDRESS)));
  const refusal = { status: 409, body: { error: { message: expect.stringContaining('30 addresses') } } };
  expect(answers.filter(answer => answer.status !== 201)).toMatchObject([refusal, refusal]);

  const first = (await ann.call('GET', '/me/addresses')).body;
  const rest = (await ann.call('GET', `/me/addresses?cursor=${first.next_cursor}`)).body;
  expect([first.items.length, rest.items.length, rest.next_cursor]).toEqual([24, 6, null]);
  expect((await ann.call('GET', '/me/addresses?cursor=nonsense')).status).toBe(400);
});

it('adds one address for a request that is sent twice', async () => {
  const ann = await signUp(server);
  const send = () => ann.call('POST', '/me/addresses', HOME_ADDRESS, { 'idempotency-key': 'once' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  expect((await ann.call('GET', '/me/addresses')).body.items).toHaveLength(1);
});
