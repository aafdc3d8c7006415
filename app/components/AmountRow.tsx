import { dollars } from '@outgrown/rules/money';
import type { ReactElement } from 'react';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

/** One line of a sum. */
export function AmountRow({ label, cents, total }: { label: string; cents: number; total?: boolean }): ReactElement {
  const amount = (
    <Text variant={total ? 'heading' : 'body'} color={total ? 'primary' : 'text'}>
      {dollars(cents, true)}
    </Text>
  );
  return (
    <SplitRow end={amount}>
      <Text color={total ? 'text' : 'quiet'} bold={total}>
        {label}
      </Text>
    </SplitRow>
  );
}
