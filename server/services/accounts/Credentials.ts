import { LIMITS } from '@outgrown/rules/limits';
import type { Identity, IdentityRepository } from '../../repositories/IdentityRepository';
import type { Clock } from '../../utils/Clock';
import { Refusal, wrongState } from '../../utils/Refusal';
import type { Passwords } from './Passwords';
import type { Allowance, Throttle } from './Throttle';

export interface EmailAndPassword {
  email: string;
  password: string;
}

const FAILED_SIGN_INS: Allowance = {
  name: 'sign-in',
  most: LIMITS.failedSignIns,
  minutes: LIMITS.failedSignInMinutes,
  message: `That is ${LIMITS.failedSignIns} wrong tries. Please wait ${LIMITS.failedSignInMinutes} minutes, or reset your password.`,
};

/** Who someone is, by an email and a password. `from` is their network address. */
export class Credentials {
  constructor(
    private readonly identities: IdentityRepository,
    private readonly passwords: Passwords,
    private readonly throttle: Throttle,
    private readonly clock: Clock,
    private readonly rateLimitFactor: number
  ) {}

  async register({ email, password }: EmailAndPassword, from: string): Promise<Identity> {
    const most = Math.ceil(LIMITS.newAccountsPerHour * this.rateLimitFactor);
    const message = `At most ${most} accounts an hour can be made from one network. Please try again later.`;
    await this.throttle.spend({ name: 'register', most, minutes: 60, message }, from);

    const identity = await this.identities.add({ email, password_hash: await this.passwords.hash(password), created_at: this.clock.now() });
    if (identity) return identity;
    const taken = 'This email already has an account. Sign in instead.';
    throw wrongState('email_taken', taken, { fields: { email: taken } });
  }

  async check({ email, password }: EmailAndPassword, from: string): Promise<Identity> {
    const identity = await this.identities.byEmail(email);
    // Counted before the check, so that guesses made at once all count. A new password starts a new count.
    const takeBack = await this.throttle.spend(FAILED_SIGN_INS, email, String(identity?.password_version ?? 1), from);
    const matches = await this.passwords.matches(password, identity?.password_hash);
    if (!identity || !matches) throw new Refusal(401, 'wrong_password', "That email and password don't match. Check both and try again.");
    await takeBack();
    return identity;
  }
}
