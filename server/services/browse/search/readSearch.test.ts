import { LADDER, sizeName } from '@outgrown/rules/sizes';
import { Vocabulary } from '../pairIndex/Vocabulary';
import { chipsOf } from './chipsOf';
import { readSearch, type Part } from './readSearch';
import { runSearch } from './runSearch';

function describePart(part: Part) {
  if (part.kind === 'size') return `[${part.rungs.map(sizeName).join('|')}${part.wide ? ' wide' : ''}]`;
  if (part.kind === 'price') return `[${part.min_price_cents ?? ''}..${part.max_price_cents ?? ''}]`;
  if (part.kind === 'condition') return `[${part.conditions.join('|')}]`;
  if (part.kind === 'size_group') return `[${part.size_system}]`;
  return part.kind === 'word' ? part.word : part.kind === 'brand' ? `[${part.brand}]` : '[wide]';
}
const read = (typed: string) => readSearch(typed).parts.map(describePart).join(' ');

const MEANINGS = {
  '[toddler 8]': [
    '8C',
    'C8',
    '8T',
    '8 c',
    'toddler 8',
    'Toddler size 8',
    'size 8 toddler',
    '8 toddler',
    'sz. 8',
    'size8',
    '8',
    'US 8C',
    'toddler 8c',
    '8.0',
    'US 8M',
    'toddler 8 m',
  ],
  '[little kid 11]': [
    '11C',
    'little kid 11',
    "Little Kids' 11",
    'little 11',
    'toddler 11',
    'kids 11',
    'EU 28',
    'eur28',
    '28 EU',
    'size 28',
    'uk 10.5',
    '11Y',
  ],
  '[little kid 10.5]': ['10 1/2 C', '10½C', '10 ½ c', '10.5c', '10,5C', '10-1/2', 'size 10½'],
  '[little kid 2]': ['2Y', 'J2', 'youth 2', 'little kid 2', 'big kid 2'],
  '[big kid 4]': ['4Y', 'big kid 4', 'youth 4', 'Big Kids 4', 'size 4 youth'],
  '[toddler 4|big kid 4]': ['4', ' 4 ', 'size 4', 'sz 4', 'kids size 4'],
  '[toddler 8 wide]': ['8w', '8 XW', '8CW', 'toddler 8 W', 'size 8xw'],
  '[toddler 8 wide] [toddler 9 wide]': ['8w/9w'],
  '[toddler 8] [wide]': ['8 wide', '8c wide', 'toddler 8, wide fit'],
  '[toddler 8] [toddler 9]': ['8c or 9c', '8C/9C'],
  '[toddler 8|toddler 8.5|toddler 9]': ['8-9', '8/9', 'toddler 8-9', 'size 8 to 9', 'C8/9', '8–9c'],
  '[toddler 8|toddler 9]': ['size 8 or 9', '8 or 9 toddler'],
  '[little kid 13|little kid 1]': ['little kid 13/1'],
  '[like_new] [Nike]': ['like new nike', 'Like-New Nikes', 'EUC nike'],
  '[new_with_box]': ['new in box', 'brand new with the box', 'NIB'],
  '[new_no_box]': ['new, no box', 'new without tags', 'nwob'],
  '[new_with_box|new_no_box]': ['brand new', 'never worn', 'NWT', 'new with tags'],
  '[good] boots': ['good condition boots', 'GUC boots'],
  'like [New Balance]': ['like new balance'],
  '[like_new] [New Balance]': ['like new new balance'],
  '[Jordan] 4 w box': ['jordan 4 w/ box'],
  '0 6 months': ['0-6 months'],
  '[]': ['8Y', 'size 15', 'EU 50'],
  '[..2000]': ['under $20', 'Under 20', 'below $20.00', 'less than 20 dollars', '<$20', '< 20', '$20 or less', 'max $20', 'up to 20$'],
  '[..1250]': ['under $12.50', 'under 12,50'],
  '[1000..]': ['over $10', 'at least 10'],
  '[1000..2000]': ['$10-$20', '$10 to 20', '10-20$', 'between $10 and $20', '$20-$10'],
  '[Jordan] 4': ['Jordan 4', 'air jordans 4'],
  '[Jordan] 4 [toddler]': ['jordan 4 toddler'],
  '[Jordan] 4 [toddler 8]': ['jordan 4 toddler 8', 'jordan 4 8c', 'jordan 4 in size 8'],
  '574': ['574'],
  '[Nike] air max 90': ['nike air max 90'],
  '[Nike] sand': ['nike sand'],
  '[Under Armour] [..3000]': ['under armour under $30'],
  '[Cat & Jack]': ['cat & jack', 'Cat and Jack', 'cat&jack shoes'],
  '[Ten Little] [toddler 8]': ['ten little 8c', '10 little size 8'],
  'slip on': ['slip on', 'Slip-On'],
  'slip on running': ['slip on running shoes'],
  'hunter green': ['hunter green'],
  '4 t strap': ['4 t-strap'],
  'rain boots [toddler 8] [wide] [..2000]': ['rain boots toddler 8 wide under $20'],
  shoes: ['shoes'],
};

test.each(Object.entries(MEANINGS))('reads %s', (meaning, ways) => {
  expect(ways.map(typed => [typed, read(typed)])).toEqual(ways.map(typed => [typed, meaning]));
});

test("every size's own name reads as that size alone", () => {
  for (const rung of LADDER) expect(read(`boots ${sizeName(rung)}`)).toBe(`boots [${sizeName(rung)}]`);
});

test('a size with its width gives two chips that go one at a time', () => {
  const chips = chipsOf(runSearch(new Vocabulary(), 'boots 8w'));
  expect(chips.map(chip => read(chip.q_without))).toEqual(['boots [wide]', 'boots [toddler 8]']);
});
