import { TypedFastBitSet } from 'typedfastbitset';
import { Postings } from './Postings';

/** A word that only one pair has is stored as that pair's slot, since such words can be most of a vocabulary. */
type Holders = number | Postings;

const openingOf = (word: string): string => word.slice(0, 2);

/** Every word of every pair on sale, grouped by its first two letters. */
export class Vocabulary {
  private readonly groups = new Map<string, Map<string, Holders>>();

  add(word: string, slot: number): void {
    let group = this.groups.get(openingOf(word));
    if (!group) this.groups.set(openingOf(word), (group = new Map()));
    const holders = group.get(word);
    if (holders === undefined) group.set(word, slot);
    else if (typeof holders === 'number') {
      const postings = new Postings();
      postings.add(holders);
      postings.add(slot);
      group.set(word, postings);
    } else holders.add(slot);
  }

  remove(word: string, slot: number): void {
    const group = this.groups.get(openingOf(word))!;
    const holders = group.get(word)!;
    if (typeof holders !== 'number' && holders.count > 1) return holders.remove(slot);
    group.delete(word);
    if (group.size === 0) this.groups.delete(openingOf(word));
  }

  countOf(word: string): number {
    const holders = this.holdersOf(word);
    return holders === undefined ? 0 : typeof holders === 'number' ? 1 : holders.count;
  }

  /** The pairs that have any of `words`. */
  pairsWith(words: Iterable<string>): TypedFastBitSet {
    const found = new TypedFastBitSet();
    for (const word of words) {
      const holders = this.holdersOf(word);
      if (typeof holders === 'number') found.add(holders);
      else holders?.addTo(found);
    }
    return found;
  }

  beginningWith(start: string): string[] {
    const begins = (text: string): boolean => text.startsWith(start);
    if (start.length < 2) return this.search(begins, begins);
    return [...(this.groups.get(openingOf(start))?.keys() ?? [])].filter(begins);
  }

  /** The words that pass `test`, looking only among those whose first two letters pass `opens`. */
  search(opens: (opening: string) => boolean, test: (word: string) => boolean): string[] {
    const found: string[] = [];
    this.groups.forEach((group, opening) => {
      if (opens(opening)) for (const word of group.keys()) if (test(word)) found.push(word);
    });
    return found;
  }

  private holdersOf(word: string): Holders | undefined {
    return this.groups.get(openingOf(word))?.get(word);
  }
}
