import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { Api } from '../http/Api';
import { type FormState, refusalPage } from '../pages/signInPages';
import { Refusal } from '../utils/Refusal';

type Typed = Record<string, unknown>;

export const text = (value: unknown): string => (typeof value === 'string' ? value : '');

/** A form's hidden values come in its body; a script may leave them in the address. */
export const typedIn = (request: FastifyRequest): Typed => ({ ...(request.query as Typed), ...(request.body as Typed) });

export const show = (reply: FastifyReply, html: string, status = 200): FastifyReply =>
  reply.code(status).type('text/html; charset=utf-8').send(html);

/** Checks what was typed and acts on it. If either refuses, draws the form again with the reason. */
export async function submit<T>(
  reply: FastifyReply,
  schema: z.ZodType<T>,
  draw: (state: FormState) => string,
  state: FormState,
  act: (values: T) => Promise<FastifyReply>
): Promise<FastifyReply> {
  const body = { ...(reply.request.body as Typed) };
  try {
    const { data, error } = schema.safeParse(body);
    if (!error) return await act(data);
    const fields = Object.fromEntries(error.issues.map(issue => [issue.path[0], issue.message]));
    throw new Refusal(400, 'bad_input', 'Please check what you typed.', { fields });
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    return show(reply, draw({ email: text(body.email), ...state, refusal }), refusal.status);
  }
}

export const about = (summary: string): Pick<RouteShorthandOptions, 'config' | 'schema'> => ({
  config: { public: true },
  schema: { summary },
});

/** Makes a scope's routes take HTML forms, and answer a refusal with a page. */
export async function takeForms(scope: Api): Promise<void> {
  await scope.register(formbody);
  scope.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  scope.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Refusal)) throw error;
    return show(reply, refusalPage(error), error.status);
  });
}
