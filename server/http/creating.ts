import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { KeptReplies } from '../services/idempotency/KeptReplies';
import { badField } from '../utils/Refusal';
import type { Api } from './Api';

const KEY = /^[ -~]{1,255}$/;

export function honourIdempotencyKeys(api: Api, keptReplies: KeptReplies): void {
  api.decorateReply('createOnce', async function (this: FastifyReply, create: () => Promise<unknown>) {
    const { headers, url, body, userId } = this.request;
    const key = headers['idempotency-key'];
    if (key === undefined) return this.code(201).send(await create()) as never;
    if (typeof key !== 'string' || !KEY.test(key)) throw badField('Idempotency-Key', 'An Idempotency-Key has 1 to 255 ASCII characters.');

    const fingerprint = createHash('sha256')
      .update(JSON.stringify([url, body]))
      .digest('base64url');
    const json = await keptReplies.once({ user_id: userId, key, fingerprint }, async () =>
      String(this.code(201).serialize(await create()))
    );
    return this.code(201).type('application/json; charset=utf-8').send(json) as never;
  });
}
