// The world around the phone: the real server, its other users, the phone's files and the browser that shows the sign-in page.
import { spawnServer } from '../../support/spawnServer';
import { addAddress, newLogin, signUp } from '../../support/accounts';
import { listPair, makeOffer } from '../../support/deals';
import { eventually } from '../../support/eventually';
import { drawPhoto } from '../../support/photos';

export interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  text?: string;
  parts?: { fieldName: string; uri: string; name: string; type: string }[];
}

const files = { heic: 'file:///photos/IMG_0001.heic', jpeg: 'file:///cache/compressed.jpg' };

async function bodyFor({ text, parts, headers }: NativeRequest) {
  if (!parts) return { body: text, headers };
  const { 'content-type': type, ...others } = headers;
  // Android's client refuses a form under any other type.
  if (type && !type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  const form = new FormData();
  for (const { fieldName, uri, name, type } of parts) {
    form.append(fieldName, new Blob([uri === files.jpeg ? await drawPhoto() : 'ftypheic'], { type }), name);
  }
  return { body: form, headers: others };
}

async function send(request: NativeRequest) {
  const response = await fetch(request.url, { method: request.method, ...(await bodyFor(request)) });
  return { status: response.status, headers: Object.fromEntries(response.headers), text: await response.text() };
}

/** Creates the account on the page that the app opened, and gives the address that the page then redirects to. */
async function fillSignInPage(url: string) {
  const body = new URLSearchParams({ ...newLogin() });
  const response = await fetch(url.replace('/auth/authorize', '/auth/register'), { method: 'POST', body, redirect: 'manual' });
  const redirect = response.headers.get('location');
  if (!redirect) throw new Error(`The sign-in page answered ${response.status}`);
  return redirect;
}

export async function startOutside() {
  const server = await spawnServer();
  return { server, files, send, fillSignInPage, signUp, addAddress, listPair, makeOffer, eventually, stop: () => server.stop() };
}

export type Outside = Awaited<ReturnType<typeof startOutside>>;
