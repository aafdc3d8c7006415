import { randomUUID } from 'node:crypto';
import { addressProblems, type PostalAddress, tidyAddress } from '@outgrown/rules/address';
import type { AddressChange, NewAddress } from '@outgrown/rules/api/accounts';
import { LIMITS } from '@outgrown/rules/limits';
import type { AddressRepository, StoredAddress } from '../../repositories/AddressRepository';
import type { Clock } from '../../utils/Clock';
import { notFound, Refusal, wrongState } from '../../utils/Refusal';
import type { Accounts } from './Accounts';

function pick(book: StoredAddress[], id: string): StoredAddress {
  const address = book.find(entry => entry.id === id);
  if (!address) throw notFound('address');
  return address;
}

/** Whoever has an address has exactly one default. */
export class AddressBook {
  constructor(
    private readonly store: AddressRepository,
    private readonly accounts: Accounts,
    private readonly clock: Clock
  ) {}

  list(userId: string): Promise<StoredAddress[]> {
    return this.store.allOf(userId);
  }

  /** The copy that an order keeps. */
  async postal(userId: string, id: string): Promise<PostalAddress> {
    return tidyAddress(pick(await this.store.allOf(userId), id));
  }

  add(userId: string, typed: NewAddress): Promise<StoredAddress> {
    return this.accounts.inTurn(userId, async () => {
      const { length } = await this.store.allOf(userId);
      if (length >= LIMITS.addresses) {
        throw wrongState('limit_reached', `You can keep at most ${LIMITS.addresses} addresses. Delete one to add another.`);
      }
      const is_default = length === 0 || Boolean(typed.is_default);
      return this.save({
        line2: null,
        country: 'US',
        ...typed,
        id: randomUUID(),
        user_id: userId,
        is_default,
        created_at: this.clock.now(),
      });
    });
  }

  change(userId: string, id: string, change: AddressChange): Promise<StoredAddress> {
    return this.accounts.inTurn(userId, async () => {
      const book = await this.store.allOf(userId);
      const address = pick(book, id);
      const stepsDown = address.is_default && change.is_default === false;
      const keepsDefault = stepsDown && !(await this.passDefaultOn(book));
      return this.save({ ...address, ...change, ...(keepsDefault && { is_default: true }) });
    });
  }

  remove(userId: string, id: string): Promise<void> {
    return this.accounts.inTurn(userId, async () => {
      const book = await this.store.allOf(userId);
      if (pick(book, id).is_default) await this.passDefaultOn(book);
      await this.store.remove(id);
    });
  }

  /** To the newest of the others, if there is one. */
  private async passDefaultOn([, heir]: StoredAddress[]): Promise<boolean> {
    if (heir) await this.store.save({ ...heir, is_default: true });
    return heir !== undefined;
  }

  private async save(typed: StoredAddress): Promise<StoredAddress> {
    const problems = Object.entries(addressProblems(typed)).filter((entry): entry is [string, string] => entry[1] !== undefined);
    if (problems[0]) throw new Refusal(400, 'bad_input', problems[0][1], { fields: Object.fromEntries(problems) });
    const address = { ...typed, ...tidyAddress(typed) };
    await this.store.save(address);
    return address;
  }
}
