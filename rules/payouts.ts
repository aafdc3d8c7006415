import { lengthProblem, tidy, type Problem } from './text';

export function holderNameProblem(name: string): Problem {
  if (name.replace(/\D/g, '').length >= 6) return 'Enter a name only, never a bank or card number';
  return lengthProblem('name', tidy(name), 2, 80);
}
