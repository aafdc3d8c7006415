import type { FeedMark, PairFeedRepository } from '../../repositories/PairFeedRepository';
import { PairIndex } from './pairIndex/PairIndex';

/** The oldest that an answer may be, whatever becomes of the background pass. */
const STALE_MS = 1500;

/** Keeps the index equal to the database. One read is under way at a time, and all who wait share it. */
export class IndexFollower {
  private index = new PairIndex();
  private mark: FeedMark | undefined;
  private writes = 0;
  /** As they stood when the last read that succeeded began. Elapsed time is meant, so not the injected clock. */
  private seen = { writes: 0, at: -Infinity };
  private reading: Promise<void> | undefined;

  constructor(private readonly feed: PairFeedRepository) {}

  /** This server has committed a change. */
  noteWrite(): void {
    this.writes++;
  }

  /** The index, once it holds every change that this server has committed so far. Use it before the next `await`. */
  async current(): Promise<PairIndex> {
    const { writes } = this;
    const oldest = performance.now() - STALE_MS;
    while (this.seen.writes < writes || this.seen.at < oldest) await this.catchUp();
    return this.index;
  }

  catchUp(): Promise<void> {
    return (this.reading ??= this.read().finally(() => (this.reading = undefined)));
  }

  private async read(): Promise<void> {
    const began = { writes: this.writes, at: performance.now() };
    const { mark } = this;
    const later = mark && (await this.feed.changesSince(mark, pair => this.index.apply(pair)));
    // Transaction numbers run backward only when the database has been replaced or rewound.
    if (later && later.next >= mark.next) this.mark = later;
    else await this.rebuild();
    this.seen = began;
  }

  private async rebuild(): Promise<void> {
    const index = new PairIndex();
    this.mark = await this.feed.everyActive(pair => index.apply(pair));
    this.index = index;
  }
}
