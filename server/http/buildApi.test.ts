import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();

test('health answers without a token', async () => {
  expect(await server.call('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('the OpenAPI document lists the routes', async () => {
  const { body } = await server.call('GET', '/openapi.json');
  expect(body.paths['/health'].get.security).toEqual([]);
});

test.each(['/', '/support', '/app/orders/1'])('%s is the web app', async path => {
  const { status, body } = await server.call('GET', path);
  expect([status, body]).toEqual([200, expect.stringContaining('</head>')]);
});

test.each([
  ['GET', '/nothing'],
  ['POST', '/nothing'],
  ['GET', '/_expo/missing.js'],
])('%s %s is a 404 in the error shape', async (method, path) => {
  expect(await server.call(method, path)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});
