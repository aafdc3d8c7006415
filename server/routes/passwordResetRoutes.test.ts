import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { beginSignIn, earnCode, sendLogin, signIn, signUp } from '../../tests/support/accounts';
import { eventually } from '../../tests/support/eventually';
import { listen } from '../../tests/support/sockets';
import { useTestServer } from '../../tests/support/TestServer';

const mails: { to: string[]; words: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('full') ? new Error(`No room for ${address}`) : undefined),
  async onData(stream, { envelope }, done) {
    const quotedPrintable = await text(stream);
    mails.push({
      to: envelope.rcptTo.map(({ address }) => address),
      words: quotedPrintable.replaceAll('=\r\n', '').replaceAll('=3D', '='),
    });
    done();
  },
});
const env = { SMTP_URL: '' };
beforeAll(async () => {
  await new Promise<void>(listening => smtp.listen(0, '127.0.0.1', listening));
  env.SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
});
afterAll(() => new Promise<void>(closed => smtp.close(closed)));
const server = useTestServer({ env });

const NEW_PASSWORD = 'brand new sandals';
const askFor = (email: string) => server.call('POST', '/auth/forgot', { body: new URLSearchParams({ email }) });
const choose = (link: string, password = NEW_PASSWORD) =>
  server.call('POST', '/auth/reset', { body: new URLSearchParams({ token: new URL(link).searchParams.get('token')!, password }) });

it('mails a link that sets a new password and ends every session, socket and code', async () => {
  const ann = await signUp(server);
  const live = await listen(server, ann);
  const code = await earnCode(server, 'authorize', ann);

  expect((await askFor(` ${ann.email.toUpperCase()}`)).body).toContain('Check your email');
  const { words } = await eventually(() => mails.filter(mail => mail.to.join() === ann.email).reduce(first => first));
  const link = /http\S+/.exec(words)![0];
  // Mail programs open links to scan them, so opening one must not spend it.
  expect((await server.call('GET', link.replace(server.url, ''))).body).toContain('Choose a new password');
  expect((await choose(link, 'short')).body).toContain('at least 10 characters');
  expect((await choose(link)).body).toContain('Your password is changed');

  expect((await ann.call('GET', '/me')).status).toBe(401);
  expect(await live.next('disconnect')).toBe('io server disconnect');
  expect((await server.call('POST', '/auth/session', { body: code })).status).toBe(400);
  expect((await sendLogin(server, 'authorize', ann)).status).toBe(401);
  expect((await signIn(server, { ...ann, password: NEW_PASSWORD })).id).toBe(ann.id);
});

it('works once and for an hour, and voids the other links', async () => {
  const { email } = await signUp(server);
  const newLink = () => server.services.passwordReset.linkFor(email);
  const old = await newLink();
  server.clock.advance({ hours: 1 });
  expect(await choose(old)).toMatchObject({ status: 400, body: expect.stringContaining('Get a new link') });

  const [link, spare] = [await newLink(), await newLink()];
  expect((await Promise.all([choose(link), choose(link)])).map(answer => answer.status).sort()).toEqual([200, 400]);
  expect((await choose(spare)).status).toBe(400);
});

it('lets in someone who had used up their tries', async () => {
  const ann = await signUp(server);
  for (let times = 0; times < 10; times++) await sendLogin(server, 'authorize', { ...ann, password: 'a wrong guess' });
  await choose(await server.services.passwordReset.linkFor(ann.email));
  expect((await sendLogin(server, 'authorize', { ...ann, password: NEW_PASSWORD })).status).toBe(303);
});

it('answers an unknown email the same, mails nothing, and allows five requests an hour', async () => {
  const statuses = [];
  for (let times = 0; times < 6; times++) statuses.push((await askFor('nobody@example.com')).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  // A stop waits for mail that is on its way.
  await server.restart();
  expect(mails.flatMap(mail => mail.to)).not.toContain('nobody@example.com');
});

it('logs a mail that is refused, without its address', async () => {
  const { email } = await signUp(server, { email: 'full@example.com' });
  expect((await askFor(email)).status).toBe(200);
  await eventually(() => expect(server.logs.join()).toContain('a mail could not be sent'));
  expect(server.logs.join()).not.toContain(email);
});

describe('with no mail server', () => {
  const plain = useTestServer();

  it('says whom to ask, and leads back to the sign-in', async () => {
    const { query, state } = beginSignIn();
    const { body } = await plain.call('GET', `/auth/forgot?${query}`);
    expect(body).toContain('Ask whoever runs it');
    expect(body).toMatch(new RegExp(`href="/auth/authorize\\?[^"]*${state}`));
  });
});
