import { badField } from './Refusal';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

export interface Page<T> {
  items: T[];
  next_cursor: string | null;
}

export interface Position {
  at: Date;
  id: string;
}

const CURSOR = /^(\d{1,13})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function readCursor(cursor: string): Position {
  const [, time, id] = CURSOR.exec(cursor) ?? [];
  if (!time || !id) throw badField('cursor', 'That cursor is not one of ours. Start again from the first page.');
  return { at: new Date(Number(time)), id };
}

/** Cuts rows that were fetched with `keyset` down to one page. */
export function toPage<T>(rows: T[], { limit }: PageRequest, positionOf: (row: T) => Position): Page<T> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const position = last && positionOf(last);
  return { items, next_cursor: position ? `${position.at.getTime()}_${position.id}` : null };
}

export const mapPage = <T, U>(page: Page<T>, show: (item: T) => U): Page<U> => ({ ...page, items: page.items.map(show) });
