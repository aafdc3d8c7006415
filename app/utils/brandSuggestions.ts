import { BRANDS } from '@outgrown/rules/brandList';
import { plainWords } from '@outgrown/rules/text';

const ALIASES = new Map(BRANDS.map(({ name, spellings, models = [] }) => [name, [...spellings, ...models]]));

export const LISTED_BRANDS = BRANDS.map(brand => brand.name).sort((a, b) => a.localeCompare(b));

/** Whether `typed` begins `name` or any later word of it, however either is spaced. */
function begins(typed: string, name: string): boolean {
  const words = plainWords(name);
  return words.some((_, from) => words.slice(from).join('').startsWith(typed));
}

/** Those of `brands` that someone may be typing: by name first, then by a misspelling or a shoe model. */
export function suggestBrands(text: string, brands: readonly string[] = LISTED_BRANDS): string[] {
  const typed = plainWords(text).join('');
  if (typed === '') return text.trim() === '' ? [...brands] : [];
  const byName = brands.filter(brand => begins(typed, brand));
  const byAlias = brands.filter(brand => ALIASES.get(brand)?.some(alias => plainWords(alias).join('').startsWith(typed)));
  return [...new Set([...byName, ...byAlias])];
}

export const byMostPairs = (counts: Record<string, number> = {}): string[] =>
  Object.entries(counts)
    .sort(([a, pairsOfA], [b, pairsOfB]) => pairsOfB - pairsOfA || a.localeCompare(b))
    .map(([brand]) => brand);

const LONGEST_BRAND_WORDS = 3;

/** The brands that the end of a search may be the start of, and the search without that end. */
export function brandsBegunIn(search: string, brands: readonly string[]): { brands: string[]; rest: string } {
  const words = search.trim().split(/\s+/);
  for (let from = Math.max(0, words.length - LONGEST_BRAND_WORDS); from < words.length; from++) {
    const end = words.slice(from).join(' ');
    const begun = end.length > 1 ? suggestBrands(end, brands) : [];
    if (begun.length > 0) return { brands: begun, rest: words.slice(0, from).join(' ') };
  }
  return { brands: [], rest: search };
}
