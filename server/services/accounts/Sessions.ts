import { LRUCache } from 'lru-cache';
import type { Transactions } from '../../database/Database';
import type { SessionRepository, StoredSession } from '../../repositories/SessionRepository';
import type { Clock } from '../../utils/Clock';
import { digest, newSecret } from '../../utils/secrets';

const LIFE_MS = 30 * 24 * 60 * 60_000;
/** A use is written down at most this often, so that reading costs no write. */
const RENEW_AFTER_MS = 60_000;
/** How long memory is believed, and so how late another server's sign-out can be seen here. */
const TRUST_MS = 1500;

interface Known {
  hash: string;
  /** A promise while the database is asked, shared by the requests that come meanwhile. */
  userId: string | Promise<string | undefined>;
  renewAt: number;
}

export class Sessions {
  private readonly known = new LRUCache<string, Known>({ max: 50_000, ttl: TRUST_MS });
  private readonly endListeners: ((hashes: string[]) => void)[] = [];

  constructor(
    private readonly transactions: Transactions,
    private readonly store: SessionRepository,
    private readonly clock: Clock
  ) {}

  async start(userId: string): Promise<string> {
    const token = newSecret();
    await this.store.add({ token_hash: digest(token), user_id: userId, expires_at: new Date(this.clock.now().getTime() + LIFE_MS) });
    return token;
  }

  /** The id of the token's account: at once if the token was checked a moment ago. */
  authenticate(token: string): string | Promise<string | undefined> {
    const now = this.clock.now();
    const known = this.known.get(token);
    if (known && now.getTime() < known.renewAt) return known.userId;

    const hash = digest(token);
    const userId = this.check(hash, now);
    const entry: Known = { hash, userId, renewAt: now.getTime() + RENEW_AFTER_MS };
    this.known.set(token, entry);
    // The answer fills in this entry and never adds one, so a session that ended meanwhile is not brought back.
    userId.then(
      found => (found ? (entry.userId = found) : this.known.delete(token)),
      () => this.known.delete(token)
    );
    return userId;
  }

  async end(token: string): Promise<void> {
    this.forget(await this.store.remove(digest(token)));
  }

  async endAllOf(userId: string): Promise<void> {
    this.forget(await this.store.removeAllOf(userId));
  }

  onEnd(listener: (hashes: string[]) => void): void {
    this.endListeners.push(listener);
  }

  /** Which of these sessions are over. Asking does not count as using them. */
  async endedAmong(hashes: string[]): Promise<string[]> {
    const live = new Set((await this.store.live(hashes, this.clock.now())).map(session => session.token_hash));
    return hashes.filter(hash => !live.has(hash));
  }

  private async check(hash: string, now: Date): Promise<string | undefined> {
    const [session] = await this.store.live([hash], now);
    const expiry = now.getTime() + LIFE_MS;
    if (session && expiry - session.expires_at.getTime() >= RENEW_AFTER_MS) await this.store.extend(hash, new Date(expiry));
    return session?.user_id;
  }

  private forget(ended: StoredSession[]): void {
    const hashes = new Set(ended.map(session => session.token_hash));
    if (hashes.size === 0) return;
    this.transactions.afterCommit(() => {
      for (const [token, { hash }] of [...this.known.entries()]) if (hashes.has(hash)) this.known.delete(token);
      this.endListeners.forEach(listener => listener([...hashes]));
    });
  }
}
