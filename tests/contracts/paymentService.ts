import { randomUUID } from 'node:crypto';
import type { PaymentService } from '../../server/services/payment/PaymentService';

export interface PaymentTrial {
  /** A new client of the same provider account, as after a restart. */
  connect(): PaymentService;
  /** An amount that the provider's test mode declines. */
  declinedCents: number;
  /** From the provider's own books: what the buyer is out of pocket for this attempt, after refunds. */
  netChargedCents(attemptId: string): Promise<number>;
  /** From the provider's own books. */
  paidOutCents(orderId: string): Promise<number>;
}

/** What Outgrown relies on to charge, refund and pay out once. Call it in a test file for any new provider. */
export function describePaymentService(name: string, { connect, declinedCents, netChargedCents, paidOutCents }: PaymentTrial) {
  const newDraft = (amount_cents = 3600) => ({ attempt_id: randomUUID(), buyer_id: randomUUID(), amount_cents });
  const atOnceAndLater = async <T>(call: (provider: PaymentService) => Promise<T>) => [
    ...(await Promise.all([call(connect()), call(connect())])),
    await call(connect()),
  ];

  describe(`${name} as a PaymentService`, () => {
    test('charges an attempt once, however often it is sent', async () => {
      const draft = newDraft();
      const intents = await atOnceAndLater(provider => provider.createIntent(draft));
      expect(intents.at(-1)).toMatchObject({ status: 'approved' });
      expect(new Set(intents.map(intent => intent.ref)).size).toBe(1);
      expect(await netChargedCents(draft.attempt_id)).toBe(3600);
    });

    test('finds an attempt as soon as it has answered it, and a look-up charges nothing', async () => {
      const draft = newDraft();
      expect(await connect().lookUp(draft.attempt_id)).toBeUndefined();
      expect(await netChargedCents(draft.attempt_id)).toBe(0);
      const intent = await connect().createIntent(draft);
      expect(await connect().lookUp(draft.attempt_id)).toEqual(intent);
    });

    test('gives a decline as a result with a message, and keeps to it', async () => {
      const draft = newDraft(declinedCents);
      const declined = { status: 'declined', message: expect.stringMatching(/\w/) };
      expect(await connect().createIntent(draft)).toMatchObject(declined);
      expect(await connect().createIntent(draft)).toMatchObject(declined);
      expect(await connect().lookUp(draft.attempt_id)).toMatchObject(declined);
      expect(await netChargedCents(draft.attempt_id)).toBe(0);
    });

    test('refunds the whole charge once, and a late repeat does not charge it again', async () => {
      const draft = newDraft();
      const { ref } = await connect().createIntent(draft);
      await atOnceAndLater(provider => provider.refund(ref));
      await connect().createIntent(draft);
      expect(await netChargedCents(draft.attempt_id)).toBe(0);
    });

    test('does not confirm a refund of a charge that it never made', async () => {
      const { ref } = await connect().createIntent(newDraft(declinedCents));
      await expect(connect().refund(ref)).rejects.toThrow();
    });

    test('pays an order out once and in full', async () => {
      const payout = { order_id: randomUUID(), account_id: await connect().openPayoutAccount(randomUUID(), 'Ann Lee'), amount_cents: 3600 };
      await atOnceAndLater(provider => provider.payOut(payout));
      expect(await paidOutCents(payout.order_id)).toBe(3600);
    });
  });
}
