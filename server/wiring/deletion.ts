import { AccountRepository } from '../repositories/AccountRepository';
import { IdempotencyRepository } from '../repositories/IdempotencyRepository';
import { AccountDeletion } from '../services/accounts/AccountDeletion';
import type { AccountServices } from './accounts';
import type { Core } from './Core';
import type { DealServices } from './deals';
import type { OrderServices } from './orders';

export interface DeletionServices {
  accountDeletion: AccountDeletion;
}

export function wireDeletion({ database, clock, logger }: Core, earlier: AccountServices & DealServices & OrderServices): DeletionServices {
  const [accounts, keptReplies] = [new AccountRepository(database), new IdempotencyRepository(database)];
  return { accountDeletion: new AccountDeletion(database, accounts, keptReplies, earlier, clock, logger) };
}
