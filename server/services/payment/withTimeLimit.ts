import type { PaymentService } from './PaymentService';

export const PROVIDER_SECONDS = 10;

function limited<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The payment provider did not answer in time')), PROVIDER_SECONDS * 1000);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A provider that hangs must not hang a checkout or a background job with it. */
export const withTimeLimit = (provider: PaymentService): PaymentService => ({
  movesRealMoney: provider.movesRealMoney,
  createIntent: draft => limited(provider.createIntent(draft)),
  lookUp: attemptId => limited(provider.lookUp(attemptId)),
  refund: ref => limited(provider.refund(ref)),
  payOut: payout => limited(provider.payOut(payout)),
  openPayoutAccount: (userId, holderName) => limited(provider.openPayoutAccount(userId, holderName)),
});
