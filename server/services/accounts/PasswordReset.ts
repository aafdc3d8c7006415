import { plainEmail } from '@outgrown/rules/credentials';
import type { Transactions } from '../../database/Database';
import type { Identity, IdentityRepository } from '../../repositories/IdentityRepository';
import type { Clock } from '../../utils/Clock';
import { Refusal } from '../../utils/Refusal';
import { digest, newSecret } from '../../utils/secrets';
import type { Mailer } from '../mail/Mailer';
import type { Accounts } from './Accounts';
import type { Passwords } from './Passwords';
import type { Sessions } from './Sessions';
import type { Allowance, Throttle } from './Throttle';

const LINK_LIFE_MS = 60 * 60_000;

const mailsAnHour = (name: string, most: number): Allowance => ({
  name,
  most,
  minutes: 60,
  message: `That is ${most} reset emails in an hour. Check your spam folder, or try again later.`,
});

export class PasswordReset {
  constructor(
    private readonly transactions: Transactions,
    private readonly identities: IdentityRepository,
    private readonly passwords: Passwords,
    private readonly accounts: Accounts,
    private readonly sessions: Sessions,
    private readonly throttle: Throttle,
    private readonly mailer: Mailer | undefined,
    private readonly clock: Clock,
    private readonly publicUrl: string
  ) {}

  get canMail(): boolean {
    return this.mailer !== undefined;
  }

  /** For the operator's command. */
  async linkFor(email: string): Promise<string> {
    const identity = await this.identities.byEmail(plainEmail(email));
    if (!identity) throw new Refusal(404, 'not_found', 'No account has that email.');
    return this.newLink(identity);
  }

  /** Answers before it looks the email up, so that neither the answer nor its time tells who has an account. */
  async mailLink(email: string, from: string): Promise<void> {
    await this.throttle.spend(mailsAnHour('reset-from', 60), from);
    await this.throttle.spend(mailsAnHour('reset-to', 5), email);
    this.mailer?.sendLater(async () => {
      const identity = await this.identities.byEmail(email);
      if (!identity) return undefined;
      const lines = [
        'Open this link to choose a new Outgrown password:',
        await this.newLink(identity),
        "It works once, for an hour. If you didn't ask for it, ignore this email and your password stays as it is.",
      ];
      return { to: identity.email, subject: 'Reset your Outgrown password', text: lines.join('\n\n') };
    });
  }

  async identityOf(token: string): Promise<Identity> {
    const identity = await this.identities.ofResetLink(digest(token), this.clock.now());
    if (!identity) throw new Refusal(400, 'stale_link', 'This link has been used or is over an hour old. Please ask for a new one.');
    return identity;
  }

  async choosePassword(token: string, password: string): Promise<void> {
    const { id } = await this.identityOf(token);
    const hash = await this.passwords.hash(password);
    await this.transactions.run(async () => {
      await this.identities.lock(id);
      // Again under the lock: of two uses at once, the first removes the link.
      await this.identityOf(token);
      await this.identities.setPassword(id, hash);
      const userId = await this.accounts.idOfIdentity(id);
      if (!userId) return;
      await this.accounts.setPushToken(userId, null);
      await this.sessions.endAllOf(userId);
    });
  }

  private async newLink({ id }: Identity): Promise<string> {
    const token = newSecret();
    const expires_at = new Date(this.clock.now().getTime() + LINK_LIFE_MS);
    await this.identities.addResetLink({ token_hash: digest(token), identity_id: id, expires_at });
    return `${this.publicUrl}/auth/reset?token=${token}`;
  }
}
