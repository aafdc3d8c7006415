import type { Sort } from '@outgrown/rules/filters';
import { SHIPPING_CENTS } from '@outgrown/rules/listing';
import type { PairIndex, Standing } from './pairIndex/PairIndex';
import { inKinds, SHELF_BITS, SHELF_MASK } from './pairIndex/shelves';
import type { Block, Place } from './pairIndex/SortedEntries';
import type { Selection } from './Selection';

export interface Stretch {
  sort: Sort;
  after?: Standing | undefined;
  most: number;
  /** How many pairs are wanted in all, if they have been counted. */
  total?: number | undefined;
}

/** Listing a bitset's pairs costs about this many times as much as scanning as many tags. */
const LISTING_COST = 3;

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
  const words = text?.words;
  for (let at = from; at >= 0 && at < length; at += step) {
    const tag = tags[at]!;
    if ((misses[tag & SHELF_MASK]! | (wantedBrands[tag >>> SHELF_BITS]! ^ 1)) !== 0) continue;
    const slot = slots[at]!;
    if ((words && ((words[slot >>> 5] ?? 0) & (1 << slot)) === 0) || prices[slot]! < leastPrice || prices[slot]! > mostPrice) continue;
    if (found.push(slot) === most) return;
  }
}

function onShelves(shelfSizes: Int32Array, { fits, kinds }: Selection): number {
  return fits.reduce((sum, fit) => sum + inKinds(shelfSizes, fit, kinds), 0);
}

/**
 * Every wanted pair if they are few, read from whichever are fewest: the pairs of their sizes, of their brands or with their words.
 * The rarer they are, the longer a scan takes to fill a page, and the quicker it is to collect and sort them all.
 */
function gatherFew(index: PairIndex, selection: Selection, counted: number | undefined): number[] | undefined {
  const { brands, text } = selection;
  const { shelfSizes, tags } = index;
  const all = index.byTime.length;
  const few = Math.sqrt(all) / 3;
  if (counted !== undefined && counted >= few) return undefined;
  const fits = selection.fits.map(fit => index.fits[fit]!);
  const inFits = fits.reduce((sum, { length }) => sum + length, 0);
  const inBrands = brands?.reduce((sum, { byPrice }) => sum + byPrice.length, 0) ?? all;
  const withWords = text?.size() ?? all;
  if (counted === undefined && onShelves(shelfSizes, selection) * (inBrands / all) * (withWords / all) >= few) return undefined;

  // Without a count that was a guess, so give up if it proves far too low.
  const total = counted ?? Math.ceil(few * 3);
  const found: number[] = [];
  if (text && withWords * LISTING_COST < Math.min(inFits, inBrands)) {
    const slots = text.array();
    const run = { slots: new Uint32Array(slots), tags: new Uint32Array(slots.map(slot => tags[slot]!)), length: slots.length };
    gather(index, selection, { keys: run.slots, ...run }, 0, 1, found, total);
  } else {
    for (const { blocks } of brands && inBrands < inFits ? brands.map(brand => brand.byPrice) : fits) {
      for (const block of blocks) if (found.length < total) gather(index, selection, block, 0, 1, found, total);
    }
  }
  return counted === undefined && found.length === total ? undefined : found;
}

/** The slots of the next `most` wanted pairs, in order. */
export function findPairs(index: PairIndex, selection: Selection, { sort, after, most, total }: Stretch): number[] {
  const list = sort === 'newest' ? index.byTime : index.byTotal;
  const rising = sort === 'total_asc';
  if (total === 0) return [];
  const few = after ? undefined : gatherFew(index, selection, total);
  if (few) return few.sort((a, b) => (rising ? index.compare(list, a, b) : index.compare(list, b, a))).slice(0, most);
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
