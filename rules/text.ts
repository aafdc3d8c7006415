/** What is wrong with an input, in words for a parent; undefined if nothing is. */
export type Problem = string | undefined;

/** What a copy from a page or a contact card brings unseen. The two joiners stay, since emoji and some scripts need them. */
// eslint-disable-next-line no-control-regex -- control characters are what it finds.
const UNSEEN = /[\x01-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** One line as it is stored: nothing unseen, composed accents, single spaces, none at either end. */
export const tidy = (text: string): string => text.replace(UNSEEN, '').normalize('NFC').replace(/\s+/g, ' ').trim();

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

/** What an account is called until its owner chooses a name. Others see it, so it must not come from the email. */
export const neutralName = (fourDigits: number): string => `Parent ${fourDigits}`;
export const isNeutralName = (name: string): boolean => name === neutralName(Number(name.slice(-4)));

export const displayNameProblem = (name: string): Problem => lengthProblem('name', tidy(name), 2, 30);
export const childLabelProblem = (label: string): Problem => lengthProblem('name', tidy(label), 0, 30);
