import type { FastifyReply } from 'fastify';
import type { Api } from './Api';

export function honourIdempotencyKeys(api: Api): void {
  api.decorateReply('createOnce', async function (this: FastifyReply, create: () => Promise<unknown>) {
    return this.code(201).send(await create()) as never;
  });
}
