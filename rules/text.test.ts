import { addressProblems, tidyAddress } from './address';
import { plainEmail } from './credentials';
import { titleProblem } from './listing';
import { readAmount } from './money';
import { displayNameProblem, tidy } from './text';

const pasted = (text: string) => `\u202a\u200b${text}\u200e\u202c`;

test('pasted text reads as typed text', () => {
  const address = { name: 'Ann', line1: '12 Elm Street', line2: null, city: 'Boston', region: 'MA', postal_code: '02134', country: 'US' };
  const copied = { ...address, postal_code: pasted('02134'), region: pasted('ma') };
  expect([tidyAddress(copied), addressProblems(copied).postal_code]).toEqual([address, undefined]);
  expect(plainEmail(pasted('Ann@example.com'))).toBe('ann@example.com');
  expect(readAmount(pasted('$12.50'))).toEqual({ cents: 1250 });
});

test('a name or a title cannot be made of what no one sees', () => {
  expect([displayNameProblem(pasted('')), titleProblem(pasted('\u0007'))]).toEqual([
    'The name needs at least 2 characters',
    'The title needs at least 3 characters',
  ]);
});

test('joined emoji stay whole', () => {
  expect(tidy(' 👩\u200d👧 Lee ')).toBe('👩\u200d👧 Lee');
});
