/** What is wrong with an input, in words for a parent; undefined if nothing is. */
export type Problem = string | undefined;

/** One line as it is stored: composed accents, single spaces, none at either end. */
export const tidy = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Lower-case words with no accents or apostrophes, and "&" spelt out, so that the ways of typing a phrase compare equal. */
export function plainWords(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/&/g, ' and ');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Counts code points, as PostgreSQL does. */
export function lengthProblem(thing: string, text: string, least: number, most: number): Problem {
  const { length } = [...text];
  if (length < least) return least === 1 ? `Enter the ${thing}` : `The ${thing} needs at least ${least} characters`;
  return length > most ? `The ${thing} can have at most ${most} characters` : undefined;
}

export const displayNameProblem = (name: string): Problem => lengthProblem('name', tidy(name), 2, 30);
export const childLabelProblem = (label: string): Problem => lengthProblem('name', tidy(label), 0, 30);
