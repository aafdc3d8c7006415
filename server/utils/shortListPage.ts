import type { Page, PageRequest } from './paging';
import { badField } from './Refusal';

/** Pages a list that is short enough to read whole. The cursor is the id of the last item shown. */
export function shortListPage<T extends { id: string }>(all: T[], { cursor, limit }: PageRequest): Page<T> {
  const start = all.findIndex(item => item.id === cursor) + 1;
  if (cursor !== undefined && start === 0) throw badField('cursor', 'That cursor is not in this list. Start again from the first page.');
  const items = all.slice(start, start + limit);
  return { items, next_cursor: start + limit < all.length ? (items.at(-1)?.id ?? null) : null };
}
