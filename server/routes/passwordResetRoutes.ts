import type { FastifyRequest } from 'fastify';
import { forgotForm, resetForm, signInRequest } from '@outgrown/rules/api/signIn';
import type { Api } from '../http/Api';
import * as pages from '../pages/signInPages';
import type { Services } from '../wiring/wireServices';
import { about, show, submit, takeForms, text, typedIn } from './formPages';

export async function addPasswordResetRoutes(api: Api, { passwordReset }: Services): Promise<void> {
  await takeForms(api);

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
