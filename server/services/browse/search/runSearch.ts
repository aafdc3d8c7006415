import type { TypedFastBitSet } from 'typedfastbitset';
import { brandKey } from '@outgrown/rules/brands';
import type { Width } from '@outgrown/rules/listing';
import type { Rung } from '@outgrown/rules/sizes';
import { plainWords } from '@outgrown/rules/text';
import { brandMark, conditionMark, groupMark } from '../pairIndex/pairWords';
import type { Vocabulary } from '../pairIndex/Vocabulary';
import { readSearch, wordsIn, type Part, type Reading } from './readSearch';
import { corrections, formsOf, halves, wordsMatching } from './wordMatching';

/** What a search asks of a pair, all of it at once. Undefined asks nothing. */
export interface Search {
  reading: Reading;
  rungs: Rung[] | undefined;
  width: Width | undefined;
  leastPrice: number | undefined;
  mostPrice: number | undefined;
  text: TypedFastBitSet | undefined;
  corrected: Map<Part, string>;
}

const SHORTEST_BEGINNING_OF_BRAND = 3;

/** The pairs whose brand or title spells out `name`. Its initials count only as whole words. */
function mentioning(vocabulary: Vocabulary, name: string): TypedFastBitSet {
  return plainWords(name)
    .filter(word => word !== 'and' && word !== 'the')
    .map(word => vocabulary.pairsWith(word.length < SHORTEST_BEGINNING_OF_BRAND ? [word] : wordsMatching(vocabulary, word)))
    .reduce((found, next) => found.intersection(next));
}

function pairsOfBrand(vocabulary: Vocabulary, brand: string, typed: string): TypedFastBitSet {
  const found = vocabulary.pairsWith([brandMark(brandKey(brand))]).union(mentioning(vocabulary, typed));
  // "On" in a title is no mention of the brand.
  return brand.length < SHORTEST_BEGINNING_OF_BRAND || brand.toLowerCase() === typed.toLowerCase()
    ? found
    : found.union(mentioning(vocabulary, brand));
}

function pairsOfWord(vocabulary: Vocabulary, word: string): { pairs: TypedFastBitSet; corrected?: string | undefined } {
  const asTyped = wordsMatching(vocabulary, word);
  if (asTyped.length > 0) return { pairs: vocabulary.pairsWith(asTyped) };
  const near = corrections(vocabulary, word);
  const split = near.length === 0 && halves(vocabulary, word);
  if (!split) return { pairs: vocabulary.pairsWith(new Set(near.flatMap(known => wordsMatching(vocabulary, known)))), corrected: near[0] };
  const pairs = vocabulary.pairsWith(formsOf(split[0])).intersection(vocabulary.pairsWith(wordsMatching(vocabulary, split[1])));
  return { pairs, corrected: split.join(' ') };
}

/** Several sizes are OR, as in the size filter, and so are brands with "or" between them. All else is AND. */
export function runSearch(vocabulary: Vocabulary, typed: string): Search {
  const reading = readSearch(typed);
  const search: Search = {
    reading,
    rungs: undefined,
    width: undefined,
    leastPrice: undefined,
    mostPrice: undefined,
    text: undefined,
    corrected: new Map(),
  };
  const required: TypedFastBitSet[] = [];
  const seen = new Set<string>();
  for (const part of reading.parts) {
    if (part.kind === 'width' || (part.kind === 'size' && part.wide)) search.width = 'wide';
    if (part.kind === 'size') search.rungs = [...(search.rungs ?? []), ...part.rungs];
    else if (part.kind === 'price') {
      search.leastPrice = Math.max(search.leastPrice ?? 0, part.min_price_cents ?? 0);
      search.mostPrice = Math.min(search.mostPrice ?? Infinity, part.max_price_cents ?? Infinity);
    } else if (part.kind === 'size_group' || part.kind === 'condition') {
      const marks = part.kind === 'condition' ? part.conditions.map(conditionMark) : [groupMark(part.size_system)];
      required.push(vocabulary.pairsWith(marks).union(mentioning(vocabulary, wordsIn(reading, part))));
    } else if (part.kind === 'brand') {
      const pairs = pairsOfBrand(vocabulary, part.brand, wordsIn(reading, part));
      required.push(part.orPrevious ? pairs.union(required.pop()!) : pairs);
    } else if (part.kind === 'word' && !seen.has(part.word)) {
      seen.add(part.word);
      const { pairs, corrected } = pairsOfWord(vocabulary, part.word);
      required.push(pairs);
      if (corrected) search.corrected.set(part, corrected);
    }
  }
  if (required.length > 0) search.text = required.reduce((found, next) => found.intersection(next));
  return search;
}
