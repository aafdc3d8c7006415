import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { ifMissing } from '../utils/ifMissing';
import { WEB_APP_FOLDER } from '../utils/packagePaths';
import type { Api } from './Api';

const NOT_BUILT = `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Outgrown</title></head>
<body><p>The Outgrown API is running, but its web app has not been built. Run <code>npm run build:web</code>.</p></body></html>`;

/** Expo puts a hash of the content in these names. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** The web app's page, or a plain one that says how to build it. Both have a `</head>` to put tags before. */
export async function readWebPage(): Promise<string> {
  return (await readFile(path.join(WEB_APP_FOLDER, 'index.html'), 'utf8').catch(ifMissing)) ?? NOT_BUILT;
}

export const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);

export async function serveWebApp(api: Api): Promise<void> {
  const options = { config: { public: true }, schema: { hide: true } };
  await api.register(fastifyStatic, {
    root: WEB_APP_FOLDER,
    serve: false,
    preCompressed: true,
    index: false,
    dotfiles: 'ignore',
    logLevel: 'error',
  });
  for (const url of ['/', '/support', '/support/*', '/app', '/app/*']) {
    api.get(url, options, async (_request, reply) => sendPage(reply, await readWebPage()));
  }
  api.get<{ Params: { '*': string } }>('/*', options, (request, reply) => {
    const file = request.params['*'];
    return reply.sendFile(file, HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
  });
}
