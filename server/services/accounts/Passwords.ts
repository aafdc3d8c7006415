import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { plainPassword } from '@outgrown/rules/credentials';

/** Argon2id with the library's costs (19 MB, two passes). Two at a time, which leaves threads for reading photos. */
export class Passwords {
  private readonly queue = pLimit(2);

  hash(password: string): Promise<string> {
    return this.queue(() => hash(plainPassword(password)));
  }

  /** With nothing stored it takes as long, so the time of an answer does not tell whether an email has an account. */
  async matches(password: string, stored: string | undefined): Promise<boolean> {
    if (stored) return this.queue(() => verify(stored, plainPassword(password)));
    await this.hash(password);
    return false;
  }
}
