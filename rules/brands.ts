import { BRANDS } from './brandList';
import { lengthProblem, plainWords, tidy, type Problem } from './text';

const squeeze = (text: string): string =>
  plainWords(text)
    .filter(word => word !== 'and')
    .join('')
    .replace(/and/g, '');

const LISTED = new Map(BRANDS.flatMap(({ name, spellings }) => [name, ...spellings].map(spelling => [squeeze(spelling), name] as const)));

/** The listed brand that differs from `typed` only by case, accents, spaces, punctuation or a known misspelling. */
export const listedBrand = (typed: string): string | undefined => LISTED.get(squeeze(typed));

/** The brand to store: the listed one, or else as typed. */
export const resolveBrand = (typed: string): string => listedBrand(typed) ?? tidy(typed);

/** Two brands are the same if their keys are. */
export const brandKey = (typed: string): string => resolveBrand(typed).toLowerCase().replace(/[‘’]/g, "'");

export const brandProblem = (typed: string): Problem => lengthProblem('brand', tidy(typed), 1, 40);
