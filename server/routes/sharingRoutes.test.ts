import { randomUUID } from 'node:crypto';
import { signUp } from '../../tests/support/accounts';
import { listPair } from '../../tests/support/deals';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
const tag = (page: string, name: string) => new RegExp(`<meta property="og:${name}" content="([^"]*)">`).exec(page)?.[1];

it('acceptance 11: a shared link serves the app, with that pair’s title and photo, to someone signed out', async () => {
  const pair = await listPair(server, await signUp(server));
  const { status, body } = await server.call('GET', `/l/${pair.id}`);
  expect([status, tag(body, 'title'), tag(body, 'description')]).toEqual([200, 'Blue sneakers', '$30 · toddler 8 · Nike']);
  expect((await fetch(tag(body, 'image')!)).headers.get('content-type')).toBe('image/jpeg');
  expect(body).toContain((await server.call('GET', '/')).body.split('</head>')[1]);
});

it('keeps a title as text', async () => {
  const pair = await listPair(server, await signUp(server), { title: '<b>"x"</b> 100% & _ $` $&' });
  expect(tag((await server.call('GET', `/l/${pair.id}`)).body, 'title')).toBe('&lt;b&gt;&quot;x&quot;&lt;/b&gt; 100% &amp; _ $` $&amp;');
});

it('says nothing of a removed pair, and still opens the app for it or for a broken link', async () => {
  const seller = await signUp(server);
  const pair = await listPair(server, seller);
  await seller.call('DELETE', `/listings/${pair.id}`);
  for (const [id, expected] of [
    [pair.id, 410],
    [randomUUID(), 404],
    ['cut-short', 404],
  ]) {
    const { status, body } = await server.call('GET', `/l/${id}`);
    expect([status, tag(body, 'title'), tag(body, 'image')]).toEqual([expected, 'No longer available', undefined]);
  }
});

describe('/.well-known', () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const signed = useTestServer({ env: { APP_ID: 'org.example.shoes', APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: fingerprint } });
  const files = ({ call }: typeof server) =>
    Promise.all(['apple-app-site-association', 'assetlinks.json'].map(async name => (await call('GET', `/.well-known/${name}`)).body));

  it('vouches for no app until the settings name its signer', async () => {
    expect(await files(server)).toEqual([{ applinks: { details: [] } }, []]);
  });

  it('vouches for the app that the settings name', async () => {
    expect(await files(signed)).toMatchObject([
      { applinks: { details: [{ appIDs: ['ABCDE12345.org.example.shoes'], components: [{ '/': '/l/*' }] }] } },
      [{ target: { package_name: 'org.example.shoes', sha256_cert_fingerprints: [fingerprint] } }],
    ]);
  });
});
