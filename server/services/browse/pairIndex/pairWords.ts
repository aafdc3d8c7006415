import type { Condition, ShoeType } from '@outgrown/rules/listing';
import type { SizeSystem } from '@outgrown/rules/sizes';
import { plainWords } from '@outgrown/rules/text';
import type { Shelf } from './shelves';

/* Marks are words that no one can type, for what a search names outright. */
export const MARK = '\0';
export const brandMark = (key: string): string => `${MARK}b${key}`;
export const groupMark = (system: SizeSystem): string => `${MARK}g${system}`;
export const conditionMark = (condition: Condition): string => `${MARK}c${condition}`;

const TYPE_WORDS: Record<ShoeType, string[]> = {
  sneakers: ['sneakers'],
  boots: ['boots'],
  rain_boots: ['rain', 'boots', 'rainboots'],
  snow_boots: ['snow', 'boots', 'snowboots'],
  sandals: ['sandals'],
  dress: ['dress'],
  cleats: ['cleats'],
  slippers: ['slippers'],
  other: [],
};

/** A search with no words in it looks for these, so that "%" finds a percent sign and a unicorn finds a unicorn. */
export const symbolsOf = (text: string): string[] => text.match(/[\p{S}\p{P}]/gu) ?? [];

/** All that a search can find a pair by. */
export function pairWords(title: string, brandKey: string, { shoe_type, size_system, condition }: Shelf): Set<string> {
  const brand = plainWords(brandKey);
  const words = [
    ...plainWords(title),
    ...symbolsOf(title),
    ...brand,
    ...TYPE_WORDS[shoe_type],
    brandMark(brandKey),
    groupMark(size_system),
    conditionMark(condition),
  ];
  return new Set(brand.length > 1 ? [...words, brand.join('')] : words);
}
