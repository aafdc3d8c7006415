import OAuth2Server from '@node-oauth/oauth2-server';
import type { z } from 'zod';
import type { session, sessionRequest } from '@outgrown/rules/api/accounts';
import { CLIENT_ID, type SignInRequest } from '@outgrown/rules/api/signIn';
import type { Transactions } from '../../database/Database';
import type { Identity, IdentityRepository, SignInCode } from '../../repositories/IdentityRepository';
import type { Clock } from '../../utils/Clock';
import { badField, Refusal } from '../../utils/Refusal';
import { digest, newSecret } from '../../utils/secrets';
import type { Accounts } from './Accounts';
import type { Sessions } from './Sessions';

type SessionRequest = z.output<typeof sessionRequest>;

const CODE_LIFE_MS = 5 * 60_000;

const staleCode = (): Refusal => new Refusal(400, 'invalid_grant', "That sign-in didn't finish. Please sign in again.");

/** The authorization code flow with S256 PKCE: a proven identity earns a code, and the app trades the code for a session. */
export class SignIn {
  constructor(
    private readonly transactions: Transactions,
    private readonly identities: IdentityRepository,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
    private readonly clock: Clock,
    private readonly returnAddresses: string[]
  ) {}

  returnsTo(redirectUri: string): boolean {
    return this.returnAddresses.includes(redirectUri);
  }

  /** Where to send the browser, with the code. */
  async grant(identity: Identity, { redirect_uri, code_challenge, state }: SignInRequest): Promise<string> {
    const code = newSecret();
    await this.identities.addCode({
      code_hash: digest(code),
      identity_id: identity.id,
      password_version: identity.password_version,
      code_challenge,
      redirect_uri,
      expires_at: new Date(this.clock.now().getTime() + CODE_LIFE_MS),
    });
    return `${redirect_uri}?${new URLSearchParams({ code, ...(state !== undefined && { state }) })}`;
  }

  async exchange(request: SessionRequest): Promise<z.output<typeof session>> {
    const code = await this.identities.liveCode(digest(request.code), this.clock.now());
    if (!code) throw staleCode();
    // Asked before the code is spent, so that ticking the box and sending it again works.
    if (!request.adult_guardian && !(await this.accounts.idOfIdentity(code.identity_id))) {
      throw badField('adult_guardian', 'Please confirm that you are 18 or older, and a parent or guardian.', 'confirmation_needed');
    }
    await this.redeem(code, request);

    return this.transactions.run(async () => {
      const identity = await this.identities.lock(code.identity_id);
      if (identity?.password_version !== code.password_version) throw staleCode();
      const existing = await this.accounts.idOfIdentity(identity.id);
      const userId = existing ?? (await this.accounts.open(identity.id));
      return { token: await this.sessions.start(userId), user: await this.accounts.profile(userId), first_sign_in: !existing };
    });
  }

  signOut(userId: string, token: string): Promise<void> {
    return this.transactions.run(async () => {
      await this.accounts.setPushToken(userId, null);
      await this.sessions.end(token);
    });
  }

  /** The library spends the code, then checks the verifier and the return address. The token that it makes is not used. */
  private async redeem(code: SignInCode, request: SessionRequest): Promise<void> {
    const client = { id: CLIENT_ID, grants: ['authorization_code'] };
    const model: Omit<OAuth2Server.AuthorizationCodeModel, 'saveAuthorizationCode' | 'getAccessToken'> = {
      getClient: async () => client,
      getAuthorizationCode: async authorizationCode => ({
        authorizationCode,
        client,
        user: {},
        redirectUri: code.redirect_uri,
        codeChallenge: code.code_challenge,
        codeChallengeMethod: 'S256',
        // It reads the system's time, and the code's age has been judged by our clock.
        expiresAt: new Date(Date.now() + CODE_LIFE_MS),
      }),
      revokeAuthorizationCode: () => this.identities.spendCode(code.code_hash),
      saveToken: async (token: OAuth2Server.Token) => ({ ...token, client, user: {} }),
    };
    const body = { ...request, grant_type: 'authorization_code', client_id: CLIENT_ID };
    const headers = { 'content-type': 'application/x-www-form-urlencoded', 'content-length': '1' };
    try {
      await new OAuth2Server({ model: model as OAuth2Server.AuthorizationCodeModel }).token(
        new OAuth2Server.Request({ method: 'POST', query: {}, headers, body }),
        new OAuth2Server.Response(),
        { requireClientAuthentication: { authorization_code: false } }
      );
    } catch (error) {
      throw error instanceof OAuth2Server.ServerError ? ((error as { inner?: unknown }).inner ?? error) : staleCode();
    }
  }
}
