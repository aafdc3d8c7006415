import { lengthProblem, type Problem, tidy } from './text';

export const PASSWORD_CHARACTERS = { least: 10, most: 256 } as const;

export const plainEmail = (typed: string): string => tidy(typed).toLowerCase();

/** Keyboards differ in how they compose an accent. Spaces are part of a password and stay. */
export const plainPassword = (typed: string): string => typed.normalize('NFKC');

export const passwordProblem = (typed: string): Problem =>
  lengthProblem('password', typed.normalize('NFC'), PASSWORD_CHARACTERS.least, PASSWORD_CHARACTERS.most);
