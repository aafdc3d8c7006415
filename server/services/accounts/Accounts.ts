import { randomInt, randomUUID } from 'node:crypto';
import type { MeChange } from '@outgrown/rules/api/accounts';
import { neutralName } from '@outgrown/rules/text';
import type { Transactions } from '../../database/Database';
import type { Account, AccountRepository, Profile } from '../../repositories/AccountRepository';
import type { Clock } from '../../utils/Clock';
import { Refusal } from '../../utils/Refusal';
import type { PhotoLibrary } from '../media/PhotoLibrary';
import type { PushSender } from '../push/PushSender';

function stillThere<T>(account: T | undefined): T {
  if (!account) throw new Refusal(401, 'signed_out', 'This account has been deleted.');
  return account;
}

export class Accounts {
  constructor(
    private readonly transactions: Transactions,
    private readonly store: AccountRepository,
    private readonly photos: PhotoLibrary,
    private readonly push: PushSender,
    private readonly clock: Clock
  ) {}

  async open(identityId: string): Promise<string> {
    const [id, now] = [randomUUID(), this.clock.now()];
    const display_name = neutralName(randomInt(1000, 10_000));
    await this.store.add({ id, auth_subject: identityId, display_name, guardian_confirmed_at: now, created_at: now });
    return id;
  }

  idOfIdentity(identityId: string): Promise<string | undefined> {
    return this.store.idOfIdentity(identityId);
  }

  async profile(userId: string): Promise<Profile> {
    return stillThere(await this.store.profile(userId));
  }

  /** Keeps the account from being deleted until the open transaction ends. */
  async hold(userId: string): Promise<void> {
    stillThere(await this.store.hold(userId));
  }

  /** Runs `work` in a transaction, one at a time for an account, so that a count or a default that it reads stays true. */
  inTurn<T>(userId: string, work: (account: Account) => Promise<T>): Promise<T> {
    return this.transactions.run(async () => work(stillThere(await this.store.lock(userId, 'no key update'))));
  }

  change(userId: string, change: MeChange): Promise<Profile> {
    return this.inTurn(userId, async account => {
      const { display_name = account.display_name, avatar_id = account.avatar_id } = change;
      if (avatar_id !== account.avatar_id) {
        if (avatar_id) await this.photos.attach(userId, 'avatar', [avatar_id]);
        if (account.avatar_id) await this.photos.release([account.avatar_id]);
      }
      await this.store.change(userId, { display_name, avatar_id });
      return this.profile(userId);
    });
  }

  /** A device belongs to whoever signed in on it last. */
  setPushToken(userId: string, token: string | null): Promise<void> {
    return this.transactions.run(async () => {
      if (token) {
        await this.store.dropPushToken(token);
        this.transactions.afterCommit(() => this.push.register(token));
      }
      await this.store.change(userId, { push_token: token });
    });
  }
}
