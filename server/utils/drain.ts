import { together } from './together';

const BATCH = 8;

/** Works through a queue in small batches. A failure ends the pass, once the rest of its batch is done. */
export async function drain<T>(take: (limit: number) => Promise<T[]>, handle: (item: T) => Promise<unknown>): Promise<void> {
  for (let batch = await take(BATCH); batch.length > 0; batch = await take(BATCH)) {
    await together(...batch.map(handle));
  }
}
