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
