import { resized } from './grown';

const BLOCK = 1024;

/** Three parallel arrays, so that a scan reads only the tags. Never empty. */
export interface Block {
  keys: Uint32Array;
  slots: Uint32Array;
  tags: Uint32Array;
  length: number;
}

export interface Place {
  block: number;
  offset: number;
}

/** Among entries with one key: whether this one comes before the place that is sought. */
export type Precedes = (slot: number) => boolean;

const COLUMNS = ['keys', 'slots', 'tags'] as const;
const never: Precedes = () => false;

function setRoom(block: Block, room: number): void {
  for (const column of COLUMNS) block[column] = resized(block[column], room);
}

const cut = ({ keys, slots, tags }: Block, from: number, to: number): Block => ({
  keys: keys.slice(from, to),
  slots: slots.slice(from, to),
  tags: tags.slice(from, to),
  length: to - from,
});

/** Pairs in order of a key, in blocks, so that a write moves a few kilobytes however long the list is. */
export class SortedEntries {
  readonly blocks: Block[] = [];
  length = 0;

  /** The first entry that does not come before `key`. Past the last, its block is `blocks.length`. */
  seek(key: number, precedes: Precedes = never): Place {
    const { blocks } = this;
    let block = 0;
    for (let end = blocks.length; block < end;) {
      const middle = (block + end) >>> 1;
      const { keys, slots, length } = blocks[middle]!;
      const last = keys[length - 1]!;
      if (last < key || (last === key && precedes(slots[length - 1]!))) block = middle + 1;
      else end = middle;
    }
    let offset = 0;
    if (block < blocks.length) {
      const { keys, slots, length } = blocks[block]!;
      for (let end = length - 1; offset < end;) {
        const middle = (offset + end) >>> 1;
        const found = keys[middle]!;
        if (found < key || (found === key && precedes(slots[middle]!))) offset = middle + 1;
        else end = middle;
      }
    }
    return { block, offset };
  }

  insert(key: number, precedes: Precedes, slot: number, tag: number): void {
    const { blocks } = this;
    let { block: at, offset } = this.seek(key, precedes);
    if (at === blocks.length) {
      // Starting a block rather than splitting one leaves full blocks behind a list that grows at its end.
      if (at === 0 || blocks[at - 1]!.length === BLOCK) {
        blocks.push({ keys: new Uint32Array(2), slots: new Uint32Array(2), tags: new Uint32Array(2), length: 0 });
      } else offset = blocks[--at]!.length;
    } else if (blocks[at]!.length === BLOCK) {
      blocks.splice(at, 1, cut(blocks[at]!, 0, BLOCK / 2), cut(blocks[at]!, BLOCK / 2, BLOCK));
      if (offset > BLOCK / 2) [at, offset] = [at + 1, offset - BLOCK / 2];
    }
    const block = blocks[at]!;
    if (block.length === block.keys.length) setRoom(block, Math.min(BLOCK, Math.ceil(block.length * 1.25) + 8));
    const { keys, slots, tags, length } = block;
    keys.copyWithin(offset + 1, offset, length)[offset] = key;
    slots.copyWithin(offset + 1, offset, length)[offset] = slot;
    tags.copyWithin(offset + 1, offset, length)[offset] = tag;
    block.length++;
    this.length++;
  }

  /** Removes the entry that `seek` finds, which must be there. */
  remove(key: number, precedes: Precedes): void {
    const { block: at, offset } = this.seek(key, precedes);
    const block = this.blocks[at]!;
    for (const column of COLUMNS) block[column].copyWithin(offset, offset + 1, block.length);
    this.length--;
    if (--block.length === 0) this.blocks.splice(at, 1);
    else if (block.length * 4 < block.keys.length) setRoom(block, block.length * 2);
  }

  /** How many keys are from `least` to `most`. */
  countBetween(least: number, most: number): number {
    let count = 0;
    for (const block of this.blocks) count += countBelow(block, most + 1) - countBelow(block, least);
    return count;
  }

  /** Gives `read` the tags of the entries with a key from `least` to `most`, a block at a time. */
  readBetween(least: number, most: number, read: (tags: Uint32Array, from: number, to: number) => void): void {
    for (const block of this.blocks) read(block.tags, countBelow(block, least), countBelow(block, most + 1));
  }
}

function countBelow({ keys, length }: Block, key: number): number {
  if (keys[0]! >= key) return 0;
  if (keys[length - 1]! < key) return length;
  let count = 1;
  for (let end = length - 1; count < end;) {
    const middle = (count + end) >>> 1;
    if (keys[middle]! < key) count = middle + 1;
    else end = middle;
  }
  return count;
}
