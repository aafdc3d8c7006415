export interface OrderDraft {
  /** The same attempt is charged at most once, however often it is sent. */
  attempt_id: string;
  buyer_id: string;
  amount_cents: number;
}

export interface Intent {
  ref: string;
  status: 'approved' | 'declined' | 'pending';
  /** For the buyer, on a decline. */
  message?: string;
}

export interface Payout {
  /** The same order is paid out at most once. */
  order_id: string;
  account_id: string;
  amount_cents: number;
}

/** A payment provider. It is never called inside a transaction, and a call that throws may still have taken effect. */
export interface PaymentService {
  readonly movesRealMoney: boolean;
  createIntent(draft: OrderDraft): Promise<Intent>;
  /** Undefined if the provider has no record of the attempt. */
  lookUp(attemptId: string): Promise<Intent | undefined>;
  /** Returns the whole charge, at most once. */
  refund(ref: string): Promise<void>;
  payOut(payout: Payout): Promise<void>;
  /** Gives the provider's id for the seller's account. */
  openPayoutAccount(userId: string, holderName: string): Promise<string>;
}
