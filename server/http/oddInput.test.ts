import fc from 'fast-check';
import { signUp } from '../../tests/support/accounts';
import { makeHistory } from '../../tests/support/history';
import { useTestServer } from '../../tests/support/TestServer';

/* eslint-disable @typescript-eslint/no-explicit-any -- the OpenAPI document is read as it comes. */
const RUNS_A_ROUTE = Number(process.env.ODD_INPUT_RUNS ?? 40);

const server = useTestServer({ env: { CARRIER_WEBHOOK_SECRET: 'a-long-carrier-secret' } });

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  'x\udc00y',
  '%',
  '%00',
  "'; --",
  '\\',
  '{}',
  '__proto__',
  'constructor',
  '👟'.repeat(40),
  'x'.repeat(5000),
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, 1e-308];
const ODD_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-4fff-bfff-ffffffffffff',
  `9999999999999_${'0'.repeat(8)}-0000-0000-0000-${'0'.repeat(12)}`,
];
const odd = fc.oneof(
  fc.constantFrom<unknown>(
    ...ODD_TEXT,
    ...ODD_NUMBERS,
    ...ODD_IDS,
    null,
    true,
    [],
    [[]],
    {},
    ['\0'],
    'NaN',
    '1e999',
    '9999-99-99T99:99:99Z'
  ),
  fc.string({ unit: 'binary', maxLength: 12 })
);

/** Values that pass validation, so that one odd field among them gets as far as the database. */
const LIKELY: Record<string, unknown[]> = {
  size_value: [8],
  size: ['toddler:8'],
  postal_code: ['02134'],
  region: ['MA'],
  country: ['US'],
  tracking: ['9400111201080805483016'],
  stars: [4],
  limit: [2],
  listing_version: [1],
  charged_cents: [3600],
};

function likely(schema: any, name: string, ids: string[]): fc.Arbitrary<unknown> {
  if (LIKELY[name] && schema.type !== 'array' && !schema.enum) return fc.constantFrom(...LIKELY[name]);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice: any) => likely(choice, name, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (schema.type === 'array') return fc.array(likely(schema.items, name, ids), { minLength: 1, maxLength: 2 });
  return fc.constant({ integer: 2500, number: 2500, boolean: true, null: null }[schema.type as string] ?? 'Some words');
}

/** Likely values for an object's fields, with one of them made odd. */
function oddRecord(properties: Record<string, any>, required: string[], ids: string[]) {
  const names = Object.keys(properties);
  if (names.length === 0) return fc.constant({});
  const fields = Object.fromEntries(names.map(name => [name, likely(properties[name], name, ids)]));
  return fc
    .tuple(fc.record(fields, { requiredKeys: required }), fc.constantFrom(...names, 'unknown'), odd)
    .map(([record, name, value]): Record<string, unknown> => ({ ...record, [name]: value }));
}

// Half a surrogate pair has no encoding, so it goes as the bytes that a careless client would send.
const inUrl = (value: unknown) => (String(value).isWellFormed() ? encodeURIComponent(String(value)) : '%ED%A0%BD');

test('no route answers odd input with a 500', async () => {
  const { seller, buyer, address, alert, completed, claimed, claim, listing, offer } = await makeHistory(server);
  const agent = await signUp(server);
  await server.grantSupport(agent.id);
  const idsOf: Record<string, string[]> = {
    listings: [listing.id],
    saves: [listing.id],
    offers: [offer.id],
    orders: [completed.id, claimed.id],
    support: [claim.id],
    me: [address.id, listing.id],
    'size-alerts': [alert.id],
    media: listing.photo_ids,
  };
  const bodyIds = [listing.id, address.id, claimed.id, ...listing.photo_ids];
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const routes = Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, operation]) => ({ path, method: method.toUpperCase(), operation }))
  );
  // Reads come first and removals last, with signing out at the very end, so that each route still has records to work on.
  const turn = ({ method, path }: (typeof routes)[0]) =>
    ['GET', 'PATCH', 'PUT', 'POST', 'DELETE'].indexOf(method) + Number(method === 'DELETE' && /^\/(me|auth\/session)$/.test(path));
  expect(routes.length).toBeGreaterThan(40);

  const failures: string[] = [];
  for (const { path, method, operation } of routes.sort((a, b) => turn(a) - turn(b))) {
    const inQuery = (operation.parameters ?? []).filter((parameter: any) => parameter.in === 'query');
    const body = operation.requestBody?.content['application/json']?.schema;
    const request = fc.record({
      member: fc.constantFrom(...(path.startsWith('/support') ? [agent] : [seller, buyer])),
      id: fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...(idsOf[path.split('/')[1]!] ?? bodyIds)) }, odd),
      query: oddRecord(
        Object.fromEntries(inQuery.map(({ name, schema }: any) => [name, name === 'cursor' ? { enum: ODD_IDS } : schema])),
        inQuery.filter((parameter: any) => parameter.required).map((parameter: any) => parameter.name),
        bodyIds
      ),
      body: fc.oneof({ weight: 9, arbitrary: oddRecord(body?.properties ?? {}, body?.required ?? [], bodyIds) }, odd),
    });
    for (const { member, id, query, body } of fc.sample(request, { seed: 6, numRuns: RUNS_A_ROUTE })) {
      const pairs = Object.entries(query).flatMap(([name, value]) => [value].flat().map(item => `${name}=${inUrl(item)}`));
      const url = `${path.replace(/{\w+}/, () => inUrl(id))}?${pairs.join('&')}`;
      const json = method === 'GET' ? undefined : JSON.stringify(body);
      const answer = await member.call(method, url, json, json ? { 'content-type': 'application/json' } : {});
      if (answer.status >= 500) failures.push(`${answer.status} ${method} ${url.slice(0, 200)} ${json?.slice(0, 400) ?? ''}`);
    }
  }
  expect(failures).toEqual([]);
  expect(await server.services.audit.run()).toEqual([]);
}, 600_000);
