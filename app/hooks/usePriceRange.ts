import { amountText, readAmount, type TypedAmount } from '@outgrown/rules/money';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChangeChoices } from '../utils/choices';
import type { PriceRange } from '../utils/choiceWords';

const PAUSE_MS = 400;

type Ends<Value> = { min: Value; max: Value };

export interface PriceRangeForm {
  typed: Ends<string>;
  problems: Ends<string | undefined>;
  /** What is typed is not yet the filter. */
  unapplied: boolean;
  type: (end: 'min' | 'max', text: string) => void;
  choose: (range: PriceRange) => void;
  /** Applies what is typed now. False, with the problems shown, if it is not a range. */
  apply: () => boolean;
}

const textOf = (cents: number | undefined): string => (cents === undefined ? '' : amountText(cents));
const typedOf = (range: PriceRange): Ends<string> => ({ min: textOf(range.min_price_cents), max: textOf(range.max_price_cents) });
const readEnd = (text: string): Partial<TypedAmount> => (text.trim() === '' ? {} : readAmount(text));

/** The price filter's two fields, which apply after a pause in typing. */
export function usePriceRange(chosen: PriceRange, change: ChangeChoices): PriceRangeForm {
  const { t } = useTranslation('browse');
  const [typed, setTyped] = useState(() => typedOf(chosen));
  const [paused, setPaused] = useState(true);

  const read = (ends: Ends<string>): { range: PriceRange | undefined; problems: PriceRangeForm['problems'] } => {
    const [min, max] = [readEnd(ends.min), readEnd(ends.max)];
    const backwards = (min.cents ?? 0) > (max.cents ?? Infinity) ? t('price.backwards') : undefined;
    const problems = { min: min.problem, max: max.problem ?? backwards };
    return { problems, range: problems.min || problems.max ? undefined : { min_price_cents: min.cents, max_price_cents: max.cents } };
  };

  const settle = useMemo(
    () =>
      debounce((range: PriceRange | undefined) => {
        setPaused(true);
        if (range) change(range);
      }, PAUSE_MS),
    [change]
  );
  useEffect(() => () => settle.flush(), [settle]);

  const { range, problems } = read(typed);
  return {
    typed,
    problems: paused ? problems : { min: undefined, max: undefined },
    unapplied: !paused || !range,
    type: (end, text) => {
      const next = { ...typed, [end]: text };
      setTyped(next);
      setPaused(false);
      settle(read(next).range);
    },
    choose: ({ min_price_cents, max_price_cents }) => {
      setTyped(typedOf({ min_price_cents, max_price_cents }));
      settle({ min_price_cents, max_price_cents });
      settle.flush();
    },
    apply: () => {
      settle.flush();
      return !!range;
    },
  };
}
