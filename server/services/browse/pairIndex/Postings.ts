import { TypedFastBitSet } from 'typedfastbitset';
import { grown } from './grown';

const LEAST_FOR_BITS = 64;

/** The slots of the pairs that have one word: a sorted list, until a bitset would be the smaller. */
export class Postings {
  count = 0;
  private list = new Uint32Array(4);
  private bits: TypedFastBitSet | undefined;

  add(slot: number): void {
    if (this.bits) this.bits.add(slot);
    else {
      const at = this.placeOf(slot);
      this.list = grown(this.list, this.count);
      this.list.copyWithin(at + 1, at, this.count)[at] = slot;
    }
    this.count++;
    this.rebalance(slot);
  }

  remove(slot: number): void {
    if (this.bits) this.bits.remove(slot);
    else {
      const at = this.placeOf(slot);
      this.list.copyWithin(at, at + 1, this.count);
    }
    this.count--;
  }

  addTo(found: TypedFastBitSet): void {
    if (this.bits) found.union(this.bits);
    else for (let at = this.count - 1; at >= 0; at--) found.add(this.list[at]!);
  }

  /** The gap between the two thresholds keeps a word from changing form at every write. */
  private rebalance(slot: number): void {
    if (this.bits && this.count * 128 < slot) {
      this.list = Uint32Array.from(this.bits.array());
      this.bits = undefined;
    } else if (!this.bits && this.count >= LEAST_FOR_BITS && this.count * 32 > this.list[this.count - 1]!) {
      this.bits = new TypedFastBitSet(this.list.subarray(0, this.count));
      this.list = new Uint32Array(0);
    }
  }

  private placeOf(slot: number): number {
    const { list, count } = this;
    if (count === 0 || list[count - 1]! < slot) return count;
    let place = 0;
    for (let end = count - 1; place < end;) {
      const middle = (place + end) >>> 1;
      if (list[middle]! < slot) place = middle + 1;
      else end = middle;
    }
    return place;
  }
}
