import type { PriceGuide } from '@outgrown/rules/api/browse';
import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconNote } from './IconNote';

export function PriceGuideNote({ guide }: PriceGuide): ReactElement | null {
  const { t } = useTranslation('offers');
  if (!guide) return null;
  const words = { low: dollars(guide.low_cents), high: dollars(guide.high_cents), sales: guide.count.toLocaleString() };
  return <IconNote icon="insights">{t(guide.low_cents === guide.high_cents ? 'guide.single' : 'guide.range', words)}</IconNote>;
}
