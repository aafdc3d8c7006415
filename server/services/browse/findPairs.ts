import type { Sort } from '@outgrown/rules/filters';
import { SHIPPING_CENTS } from '@outgrown/rules/listing';
import type { PairIndex, Standing } from './pairIndex/PairIndex';
import { SHELF_BITS, SHELF_MASK } from './pairIndex/shelves';
import type { Block, Place } from './pairIndex/SortedEntries';
import type { Selection } from './Selection';

export interface Stretch {
  sort: Sort;
  after?: Standing | undefined;
  most: number;
}

/** Adds to `found` the wanted pairs of one block, from `from` in steps of `step`, until it holds `most`. */
function gather(
  { prices }: PairIndex,
  selection: Selection,
  block: Block,
  from: number,
  step: number,
  found: number[],
  most: number
): void {
  const { misses, wantedBrands, leastPrice, mostPrice, text } = selection;
  const { tags, slots, length } = block;
  const [shelfBits, shelfMask] = [SHELF_BITS, SHELF_MASK];
  for (let at = from; at >= 0 && at < length; at += step) {
    const tag = tags[at]!;
    if ((misses[tag & shelfMask]! | (wantedBrands[tag >>> shelfBits]! ^ 1)) !== 0) continue;
    const slot = slots[at]!;
    if ((text && !text.has(slot)) || prices[slot]! < leastPrice || prices[slot]! > mostPrice) continue;
    if (found.push(slot) === most) return;
  }
}

/** The slots of the next `most` wanted pairs, in order. */
export function findPairs(index: PairIndex, selection: Selection, { sort, after, most }: Stretch): number[] {
  const list = sort === 'newest' ? index.byTime : index.byTotal;
  const rising = sort === 'total_asc';
  // A price range bounds the total too, so only that part of the list need be read.
  const [leastKey, mostKey] = sort === 'newest' ? [0, 2 ** 32] : [selection.leastPrice, selection.mostPrice + SHIPPING_CENTS.most];
  const start: Place = after ? index.placeOf(list, after, rising) : list.seek(rising ? leastKey : mostKey + 1);
  const step = rising ? 1 : -1;

  const found: number[] = [];
  let { block: at, offset } = start;
  if (!rising && --offset < 0) offset = (list.blocks[--at]?.length ?? 0) - 1;
  for (let block = list.blocks[at]; block && found.length < most; block = list.blocks[(at += step)]) {
    if (block.keys[0]! > mostKey ? rising : block.keys[block.length - 1]! < leastKey && !rising) break;
    gather(index, selection, block, offset, step, found, most);
    offset = rising ? 0 : (list.blocks[at - 1]?.length ?? 0) - 1;
  }
  return found;
}
