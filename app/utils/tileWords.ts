import type { PairCard } from '@outgrown/rules/api/listings';
import { dollars } from '@outgrown/rules/money';
import { sizeKey } from '@outgrown/rules/sizes';
import { t } from 'i18next';
import { conditionName, fitLabel } from './pairWords';

interface TileWords {
  /** Why the pair cannot be bought. */
  gone: string | undefined;
  fit: string;
  condition: string;
  price: string;
  total: string;
  /** The whole card, for a screen reader. */
  label: string;
  /** The heart's name. */
  save: string;
}

// Translating is a tenth of what a card costs to draw. These phrases are few, and the language is chosen at launch.
const phrases = new Map<string, string>();

function once(key: string, translate: () => string): string {
  if (!phrases.has(key)) phrases.set(key, translate());
  return phrases.get(key)!;
}

const GAP = '\0';

/** The same for a phrase with one value in it. */
const onceAround = (key: string, value: string, translate: (gap: string) => string): string =>
  once(key, () => translate(GAP)).replace(GAP, () => value);

export function tileWords(pair: PairCard): TileWords {
  const gone = pair.status === 'active' ? undefined : t(`pair:status.${pair.status}`);
  const fit = once(`${sizeKey(pair)} ${pair.width}`, () => fitLabel(pair));
  const condition = once(pair.condition, () => conditionName(pair.condition));
  const price = dollars(pair.price_cents);
  const total =
    pair.shipping_cents > 0
      ? onceAround('total', dollars(pair.price_cents + pair.shipping_cents), total => t('pair:withShipping', { total }))
      : once('free', () => t('pair:freeShipping'));
  const label = [pair.title, gone, fit, pair.brand, condition, price, total].filter(Boolean).join(', ');
  const save = onceAround('save', pair.title, title => t('pair:save', { title }));
  return { gone, fit, condition, price, total, label, save };
}
