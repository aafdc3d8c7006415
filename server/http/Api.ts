import type { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Needs no token. Every other route does. */
    public?: boolean;
    /** Does not count toward the account's requests a minute. */
    unmetered?: boolean;
  }
  interface FastifyRequest {
    /** The signed-in account. On a public route it is empty until `signIn` is awaited. */
    userId: string;
    /** For a public route that is private in part: resolves to the account, or refuses with 401. */
    signIn(): Promise<string>;
  }
  interface FastifyReply {
    /** Answers 201 with what `create` gives. Under an Idempotency-Key it runs once, in one transaction with the kept reply. */
    createOnce(create: () => Promise<unknown>): Promise<never>;
  }
}
