import { isAftermath } from '../database/failures';

/**
 * `Promise.all` for steps of one transaction, whose statements then share a round trip.
 * It throws only once every step has ended, so that none carries on outside the transaction.
 * One failed statement fails those after it, whose steps may end sooner. The cause is what is thrown, so that a deadlock is tried again.
 */
export async function together<Steps extends readonly unknown[]>(
  ...steps: Steps
): Promise<{ -readonly [At in keyof Steps]: Awaited<Steps[At]> }> {
  try {
    return await Promise.all(steps);
  } catch (error) {
    const failures: unknown[] = (await Promise.allSettled(steps)).flatMap(step => (step.status === 'rejected' ? [step.reason] : []));
    throw failures.find(failure => !isAftermath(failure)) ?? error;
  }
}
