import { sql } from 'drizzle-orm';
import type { PairCard } from '@outgrown/rules/api/listings';
import type { Database } from '../database/Database';

export type IndexedPair = Omit<PairCard, 'status' | 'created_at'> & { active: boolean; created_ms: number };

/** Which transactions a read saw: all below `next`, but for those that were `running`. */
export interface FeedMark {
  next: number;
  running: number[];
}

const BATCH = 1000;

const COLUMNS = sql.raw(`id, seller_id, title, brand, size_system, size_value, width, condition, shoe_type, price_cents, shipping_cents,
  photo_ids[1] as cover_id, status = 'active' as active, round(date_part('epoch', created_at) * 1000) as created_ms`);

function readMark(snapshot: string): FeedMark {
  const [, next, running] = snapshot.split(':');
  return { next: Number(next), running: running ? running.split(',').map(Number) : [] };
}

/** The upper bound passes over stamps that came from another cluster, as in a database moved by pg_dump. */
const unseen = ({ next, running }: FeedMark) =>
  sql`(changed_xid >= ${next} and changed_xid < pg_snapshot_xmax(pg_current_snapshot())::text::bigint)
    or changed_xid = any(${`{${running.join(',')}}`}::text::bigint[])`;

/** Listings by the transaction that last wrote them. Unlike a time or a sequence, that loses nothing to commits out of order. */
export class PairFeedRepository {
  constructor(private readonly database: Database) {}

  /** Gives `take` every listing written since `mark`, each as it now is, and returns the mark to go on from. */
  async changesSince(mark: FeedMark, take: (pair: IndexedPair) => void): Promise<FeedMark> {
    const { rows } = await this.database.sql.execute<IndexedPair & { snapshot: string }>(sql`
      select pg_current_snapshot()::text as snapshot, changed.*
      from (select 1) always left join (select ${COLUMNS} from listings where ${unseen(mark)} limit ${sql.raw(`${BATCH}`)}) changed on true`);
    if (rows.length === BATCH) return this.stream(unseen(mark), take);
    for (const row of rows) if (row.id) take(row);
    return readMark(rows[0]!.snapshot);
  }

  everyActive(take: (pair: IndexedPair) => void): Promise<FeedMark> {
    return this.stream(sql`status = 'active'`, take);
  }

  private stream(condition: ReturnType<typeof unseen>, take: (pair: IndexedPair) => void): Promise<FeedMark> {
    return this.database.snapshot(async () => {
      const run = async <Row extends Record<string, unknown>>(query: typeof condition) =>
        (await this.database.sql.execute<Row>(query)).rows;
      const [moment] = await run<{ snapshot: string }>(sql`select pg_current_snapshot()::text as snapshot`);
      await run(sql`declare pair_feed no scroll cursor for select ${COLUMNS} from listings where ${condition}`);
      for (let more = true; more;) {
        const rows = await run<IndexedPair>(sql.raw(`fetch ${BATCH} from pair_feed`));
        rows.forEach(row => take(row));
        more = rows.length === BATCH;
      }
      return readMark(moment!.snapshot);
    });
  }
}
