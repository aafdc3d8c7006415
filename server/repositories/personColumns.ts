import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

type Shown = 'id' | 'display_name' | 'rating_avg' | 'rating_count';

/** Selects all that others see of a user, from `users` or an alias of it. */
export function personColumns<T extends Record<Shown | 'avatar_id', PgColumn>>(
  user: T
): Pick<T, Shown> & { avatar_url: SQL<string | null> } {
  return {
    id: user.id,
    display_name: user.display_name,
    avatar_url: sql<string | null>`'/media/' || ${user.avatar_id} || '?size=thumb'`,
    rating_avg: user.rating_avg,
    rating_count: user.rating_count,
  };
}
