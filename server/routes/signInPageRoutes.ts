import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { forgotForm, registerForm, resetForm, signInForm, type SignInRequest, signInRequest } from '@outgrown/rules/api/signIn';
import type { Api } from '../http/Api';
import * as pages from '../pages/signInPages';
import { Refusal } from '../utils/Refusal';
import type { Services } from '../wiring/wireServices';

type Typed = Record<string, unknown>;

const text = (value: unknown): string => (typeof value === 'string' ? value : '');

/** A form's hidden values come in its body; a script may leave them in the address. */
const typedIn = (request: FastifyRequest): Typed => ({ ...(request.query as Typed), ...(request.body as Typed) });

const show = (reply: FastifyReply, html: string, status = 200): FastifyReply =>
  reply.code(status).type('text/html; charset=utf-8').send(html);

/** Checks what was typed and acts on it. If either refuses, draws the form again with the reason. */
async function submit<T>(
  reply: FastifyReply,
  schema: z.ZodType<T>,
  draw: (state: pages.FormState) => string,
  state: pages.FormState,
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

function addPages(api: Api, { signIn, credentials, passwordReset }: Services): void {
  const about = (summary: string) => ({ config: { public: true }, schema: { summary } });

  /** A request that the app would not make is never redirected anywhere. */
  function requestOf(request: FastifyRequest): SignInRequest {
    const { data } = signInRequest.safeParse(typedIn(request));
    if (data && signIn.returnsTo(data.redirect_uri)) return data;
    throw new Refusal(400, 'bad_input', "This sign-in link isn't one of ours. Go back to the app and start again.");
  }

  const doors = [
    { url: '/auth/authorize', name: 'sign-in', draw: pages.signInPage, schema: signInForm, prove: 'check' },
    { url: '/auth/register', name: 'create-account', draw: pages.registerPage, schema: registerForm, prove: 'register' },
  ] as const;
  for (const { url, name, draw, schema, prove } of doors) {
    api.get(url, about(`The ${name} page`), (request, reply) => show(reply, draw({ carried: requestOf(request) })));
    api.post(url, about(`Takes the ${name} form, and redirects to the app with a code`), (request, reply) => {
      const carried = requestOf(request);
      return submit(reply, schema, draw, { carried }, async typed =>
        reply.redirect(await signIn.grant(await credentials[prove](typed, request.ip), carried), 303)
      );
    });
  }

  const forgotState = (request: FastifyRequest): pages.FormState => ({ carried: signInRequest.safeParse(typedIn(request)).data ?? {} });
  api.get('/auth/forgot', about('The forgotten-password page'), (request, reply) =>
    show(reply, (passwordReset.canMail ? pages.forgotPage : pages.noMailPage)(forgotState(request)))
  );
  api.post('/auth/forgot', about('Mails a reset link, if the email has an account'), (request, reply) => {
    const state = forgotState(request);
    if (!passwordReset.canMail) return show(reply, pages.noMailPage(state));
    return submit(reply, forgotForm, pages.forgotPage, state, async ({ email }) => {
      await passwordReset.mailLink(email, request.ip);
      return show(reply, pages.mailedPage({ ...state, email }));
    });
  });

  async function resetState(request: FastifyRequest): Promise<{ carried: { token: string }; email: string }> {
    const token = text(typedIn(request).token);
    return { carried: { token }, email: (await passwordReset.identityOf(token)).email };
  }
  api.get('/auth/reset', about('The page that a reset link opens'), async (request, reply) =>
    show(reply, pages.resetPage(await resetState(request)))
  );
  api.post('/auth/reset', about('Sets a new password and ends every session'), async (request, reply) => {
    const state = await resetState(request);
    return submit(reply, resetForm, pages.resetPage, state, async ({ password }) => {
      await passwordReset.choosePassword(state.carried.token, password);
      return show(reply, pages.resetDonePage());
    });
  });
}

export async function addSignInPageRoutes(scope: Api, services: Services): Promise<void> {
  await scope.register(formbody);
  scope.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  scope.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Refusal)) throw error;
    return show(reply, pages.refusalPage(error), error.status);
  });
  addPages(scope, services);
}
