import type { PairCard } from '@outgrown/rules/api/listings';
import type { Side } from '@outgrown/rules/states';
import type { PropsWithChildren, ReactElement } from 'react';
import { PairSummary } from '../../components/PairSummary';
import { Text } from '../../components/Text';
import { askingText } from '../../utils/offerWords';
import { fitLabel } from '../../utils/pairWords';

interface OfferedPairProps {
  pair: PairCard;
  side: Side;
  onPress?: () => void;
}

/** A pair with its listed price. */
export function OfferedPair({ pair, side, onPress, children }: PropsWithChildren<OfferedPairProps>): ReactElement {
  return (
    <PairSummary photoId={pair.cover_id} title={pair.title} detail={fitLabel(pair)} onPress={onPress}>
      <Text variant="small">{askingText(pair, side)}</Text>
      {children}
    </PairSummary>
  );
}
