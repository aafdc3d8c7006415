import type { FastifyRequest } from 'fastify';
import { registerForm, signInForm, type SignInRequest, signInRequest } from '@outgrown/rules/api/signIn';
import type { Api } from '../http/Api';
import * as pages from '../pages/signInPages';
import { Refusal } from '../utils/Refusal';
import type { Services } from '../wiring/wireServices';
import { about, show, submit, takeForms, typedIn } from './formPages';

export async function addSignInPageRoutes(api: Api, { signIn, credentials }: Services): Promise<void> {
  await takeForms(api);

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
}
