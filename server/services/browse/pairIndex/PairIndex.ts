import type { IndexedPair } from '../../../repositories/PairFeedRepository';
import { BrandTable } from './BrandTable';
import { cardJson, storedCard, storedId, storedTitle } from './cardText';
import { grown } from './grown';
import { pairWords } from './pairWords';
import { FITS, KINDS, SHELF_BITS, SHELF_MASK, shelfOf, SHELVES } from './shelves';
import { SortedEntries, type Place, type Precedes } from './SortedEntries';
import { TextArena } from './TextArena';
import { Vocabulary } from './Vocabulary';

/** Where a pair stands in every sort. A cursor holds one, so it outlives the pair. */
export interface Standing {
  total: number;
  created: number;
  id: string;
}

type Entry = [list: SortedEntries, key: number, precedes: Precedes];

const idKey = (id: string): number => parseInt(id.slice(0, 8), 16);
const timeKey = (created: number): number => Math.min(Math.max(Math.floor(created / 1000), 0), 2 ** 32 - 1);

/** The pairs on sale. Each has a slot: its number in the columns, the sorted lists and the vocabulary. */
export class PairIndex {
  tags = new Uint32Array(0);
  prices = new Uint16Array(0);
  /** Oldest first. */
  readonly byTime = new SortedEntries();
  /** Cheapest with shipping first, and newest first at one total. */
  readonly byTotal = new SortedEntries();
  /** Each fit's pairs by price. A list for each shelf would be slower: most are so short that reaching one costs more than reading it. */
  readonly fits = Array.from({ length: FITS }, () => new SortedEntries());
  readonly shelfSizes = new Int32Array(SHELVES.length);
  /** For each fit and for each kind, how many of its pairs each brand has. */
  readonly brandsInFit = Array.from({ length: FITS }, () => new Uint32Array(0));
  readonly brandsInKind = Array.from({ length: KINDS }, () => new Uint32Array(0));
  readonly brands = new BrandTable();
  readonly vocabulary = new Vocabulary();

  private shipping = new Uint16Array(0);
  private created = new Float64Array(0);
  private cards = new Uint32Array(0);
  private readonly byId = new SortedEntries();
  private readonly arena = new TextArena();
  private readonly vacant: number[] = [];

  /** Takes a listing as it now is, whether it is new, changed or no longer on sale. */
  apply(pair: IndexedPair): void {
    const slot = this.slotOf(pair.id);
    if (slot !== undefined) this.remove(slot);
    if (pair.active) this.add(pair);
  }

  cardJson(slot: number): string {
    return cardJson(this.arena.read(this.cards[slot]!), this.tags[slot]! & SHELF_MASK, this.prices[slot]!, this.shipping[slot]!);
  }

  standingOf(slot: number): Standing {
    return {
      total: this.prices[slot]! + this.shipping[slot]!,
      created: this.created[slot]!,
      id: storedId(this.arena.read(this.cards[slot]!)),
    };
  }

  /** The place in `list` that parts the pairs before `standing` from the rest. With `beyond`, a pair exactly there is before it. */
  placeOf(list: SortedEntries, standing: Standing, beyond: boolean): Place {
    const [, key, precedes] = this.sortEntry(list, standing, beyond);
    return list.seek(key, precedes);
  }

  /** Negative if the pair in slot `a` stands before the one in `b` in `list`. */
  compare(list: SortedEntries, a: number, b: number): number {
    const { created, prices, shipping } = this;
    const age = created[a]! - created[b]! || this.compareId(a, this.standingOf(b).id);
    return list === this.byTime ? age : prices[a]! + shipping[a]! - prices[b]! - shipping[b]! || -age;
  }

  private slotOf(id: string): number | undefined {
    const [, key, precedes] = this.idEntry(id);
    const { block, offset } = this.byId.seek(key, precedes);
    const entries = this.byId.blocks[block];
    return entries?.keys[offset] === key && this.compareId(entries.slots[offset]!, id) === 0 ? entries.slots[offset] : undefined;
  }

  private add(pair: IndexedPair): void {
    const brand = this.brands.findOrAdd(pair.brand);
    const shelf = shelfOf(pair);
    const tag = ((brand.number << SHELF_BITS) | shelf) >>> 0;
    const slot = this.vacant.pop() ?? this.byId.length;
    (this.tags = grown(this.tags, slot))[slot] = tag;
    (this.prices = grown(this.prices, slot))[slot] = pair.price_cents;
    (this.shipping = grown(this.shipping, slot))[slot] = pair.shipping_cents;
    (this.created = grown(this.created, slot))[slot] = pair.created_ms;
    (this.cards = grown(this.cards, slot))[slot] = this.arena.store(storedCard(pair));

    const standing = { total: pair.price_cents + pair.shipping_cents, created: pair.created_ms, id: pair.id };
    for (const [list, key, precedes] of this.entriesOf(slot, standing)) list.insert(key, precedes, slot, tag);
    this.count(shelf, brand.number, 1);
    for (const word of pairWords(pair.title, brand.key, pair)) this.vocabulary.add(word, slot);
  }

  private remove(slot: number): void {
    const tag = this.tags[slot]!;
    const brand = this.brands.all[tag >>> SHELF_BITS]!;
    const title = storedTitle(this.arena.read(this.cards[slot]!));
    for (const word of pairWords(title, brand.key, SHELVES[tag & SHELF_MASK]!)) this.vocabulary.remove(word, slot);
    for (const [list, key, precedes] of this.entriesOf(slot, this.standingOf(slot))) list.remove(key, precedes);
    this.count(tag & SHELF_MASK, brand.number, -1);
    this.brands.dropIfEmpty(brand);
    this.arena.free(this.cards[slot]!);
    this.vacant.push(slot);
  }

  private count(shelf: number, brand: number, change: 1 | -1): void {
    const [fit, kind] = [Math.floor(shelf / KINDS), shelf % KINDS];
    this.shelfSizes[shelf]! += change;
    (this.brandsInFit[fit] = grown(this.brandsInFit[fit]!, brand))[brand]! += change;
    (this.brandsInKind[kind] = grown(this.brandsInKind[kind]!, brand))[brand]! += change;
  }

  /** Every list that holds the pair, and its place there. */
  private entriesOf(slot: number, standing: Standing): Entry[] {
    const tag = this.tags[slot]!;
    const price = this.prices[slot]!;
    const bySlot: Precedes = other => other < slot;
    return [
      this.idEntry(standing.id),
      this.sortEntry(this.byTime, standing, false),
      this.sortEntry(this.byTotal, standing, false),
      [this.fits[Math.floor((tag & SHELF_MASK) / KINDS)]!, price, bySlot],
      [this.brands.all[tag >>> SHELF_BITS]!.byPrice, price, bySlot],
    ];
  }

  private idEntry(id: string): Entry {
    return [this.byId, idKey(id), slot => this.compareId(slot, id) < 0];
  }

  private sortEntry(list: SortedEntries, { total, created, id }: Standing, beyond: boolean): Entry {
    const direction = list === this.byTime ? 1 : -1;
    const precedes: Precedes = slot => {
      const order = direction * (this.created[slot]! - created || this.compareId(slot, id));
      return order < 0 || (beyond && order === 0);
    };
    return [list, list === this.byTime ? timeKey(created) : total, precedes];
  }

  private compareId(slot: number, id: string): number {
    return this.arena.compareStart(this.cards[slot]!, id);
  }
}
