import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { Agent, type ClientRequest, type IncomingMessage, request } from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { LIMITS } from '@outgrown/rules/limits';
import { type Member, signUp } from '../../tests/support/accounts';
import { eventually } from '../../tests/support/eventually';
import { drawPhoto, photoForm, uploadPhoto } from '../../tests/support/photos';
import { useTestServer } from '../../tests/support/TestServer';

const server = useTestServer();
let ann: Member;
beforeAll(async () => {
  ann = await signUp(server);
});

const upload = (bytes: Uint8Array) => ann.call('POST', '/media', photoForm(bytes));
const download = async (id: string, size = 'full') => (await server.call('GET', `/media/${id}?size=${size}`)).body as Buffer;
const noise = (width: number, height: number) => sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const firstPixel = async (bytes: Buffer) => [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)].map(value => Math.round(value / 255));

it('serves a JPEG with a rotation tag and GPS upright, with no metadata', async () => {
  // Red on the left as stored; turned a quarter clockwise, red is on top.
  const tagged = await sharp(await drawPhoto({ width: 100, height: 100, colour: 'red' }))
    .extend({ right: 100, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Family phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 21/1 0/1' } })
    .toBuffer();
  expect(tagged.includes('Family phone')).toBe(true);
  const id = await uploadPhoto(server, ann, 'listing', tagged);
  for (const size of ['full', 'thumb']) {
    const served = await download(id, size);
    const { width, height, orientation, exif, xmp, icc } = await sharp(served).metadata();
    expect({ width, height, orientation, exif, xmp, icc }).toEqual({ width: 100, height: 200 });
    expect(await firstPixel(served)).toEqual([1, 0, 0]);
  }
});

it('takes PNG, WebP, grey, 16-bit and CMYK photos, and puts white behind what is clear', async () => {
  const clear = () => sharp({ create: { width: 20, height: 20, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } });
  const white = () => clear().flatten({ background: 'white' });
  const kinds = [
    clear().png(),
    clear().webp(),
    clear().toColourspace('rgb16').png(),
    white().toColourspace('b-w').jpeg(),
    white().toColourspace('cmyk').jpeg(),
  ];
  for (const image of kinds) {
    expect(await firstPixel(await download(await uploadPhoto(server, ann, 'listing', await image.toBuffer())))).toEqual([1, 1, 1]);
  }
});

it('keeps the thumbnail of even the busiest photo within 25 KB', async () => {
  const busy = await noise(400, 300).resize(2400, 1800).jpeg().toBuffer();
  const id = await uploadPhoto(server, ann, 'listing', busy);
  expect((await download(id, 'thumb')).length).toBeLessThanOrEqual(25_000);
  expect(await sharp(await download(id)).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
});

it.each(['jpeg', 'png', 'webp'] as const)('refuses a %s that is cut short', async format => {
  const whole = await noise(200, 200).toFormat(format).toBuffer();
  for (const kept of [20, whole.length / 2, whole.length - 100]) {
    expect(await upload(whole.subarray(0, kept))).toMatchObject({ status: 400, body: { error: { code: 'damaged_photo' } } });
  }
});

it('refuses other kinds of file, whatever they are called', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [svg, await noise(9, 9).gif().toBuffer(), Buffer.alloc(0)]) {
    expect(await upload(bytes)).toMatchObject({ status: 415, body: { error: { message: expect.stringContaining('JPEG, PNG or WebP') } } });
  }
});

it('refuses a request that is not a form with a file', async () => {
  const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const answers = [
    await ann.call('POST', '/media', {}),
    await ann.call('POST', '/media', photoForm(await drawPhoto(), 'picture')),
    await ann.call('POST', '/media', cutShort, { 'content-type': 'multipart/form-data; boundary=x' }),
    await ann.call('POST', '/media', 'abc', { 'content-type': 'multipart/form-data' }),
    await ann.call('POST', '/media?purpose=other', photoForm(await drawPhoto())),
  ];
  expect(answers.map(answer => answer.status)).toEqual([415, 400, 400, 400, 400]);
});

it('takes 15 MB and no more, and leaves no upload behind', async () => {
  const photo = await drawPhoto();
  const padded = (length: number) => Buffer.concat([photo], length);
  expect((await upload(padded(LIMITS.photoBytes))).status).toBe(201);
  for (const over of [1, 5_000_000]) {
    expect(await upload(padded(LIMITS.photoBytes + over))).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining('15 MB') } },
    });
  }
  expect(await readdir(path.join(server.settings.dataDir, 'uploads'))).toEqual([]);
});

describe('an upload that is not read to its end', () => {
  const part = (field: string) => `--x\r\nContent-Disposition: form-data; name="${field}"; filename="a.jpg"\r\n\r\n`;
  const begin = (agent?: Agent) =>
    request(`${server.url}/media`, {
      method: 'POST',
      agent,
      headers: { authorization: `Bearer ${ann.token}`, 'content-type': 'multipart/form-data; boundary=x' },
    });
  async function statusOf(sent: ClientRequest) {
    const [answer] = (await once(sent, 'response')) as [IncomingMessage];
    return answer.resume().statusCode;
  }

  it.each([
    ['in the wrong field', 'picture', 400_000, 400],
    ['too large, with no length stated', 'file', LIMITS.photoBytes + 400_000, 413],
  ])('leaves its connection usable: %s', async (_name, field, bytes, status) => {
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const refused = begin(agent);
    refused.write(part(field) + 'a'.repeat(bytes));
    expect(await statusOf(refused.end('\r\n--x--'))).toBe(status);
    expect(await statusOf(request(`${server.url}/health`, { agent }).end())).toBe(200);
    agent.destroy();
  });

  it('ends when its sender leaves before the first byte is read', async () => {
    const { photos } = server.services;
    const add = photos.add.bind(photos);
    const leaving = begin().on('error', () => undefined);
    const refusal = new Promise(resolve => {
      jest.spyOn(photos, 'add').mockImplementationOnce(async (...given) => {
        leaving.destroy();
        await once(leaving, 'close').catch(() => undefined);
        await server.call('GET', '/health');
        return add(...given).catch(error => (resolve(error), Promise.reject(error)));
      });
    });
    leaving.write(part('file'));
    expect(await refusal).toMatchObject({ status: 400 });
    await eventually(async () => expect(await readdir(path.join(server.settings.dataDir, 'uploads'))).toEqual([]));
  });
});

it('refuses more than 60 megapixels', async () => {
  const refused = await upload(await drawPhoto({ width: 10_000, height: 6001 }));
  expect(refused).toMatchObject({ status: 413, body: { error: { message: expect.stringContaining('60 megapixels') } } });
});

it('shows a claim photo that is on no claim yet to its owner alone', async () => {
  const url = `/media/${await uploadPhoto(server, ann, 'claim')}`;
  const own = await ann.call('GET', url);
  expect([own.status, own.headers.get('cache-control')]).toEqual([200, 'private, no-store']);
  expect((await server.call('GET', url)).status).toBe(401);
  expect((await (await signUp(server)).call('GET', url)).status).toBe(404);
  expect((await server.call('GET', `/media/${randomUUID()}`)).status).toBe(404);
});

it('gives the same id to an upload that is sent twice', async () => {
  const send = async () => (await ann.call('POST', '/media', photoForm(await drawPhoto()), { 'idempotency-key': 'photo' })).body;
  expect(await send()).toEqual(await send());
});

it('cleans up photos that nothing shows after two days', async () => {
  const [kept, left] = [await uploadPhoto(server, ann), await uploadPhoto(server, ann)];
  await server.services.photos.attach(ann.id, 'listing', [kept]);
  server.clock.advance({ hours: 47 });
  await server.runBackground();
  expect((await server.call('GET', `/media/${left}`)).status).toBe(200);

  server.clock.advance({ hours: 1 });
  await server.runBackground();
  const files = (await readdir(server.settings.photoDir, { recursive: true })).filter(name => name.includes('.'));
  expect(files.map(name => path.basename(name)).sort()).toEqual([`${kept}.jpg`, `${kept}.thumb.webp`]);
  await expect(server.services.photos.attach(ann.id, 'listing', [left])).rejects.toMatchObject({ status: 400 });
});
