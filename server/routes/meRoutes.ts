import { deletionQuery, me, meChange, pushToken, session, sessionRequest } from '@outgrown/rules/api/accounts';
import type { Api } from '../http/Api';
import { bearerToken } from '../http/bearerAuth';
import type { Services } from '../wiring/wireServices';

export function addMeRoutes(api: Api, { signIn, accounts, accountDeletion }: Services): void {
  api.post(
    '/auth/session',
    {
      config: { public: true },
      schema: { summary: 'Trades a sign-in code for a session', body: sessionRequest, response: { 201: session } },
    },
    async (request, reply) => {
      const started = await signIn.exchange(request.body);
      return reply.code(201).header('cache-control', 'no-store').send(started);
    }
  );

  api.delete('/auth/session', { config: { unmetered: true }, schema: { summary: 'Signs out' } }, async (request, reply) => {
    await signIn.signOut(request.userId, bearerToken(request) ?? '');
    return reply.code(204).send();
  });

  api.get('/me', { schema: { summary: 'Your account', response: { 200: me } } }, request => accounts.profile(request.userId));

  api.patch('/me', { schema: { summary: 'Changes your name or avatar', body: meChange, response: { 200: me } } }, request =>
    accounts.change(request.userId, request.body)
  );

  api.delete('/me', { schema: { summary: 'Deletes your account', querystring: deletionQuery } }, async (request, reply) => {
    await accountDeletion.delete(request.userId, request.query.forfeit_credit === 'true');
    return reply.code(204).send();
  });

  api.put('/me/push-token', { schema: { summary: "Registers this device's push token", body: pushToken } }, async (request, reply) => {
    await accounts.setPushToken(request.userId, request.body.token);
    return reply.code(204).send();
  });
}
