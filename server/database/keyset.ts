import { type Column, type SQL, sql } from 'drizzle-orm';
import { type PageRequest, readCursor } from '../utils/paging';

export interface Keyset {
  /** Undefined on the first page, which `and()` ignores. */
  after: SQL | undefined;
  order: SQL[];
  /** One more than the page holds, so that `toPage` can tell whether another follows. */
  limit: number;
}

/** The parts of a query for one page in order of time, then id. A plain ascending index on (..., time, id) serves both directions. */
export function keyset(time: Column, id: Column, page: PageRequest, first: 'newest' | 'oldest' = 'newest'): Keyset {
  const [beyond, direction] = first === 'newest' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const from = page.cursor === undefined ? undefined : readCursor(page.cursor);
  return {
    after: from && sql`(${time}, ${id}) ${beyond} (${from.at.toISOString()}::timestamptz, ${from.id}::uuid)`,
    order: [sql`${time} ${direction}`, sql`${id} ${direction}`],
    limit: page.limit + 1,
  };
}
