import type { FastifyRequest } from 'fastify';
import { Refusal } from '../utils/Refusal';
import type { Api } from './Api';

export interface Authenticator {
  /** The id of the token's account. Answering without a promise keeps the request off the microtask queue. */
  authenticate(token: string): string | undefined | Promise<string | undefined>;
}

const BEARER = /^bearer +(\S{1,512})$/i;

export function requireBearerTokens(api: Api, sessions: Authenticator): void {
  const identify = (request: FastifyRequest): ReturnType<Authenticator['authenticate']> => {
    const token = bearerToken(request);
    return token && sessions.authenticate(token);
  };

  api.decorateRequest('userId', '');
  api.decorateRequest('signIn', async function (this: FastifyRequest) {
    const userId = await identify(this);
    if (!userId) throw signedOut();
    return (this.userId = userId);
  });

  api.addHook('onRequest', (request, _reply, done) => {
    if (request.routeOptions.config.public || request.is404) return done();
    const admit = (userId: string | undefined): void => {
      if (!userId) return done(signedOut());
      request.userId = userId;
      done();
    };
    const found = identify(request);
    if (typeof found === 'object') found.then(admit, done);
    else admit(found);
  });
}

export const bearerToken = (request: FastifyRequest): string | undefined => BEARER.exec(request.headers.authorization ?? '')?.[1];

const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Please sign in again.');
