/**
 * `Promise.all` for steps of one transaction, whose statements then share a round trip.
 * It throws the earliest failure only once every step has ended, so that none carries on outside the transaction.
 */
export async function together<Steps extends readonly unknown[]>(
  ...steps: Steps
): Promise<{ -readonly [At in keyof Steps]: Awaited<Steps[At]> }> {
  try {
    return await Promise.all(steps);
  } catch (error) {
    await Promise.allSettled(steps);
    throw error;
  }
}
