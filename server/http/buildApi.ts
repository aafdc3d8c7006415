import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { LIMITS } from '@outgrown/rules/limits';
import { addAllRoutes } from '../routes/addAllRoutes';
import { notFound } from '../utils/Refusal';
import type { Services } from '../wiring/wireServices';
import type { Api } from './Api';
import { requireBearerTokens } from './bearerAuth';
import { honourIdempotencyKeys } from './creating';
import { replyWithError } from './errorReplies';
import { describeRoutes } from './openApi';
import { limitRequests } from './requestLimit';
import { addSecurityHeaders } from './securityHeaders';
import { checkWithZod } from './validation';
import { watchRequests } from './watchRequests';
import { serveWebApp } from './webApp';

/** Many clients name JSON on a request that has no body. */
function acceptEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done)
  );
}

export async function buildApi(services: Services): Promise<Api> {
  const { settings, logger } = services;
  const { trustProxy } = settings;
  const api = Fastify({
    loggerInstance: logger as FastifyBaseLogger,
    // A child logger for each request costs more than a browse page does; a log line names its request itself.
    childLoggerFactory: parent => parent,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 120_000,
    trustProxy: typeof trustProxy === 'number' ? (_address: string, hop: number) => hop < trustProxy : trustProxy,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(checkWithZod);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw notFound('page');
  });
  acceptEmptyJson(api);
  addSecurityHeaders(api, settings);
  requireBearerTokens(api, services.sessions);
  limitRequests(api, services.clock, settings.rateLimitFactor);
  honourIdempotencyKeys(api, services.keptReplies);
  watchRequests(api, services.metrics);
  await describeRoutes(api);

  await addAllRoutes(api, services);
  await serveWebApp(api);
  return api;
}
