import type { SearchChip } from '@outgrown/rules/api/browse';
import { sizeName } from '@outgrown/rules/sizes';
import { rewritten, wordsIn } from './readSearch';
import type { Search } from './runSearch';

/** What the search was understood to mean, beyond its plain words. */
export function chipsOf({ reading, corrected }: Search): SearchChip[] {
  return reading.parts.flatMap((part): SearchChip[] => {
    if (part.kind === 'word' && !corrected.has(part)) return [];
    const source = { words: wordsIn(reading, part), q_without: rewritten(reading, [part]) };
    switch (part.kind) {
      case 'word':
        return [{ kind: 'spelling', ...source, corrected: corrected.get(part)! }];
      case 'brand':
        return [{ kind: 'brand', ...source, brand: part.brand }];
      case 'width':
        return [{ kind: 'width', ...source, width: 'wide' }];
      case 'size_group':
        return [{ kind: 'size_group', ...source, size_system: part.size_system }];
      case 'condition':
        return [{ kind: 'condition', ...source, conditions: part.conditions }];
      case 'price':
        return [{ kind: 'price', ...source, min_price_cents: part.min_price_cents, max_price_cents: part.max_price_cents }];
      case 'size': {
        const sizes = part.rungs.map(({ size_system, size_value }) => ({
          size_system,
          size_value,
          q: rewritten(reading, [part], `${sizeName({ size_system, size_value })}${part.wide ? ' wide' : ''}`),
        }));
        if (!part.wide) return [{ kind: 'size', ...source, sizes }];
        // "8w" is two chips, and each can go without the other.
        return [
          { kind: 'size', ...source, q_without: rewritten(reading, [part], 'wide'), sizes },
          { kind: 'width', ...source, q_without: rewritten(reading, [part], withoutWidth(source.words)), width: 'wide' },
        ];
      }
    }
  });
}

const withoutWidth = (words: string): string => words.replace(/(?<=[\d½ctyk]) ?x?w\b/i, '').replace(/^\d[^a-z]*$/i, 'size $&');
