import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '@outgrown/rules/limits';
import { isOutage } from '../database/failures';
import { Refusal } from '../utils/Refusal';

/** Fastify's and its plugins' own refusals, in a parent's words. */
function fromFramework(status: number): Refusal {
  if (status === 404 || status === 403 || status === 414) return new Refusal(404, 'not_found', "We couldn't find that.");
  if (status === 413) return new Refusal(413, 'too_large', `That is too much to send at once. The limit is ${LIMITS.jsonBytes / 1024} KB.`);
  if (status === 415 || status === 406) return new Refusal(415, 'unsupported_type', "We can't read that kind of content here.");
  return new Refusal(status, 'bad_input', "We couldn't read that request.");
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) return fromFramework(error.statusCode);
  request.log.error({ err: error, request_id: request.id }, 'a request failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', "Outgrown isn't available just now. Please try again in a moment.")
    : new Refusal(500, 'internal', 'Something went wrong on our side. Please try again.');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toRefusal(error, request);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (status === 503) reply.header('retry-after', 2);
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ error: { code, message, ...details } }));
}
