import { listedBrand } from '@outgrown/rules/brands';
import { plainWords, tidy } from '@outgrown/rules/text';
import { symbolsOf } from '../pairIndex/pairWords';
import { NUMBER_PHRASES, WORD_PHRASES, type Meaning } from './phrases';

interface Span {
  start: number;
  end: number;
}

export type Part = Span & (Meaning | { kind: 'brand'; brand: string; orPrevious: boolean } | { kind: 'word'; word: string });

export interface Reading {
  /** The search, tidied. Parts point into it. */
  text: string;
  parts: Part[];
}

/** Stands in for text that has been read, so that later phrases neither read it again nor reach across it. */
const TAKEN = '\0';
const LONGEST_BRAND = 5;
const ORDINARY_WORDS = new Set(['on', 'gap', 'hunter', 'reef', 'native', 'champion', 'polo', 'keen']);
/** Said of every pair, or of none. They count only in a search that has nothing else. */
const FILLERS = new Set('a and or the for in of with size sz shoe shoes kid kids childrens pair'.split(' '));

function readPhrases(text: string): { parts: Part[]; rest: string } {
  const parts: Part[] = [];
  let rest = text;
  for (const { pattern, read } of /\d/.test(text) ? [...NUMBER_PHRASES, ...WORD_PHRASES] : WORD_PHRASES) {
    rest = rest.replace(pattern, (words, ...more) => {
      const meaning = read(typeof more.at(-1) === 'object' ? more.at(-1) : {});
      if (!meaning) return words;
      const start: number = more.find(argument => typeof argument === 'number')!;
      parts.push({ ...meaning, start, end: start + words.length });
      return TAKEN.repeat(words.length);
    });
  }
  return { parts, rest };
}

type Word = Span & { word: string };

function wordsOf(rest: string): Word[] {
  return [...rest.matchAll(/[\p{L}\p{N}\p{M}'‘’`´]+|&/gu)].flatMap(({ 0: typed, index }) =>
    plainWords(typed).map(word => ({ word, start: index, end: index + typed.length }))
  );
}

/** The longest run of words from `first` that names a listed brand. */
function brandAt(rest: string, words: Word[], first: number): { brand: string; length: number } | undefined {
  const { word: opening, start } = words[first]!;
  if (opening === 'and' || (opening === 'on' && /^(slip|pull)/.test(words[first - 1]?.word ?? ''))) return undefined;
  for (let length = Math.min(LONGEST_BRAND, words.length - first); length > 0; length--) {
    const run = words.slice(first, first + length);
    if (length === 1 && ORDINARY_WORDS.has(opening)) continue;
    // Brands are compared without "and", which must not turn "nike sand" into "nikes".
    if (length > 1 && (run.at(-1)!.word.includes('and') || rest.slice(start, run.at(-1)!.end).includes(TAKEN))) continue;
    const brand = listedBrand(run.map(({ word }) => word).join(' '));
    if (brand) return { brand, length };
  }
  return undefined;
}

function readWords(rest: string): Part[] {
  const words = wordsOf(rest);
  const parts: Part[] = [];
  for (let at = 0; at < words.length;) {
    const found = brandAt(rest, words, at);
    const { start } = words[at]!;
    const orPrevious = words[at - 1]?.word === 'or' && parts.at(-2)?.kind === 'brand';
    parts.push(
      found
        ? { kind: 'brand', brand: found.brand, orPrevious, start, end: words[at + found.length - 1]!.end }
        : { kind: 'word', ...words[at]! }
    );
    at += found?.length ?? 1;
  }
  return parts;
}

/** Parts a search into sizes, width, prices, brands and plain words. It knows nothing of what is on sale. */
export function readSearch(typed: string): Reading {
  const text = tidy(typed);
  const { parts: phrases, rest } = readPhrases(text);
  const all = [...phrases, ...readWords(rest)].sort((a, b) => a.start - b.start);
  const telling = all.filter(part => part.kind !== 'word' || !FILLERS.has(part.word));
  if (all.length > 0 || text === '') return { text, parts: telling.length > 0 ? telling : all };
  const symbols = symbolsOf(text);
  return { text, parts: (symbols.length > 0 ? symbols : [text]).map(word => ({ kind: 'word', word, start: 0, end: text.length })) };
}

export const wordsIn = ({ text }: Reading, { start, end }: Span): string => text.slice(start, end);

/** The search with `spans`, which are in order, each replaced by `replacement`. */
export const rewritten = ({ text }: Reading, spans: Span[], replacement = ''): string =>
  tidy(spans.reduceRight((rest, { start, end }) => `${rest.slice(0, start)} ${replacement} ${rest.slice(end)}`, text));
