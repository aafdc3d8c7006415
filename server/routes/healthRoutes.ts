import { z } from 'zod';
import type { Api } from '../http/Api';
import { bearerToken } from '../http/bearerAuth';
import { Refusal } from '../utils/Refusal';
import type { Services } from '../wiring/wireServices';

export function addHealthRoutes(api: Api, { health, metrics }: Services): void {
  const schema = { summary: 'Whether this server can reach its database', response: { 200: z.object({ status: z.literal('ok') }) } };
  api.get('/health', { config: { public: true }, schema }, async (_request, reply) => {
    await health.confirm();
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  api.get('/metrics', { config: { public: true }, schema: { hide: true } }, async (request, reply) => {
    if (!metrics.admits(bearerToken(request))) throw new Refusal(401, 'operator_only', "Metrics need the operator's METRICS_TOKEN.");
    return reply
      .header('cache-control', 'no-store')
      .type('text/plain; version=0.0.4; charset=utf-8')
      .send(await metrics.scrape());
  });
}
