import { findSize } from './sizeFinder';
import { LADDER } from './sizes';

const found = (...input: Parameters<typeof findSize>) => {
  const { sizes, problem } = findSize(...input);
  return problem ?? sizes.map(size => size.key);
};

test.each([
  ['cm', '17.6', ['little_kid:11']],
  ['cm', ' 17,3 cm', ['little_kid:11']],
  ['cm', '173mm', ['little_kid:11']],
  ['cm', '6 7/8 in', ['little_kid:11']],
  ['inches', '6⅞"', ['little_kid:11']],
  ['inches', '6-1/2', ['toddler:10']],
  ['eu', 'EU 28', ['little_kid:11']],
  ['eu', '23', ['toddler:7']],
  ['uk', '10½', ['little_kid:11']],
  ['uk', '2', ['toddler:2.5', 'little_kid:2.5']],
  ['cm', '4', 'tooSmall'],
  ['cm', '173', 'tooLarge'],
  ['eu', '42', 'tooLarge'],
  ['eu', '27/28', ['little_kid:11']],
  ['cm', '-17', 'unreadable'],
  ['cm', '1e1', 'unreadable'],
  ['inches', '6 1/0', 'unreadable'],
] as const)('%s "%s" gives %j', (measure, typed, expected) => {
  expect(found(measure, typed)).toEqual(expected);
});

test('every rung is found again from each of its own measures', () => {
  for (const rung of LADDER)
    for (const measure of ['cm', 'inches', 'eu', 'uk'] as const) expect(found(measure, String(rung[measure]))).toContain(rung.key);
});
