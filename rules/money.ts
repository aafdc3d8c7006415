import { tidy } from './text';

export type TypedAmount = { cents: number; problem?: undefined } | { cents?: undefined; problem: string };

/** Cents as they go in a field: "12" or "12.50". */
export const amountText = (cents: number): string => (cents % 100 === 0 ? String(cents / 100) : (cents / 100).toFixed(2));

/** "$12", "$12.50" or "$1,200". With `exact`, cents always show, so that a column of sums lines up. */
export function dollars(cents: number, exact = false): string {
  const digits = exact ? (Math.abs(cents) / 100).toFixed(2) : amountText(Math.abs(cents));
  return `${cents < 0 ? '−' : ''}$${digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
}

/** Reads dollars as people type them. A comma before one or two digits is the decimal key of another keyboard. */
export function readAmount(typed: string): TypedAmount {
  const text = tidy(typed.normalize('NFKC')).replace(/^\$\s*|\s*\$$/g, '');
  if (text === '') return { problem: 'Enter an amount' };
  if (/^[-−–]/.test(text)) return { problem: "An amount can't be negative" };
  if (/^\d+,\d{3}(\D|$)/.test(text)) return { problem: 'Leave out the comma, or use a point for cents, like 12.50' };
  const [, whole = '', fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(text) ?? [];
  if (whole === '' && fraction === '') return { problem: 'Use digits only, like 12.50' };
  if (fraction.length > 2) return { problem: 'Use at most two digits for cents, like 12.50' };
  if (Number(whole) > 9_999_999) return { problem: 'That amount is too large' };
  return { cents: Number(whole) * 100 + Number(fraction.padEnd(2, '0')) };
}
