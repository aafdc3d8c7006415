import { randomUUID } from 'node:crypto';
import type { NewSizeAlert, SizeAlertChange } from '@outgrown/rules/api/alerts';
import { brandKey } from '@outgrown/rules/brands';
import { LIMITS } from '@outgrown/rules/limits';
import { sizeProblem } from '@outgrown/rules/sizes';
import type { SizeAlertRepository, StoredAlert } from '../../repositories/SizeAlertRepository';
import type { Clock } from '../../utils/Clock';
import { badField, notFound, wrongState } from '../../utils/Refusal';
import type { Accounts } from '../accounts/Accounts';

const DEFAULTS = { label: null, width: 'any', brand: null, enabled: true } as const;

export class SizeAlerts {
  constructor(
    private readonly store: SizeAlertRepository,
    private readonly accounts: Accounts,
    private readonly clock: Clock
  ) {}

  list(userId: string): Promise<StoredAlert[]> {
    return this.store.allOf(userId);
  }

  add(userId: string, typed: NewSizeAlert): Promise<StoredAlert> {
    return this.accounts.inTurn(userId, async () => {
      if ((await this.store.allOf(userId)).length >= LIMITS.savedSizes) {
        throw wrongState('limit_reached', `You can save at most ${LIMITS.savedSizes} sizes. Delete one to add another.`);
      }
      return this.save({ ...DEFAULTS, ...typed, id: randomUUID(), user_id: userId, created_at: this.clock.now() });
    });
  }

  change(userId: string, id: string, change: SizeAlertChange): Promise<StoredAlert> {
    return this.accounts.inTurn(userId, async () => this.save({ ...(await this.own(userId, id)), ...change }));
  }

  remove(userId: string, id: string): Promise<void> {
    return this.accounts.inTurn(userId, async () => this.store.remove((await this.own(userId, id)).id));
  }

  private async own(userId: string, id: string): Promise<StoredAlert> {
    const alert = (await this.store.allOf(userId)).find(entry => entry.id === id);
    if (!alert) throw notFound('size alert');
    return alert;
  }

  private async save(typed: Omit<StoredAlert, 'brand_key'>): Promise<StoredAlert> {
    const problem = sizeProblem(typed);
    if (problem) throw badField('size_value', problem);
    const brand = typed.brand || null;
    const alert = { ...typed, label: typed.label || null, brand, brand_key: brand && brandKey(brand) };
    await this.store.save(alert);
    return alert;
  }
}
