import type { Condition } from '@outgrown/rules/listing';
import { readAmount } from '@outgrown/rules/money';
import { sizesAbout } from '@outgrown/rules/sizeFinder';
import { LADDER, type Rung, type SizeSystem } from '@outgrown/rules/sizes';

/** What a phrase of a search means, when it is more than words. */
export type Meaning =
  | { kind: 'size'; rungs: Rung[]; wide: boolean }
  | { kind: 'size_group'; size_system: SizeSystem }
  | { kind: 'width' }
  | { kind: 'condition'; conditions: Condition[] }
  | { kind: 'price'; min_price_cents?: number; max_price_cents?: number };

type Parts = Record<string, string | undefined>;

export interface Phrase {
  pattern: RegExp;
  /** Undefined leaves the match as text. */
  read(parts: Parts): Meaning | undefined;
}

const r = String.raw;
const phrase = (pattern: string, read: Phrase['read']): Phrase => ({
  // Not within a word, nor within a longer number such as 10.25.
  pattern: new RegExp(r`(?<![\p{L}\p{N}$]|\d[.,])(?:${pattern})(?![\p{L}\p{N}]|[.,]\d)`, 'giu'),
  read,
});

const VALUE = (name: string): string => r`(?<${name}>\d{1,2})(?:(?<${name}Half>[.,]5| ?½|[ -]1[/⁄]2)|[.,]0)?`;
/** One size, or two: "8-9" and "8/9" take in the half size between them, and "8 or 9" does not. */
const NUMBER = r`${VALUE('first')}(?:(?:[-–/]| to |(?<or> or ))${VALUE('last')})?`;
const SIZE_WORD = r`(?:sizes?|sz)[.:]? ?`;
const LEAD = r`(?:${SIZE_WORD})?(?:us ?)?`;
/** A label gives the usual width as M. */
const WIDE = r`(?:(?<wide> ?x?w)| ?m)?`;
const KIDS = r`kid['’]?s?['’]?`;
const GROUP = r`(?<group>toddler['’]?s?|infant|baby|youth|junior|(?<!(?:ten|10) )little(?:[ -]?${KIDS})?|big(?:[ -]?${KIDS})?|${KIDS}|child(?:ren)?['’]?s?)`;
const REGION = r`(?<region>eur?o?|european|uk)`;
const AMOUNT = (name: string): string => r`\$? ?(?<${name}>\d{1,6}(?:[.,]\d{1,2})?)(?: ?(?:\$|dollars?|bucks|usd))?`;

function valuesOf(parts: Parts): number[] {
  const valueOf = (name: string): number => Number(parts[name]) + (parts[`${name}Half`] ? 0.5 : 0);
  const first = valueOf('first');
  const last = parts.last ? valueOf('last') : first;
  // Sizes start again after 13.5, so "13/1" falls.
  return parts.or || last < first ? [first, last] : Array.from({ length: (last - first) * 2 + 1 }, (_, halves) => first + halves / 2);
}

const numbered = (value: number): Rung[] => LADDER.filter(rung => rung.size_value === value);

/** A number can stand twice on the ladder: first on the child scale (C), then on the youth scale (Y). */
function onScale(value: number, scale: 'child' | 'youth' | undefined): Rung[] {
  const rungs = numbered(value);
  if (scale === 'child') return rungs.slice(0, 1);
  return scale === 'youth' ? rungs.filter(rung => rung.size_system !== 'toddler') : rungs;
}

function inGroup(value: number, group: string): Rung[] {
  if (/^(toddler|infant|baby)/i.test(group)) return onScale(value, 'child');
  if (/^(youth|junior|big)/i.test(group)) return onScale(value, 'youth');
  const little = /^little/i.test(group) ? numbered(value).filter(rung => rung.size_system === 'little_kid') : [];
  return little.length > 0 ? little : numbered(value);
}

const converted = (value: number, region: 'eu' | 'uk'): Rung[] => sizesAbout(region, value).sizes ?? [];

const size = (parts: Parts, rungsOf: (value: number) => Rung[]): Meaning => ({
  kind: 'size',
  rungs: [...new Set(valuesOf(parts).flatMap(rungsOf))],
  wide: !!parts.wide,
});
const byRegion: Phrase['read'] = parts => size(parts, value => converted(value, /uk/i.test(parts.region!) ? 'uk' : 'eu'));
const byGroup: Phrase['read'] = parts => size(parts, value => inGroup(value, parts.group!));
const byLetter: Phrase['read'] = parts => size(parts, value => onScale(value, /[yj]/i.test(parts.letter!) ? 'youth' : 'child'));
const byNumberIfAny: Phrase['read'] = parts =>
  valuesOf(parts).every(value => numbered(value).length > 0) ? size(parts, numbered) : undefined;
// No US size is as high as 28, so that one was read from a European tag.
const byNumber: Phrase['read'] = parts => size(parts, value => (value >= LADDER[0]!.eu ? converted(value, 'eu') : numbered(value)));

const byPrice: Phrase['read'] = ({ least, most }) => {
  const [low, high] = [least && readAmount(least).cents, most && readAmount(most).cents] as (number | undefined)[];
  const swapped = low !== undefined && high !== undefined && low > high;
  return { kind: 'price', min_price_cents: swapped ? high : low, max_price_cents: swapped ? low : high };
};

/** Tried in order, each on the text that those before it have left. */
export const NUMBER_PHRASES: readonly Phrase[] = [
  phrase(r`between ${AMOUNT('least')} and ${AMOUNT('most')}`, byPrice),
  phrase(r`(?:from )?(?=\$|[\d.]+ ?(?:-|–|to) ?(?:\$|[\d.]+ ?(?:\$|dollar)))${AMOUNT('least')} ?(?:-|–|to) ?${AMOUNT('most')}`, byPrice),
  phrase(r`(?:under|below|less than|cheaper than|up to|at most|max(?= ?\$)|<=?) ?${AMOUNT('most')}`, byPrice),
  phrase(r`(?:over|above|more than|at least|from(?= ?\$)|>=?) ?${AMOUNT('least')}`, byPrice),
  phrase(r`(?=\$|[\d.,]+ ?(?:\$|dollar|bucks))${AMOUNT('most')}(?: (?:or|and) (?:less|under|below)| max)?`, byPrice),

  phrase(r`(?:${SIZE_WORD})?${REGION}[.:]? ?(?:${SIZE_WORD})?${NUMBER}${WIDE}`, byRegion),
  phrase(r`(?:${SIZE_WORD})?${NUMBER} ?${REGION}`, byRegion),
  // The letter must stand alone, so that "4 t-strap" keeps its "t".
  phrase(r`${LEAD}(?:${GROUP} (?:${SIZE_WORD})?)?${NUMBER} ?(?<letter>[ctyk])(?!-\p{L})${WIDE}`, byLetter),
  phrase(r`${LEAD}(?<letter>[cj])${NUMBER}${WIDE}`, byLetter),
  phrase(r`${LEAD}${GROUP}[ :]*${LEAD}${NUMBER}${WIDE}`, byGroup),
  // Models that go by a small number: "Jordan 4 toddler" names no size.
  phrase(r`(?<!(?:jordans?|retro|force|aj) )${LEAD}${NUMBER}${WIDE} \(?${GROUP}(?<!little|big)\)?`, byGroup),
  phrase(r`(?:${SIZE_WORD}(?:us ?)?|us ?)${NUMBER}${WIDE}`, byNumber),
  // "4 w/ box" is not wide, but "8w/9w" is.
  phrase(r`${NUMBER}(?<wide> ?x?w)(?!/(?!\d))`, byNumberIfAny),
  phrase(r`^${NUMBER}(?=$| (?:extra )?wide$)`, byNumberIfAny),
];

const inCondition = (pattern: string, ...conditions: Condition[]): Phrase => phrase(pattern, () => ({ kind: 'condition', conditions }));

export const WORD_PHRASES: readonly Phrase[] = [
  inCondition(r`(?:brand )?new (?:with|in) (?:the )?box|b?nib|nwb`, 'new_with_box'),
  inCondition(r`(?:brand )?new,? (?:without|no) (?:box|tags?)|nwo[bt]`, 'new_no_box'),
  inCondition(r`(?:brand )?new with tags?|b?nwt|brand[ -]new(?! bal)|never worn|unworn`, 'new_with_box', 'new_no_box'),
  inCondition(r`like[ -]new(?! bal)(?: condition)?|euc`, 'like_new'),
  inCondition(r`good condition|guc`, 'good'),
  inCondition(r`fair condition`, 'fair'),
  phrase(r`(?:extra[ -]?)?wide(?:[ -](?:width|fit|feet))?`, () => ({ kind: 'width' })),
  phrase(r`(?<group>toddler['’]?s?|(?:little|big)[ -]?${KIDS})`, ({ group = '' }) => ({
    kind: 'size_group',
    size_system: /^t/i.test(group) ? 'toddler' : /^l/i.test(group) ? 'little_kid' : 'big_kid',
  })),
];
