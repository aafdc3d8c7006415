import { z } from 'zod';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export function addHealthRoutes(api: Api, { health }: Services): void {
  const schema = { summary: 'Whether this server can reach its database', response: { 200: z.object({ status: z.literal('ok') }) } };
  api.get('/health', { config: { public: true }, schema }, async (_request, reply) => {
    await health.confirm();
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
}
