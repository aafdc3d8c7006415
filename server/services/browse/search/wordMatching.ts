import { MARK } from '../pairIndex/pairWords';
import type { Vocabulary } from '../pairIndex/Vocabulary';

const SHORTEST_CORRECTED = 3;
const SHORTEST_CORRECTED_BEGINNING = 5;
const SHORTEST_HALF = 3;
/** Spelt as meant, though no pair on sale may have them: "boy" is no slip for Bogs. */
const NO_SLIP = /^(boys?|girls?|baby|like|used)$/;
/** What parents call a type of shoe, where that is more than one slip from its name. */
const OTHER_NAMES: [typed: RegExp, name: string][] = [
  [/^sandles?$/, 'sandals'],
  [/^(trainers?|tennis|runners|kicks)$/, 'sneakers'],
  [/^(well(y|ies|ingtons?)|galoshes|gumboots?)$/, 'rainboots'],
];

/** The word with its singular or plural, where that is more than a longer ending. */
export function formsOf(word: string): string[] {
  if (/^\d+s$/.test(word)) return [word, word.slice(0, -1)];
  if (word.length < 3) return [word];
  if (word.endsWith('y')) return [word, `${word.slice(0, -1)}ies`];
  if (word.endsWith('ies')) return [word, word.slice(0, -1), `${word.slice(0, -3)}y`];
  if (/(s|x|z|ch|sh|o)es$/.test(word)) return [word, word.slice(0, -1), word.slice(0, -2)];
  return /[^s]s$/.test(word) ? [word, word.slice(0, -1)] : [word];
}

/** The known words that `typed` matches as it is. One digit does not begin a longer number: a Jordan 1 is no Jordan 11. */
export function wordsMatching(vocabulary: Vocabulary, typed: string): string[] {
  const begun = vocabulary.beginningWith(typed);
  const forms = formsOf(typed).filter(form => !form.startsWith(typed) && vocabulary.countOf(form) > 0);
  return [...(/^\d$/.test(typed) ? begun.filter(word => !/^\d\d/.test(word)) : begun), ...forms];
}

function sameFrom(typed: string, from: number, word: string, wordFrom: number, whole: boolean): boolean {
  const spare = word.length - wordFrom - (typed.length - from);
  if (spare < 0 || (whole && spare > 0 && !(spare === 1 && word.endsWith('s')))) return false;
  for (let at = 0; from + at < typed.length; at++) if (typed.charCodeAt(from + at) !== word.charCodeAt(wordFrom + at)) return false;
  return true;
}

/** Whether one wrong, missing, extra or swapped letter turns `typed` into `word` or its singular or, unless `whole`, its beginning. */
function oneSlipFrom(typed: string, word: string, whole: boolean): boolean {
  if (word.length < typed.length - 1 || (whole && word.length > typed.length + 2)) return false;
  let at = 0;
  while (at < typed.length && typed.charCodeAt(at) === word.charCodeAt(at)) at++;
  return (
    sameFrom(typed, at + 1, word, at + 1, whole) ||
    sameFrom(typed, at, word, at + 1, whole) ||
    sameFrom(typed, at + 1, word, at, whole) ||
    (typed[at] === word[at + 1] && typed[at + 1] === word[at] && sameFrom(typed, at + 2, word, at + 2, whole))
  );
}

/** The known words one slip from `typed`, commonest first. A number is never corrected: a 574 is not a 575. */
export function corrections(vocabulary: Vocabulary, typed: string): string[] {
  if (typed.length < SHORTEST_CORRECTED || /\d/.test(typed) || NO_SLIP.test(typed)) return [];
  const name = OTHER_NAMES.find(([other]) => other.test(typed))?.[1];
  if (name) return [name];
  const forms = formsOf(typed);
  const [first, second, mark] = [typed.charCodeAt(0), typed.charCodeAt(1), MARK.charCodeAt(0)];
  // One slip leaves one of the first two letters among the word's first two.
  const opens = (opening: string): boolean => {
    const a = opening.charCodeAt(0);
    const b = opening.charCodeAt(1);
    return (a === first || a === second || b === first || b === second) && a !== mark;
  };
  let found = [...new Set(forms.flatMap(form => vocabulary.search(opens, word => oneSlipFrom(form, word, true))))];
  if (found.length === 0 && typed.length >= SHORTEST_CORRECTED_BEGINNING)
    found = vocabulary.search(opens, word => oneSlipFrom(typed, word, false));
  return found.sort((a, b) => vocabulary.countOf(b) - vocabulary.countOf(a) || (a < b ? -1 : 1));
}

/** Two known words that were typed as one: "lightup", "airmax". */
export function halves(vocabulary: Vocabulary, typed: string): [string, string] | undefined {
  for (let cut = SHORTEST_HALF; cut < typed.length - 1; cut++) {
    const [head, tail] = [typed.slice(0, cut), typed.slice(cut)];
    if (vocabulary.countOf(head) > 0 && formsOf(tail).some(form => vocabulary.countOf(form) > 0)) return [head, tail];
  }
  return undefined;
}
