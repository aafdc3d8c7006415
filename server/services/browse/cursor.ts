import { SORTS, type Sort } from '@outgrown/rules/filters';
import { readCursor } from '../../utils/paging';
import type { Standing } from './pairIndex/PairIndex';

/** The sort that it is for and the pair's total, then an ordinary cursor. */
export const cursorAt = (sort: Sort, { total, created, id }: Standing): string => `${SORTS.indexOf(sort)}_${total}_${created}_${id}`;

/** Refuses a cursor that is malformed or is for another sort. */
export function standingAt(sort: Sort, cursor: string): Standing {
  const [, sortNumber, total, rest = ''] = /^(\d)_(\d{1,6})_(.*)$/.exec(cursor) ?? [];
  const { at, id } = readCursor(SORTS[Number(sortNumber)] === sort ? rest : '');
  return { total: Number(total), created: at.getTime(), id };
}
