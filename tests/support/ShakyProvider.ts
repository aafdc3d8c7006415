import type { OrderDraft, PaymentService } from '../../server/services/payment/PaymentService';

/**
 * What happens to a charge. `reply lost`: it is made and the call fails. `cut off`: the same, and the provider then goes down.
 * `never arrives`: the call fails and nothing is made. `late`: the call fails, and the charge is made at `deliverLate`.
 */
export type Fate = 'fine' | 'decline' | 'reply lost' | 'cut off' | 'never arrives' | 'late';

const timeOut = () => new Error('timed out');

/** The local provider behind a network that the test controls. Give `overrides` to the server. */
export class ShakyProvider {
  fate: Fate = 'fine';
  /** Every call fails before it reaches the provider. */
  down = false;
  /** Refunds and payouts are made, and their calls fail. */
  losesConfirmations = false;
  /** The provider says that it has not decided on any charge. */
  undecided = false;
  /** Awaited before a charge reaches the provider. */
  beforeCharge: (() => unknown) | undefined;
  readonly drafts: OrderDraft[] = [];
  private readonly late: OrderDraft[] = [];
  private readonly declined = new Set<string>();
  private local!: PaymentService;

  readonly overrides = {
    payment: (local: PaymentService): PaymentService => {
      this.local = local;
      const reach = <T>(call: () => Promise<T>) => (this.down ? Promise.reject(timeOut()) : call());
      const confirm = () => (this.losesConfirmations ? Promise.reject(timeOut()) : undefined);
      return {
        movesRealMoney: false,
        createIntent: draft => reach(() => this.charge(draft)),
        lookUp: id => reach(async () => this.verdict(id) ?? local.lookUp(id)),
        refund: ref => reach(() => local.refund(ref).then(confirm)),
        payOut: payout => reach(() => local.payOut(payout).then(confirm)),
        openPayoutAccount: (userId, name) => local.openPayoutAccount(userId, name),
      };
    },
  };

  reset() {
    Object.assign(this, { fate: 'fine', down: false, losesConfirmations: false, undecided: false, beforeCharge: undefined });
    this.drafts.length = this.late.length = 0;
  }

  async deliverLate() {
    for (const draft of this.late.splice(0)) if (!this.declined.has(draft.attempt_id)) await this.local.createIntent(draft);
  }

  private verdict(ref: string) {
    if (this.declined.has(ref)) return { ref, status: 'declined', message: 'Your bank said no.' } as const;
    return this.undecided ? ({ ref, status: 'pending' } as const) : undefined;
  }

  private async charge(draft: OrderDraft) {
    const { fate } = this;
    this.drafts.push(draft);
    await this.beforeCharge?.();
    if (fate === 'late') this.late.push(draft);
    if (fate === 'late' || fate === 'never arrives') throw timeOut();
    if (fate === 'decline' && !(await this.local.lookUp(draft.attempt_id))) this.declined.add(draft.attempt_id);
    const intent = this.verdict(draft.attempt_id) ?? (await this.local.createIntent(draft));
    if (fate === 'cut off') this.down = true;
    if (fate === 'cut off' || fate === 'reply lost') throw timeOut();
    return intent;
  }
}
