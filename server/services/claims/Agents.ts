import { id } from '@outgrown/rules/api/common';
import type { AgentRepository } from '../../repositories/AgentRepository';
import { notAllowed, notFound } from '../../utils/Refusal';

export class Agents {
  constructor(private readonly store: AgentRepository) {}

  /** Asks the database each time, so that a revocation holds at once on every server. */
  async admit(userId: string): Promise<void> {
    if (!(await this.store.isAgent(userId))) throw notAllowed('Only Outgrown support can open this.');
  }

  async setSupport(accountId: string, on: boolean): Promise<void> {
    const { data: userId } = id.safeParse(accountId.trim());
    if (!userId || !(await this.store.setSupport(userId, on))) throw notFound('account');
  }
}
