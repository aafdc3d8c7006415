import type { OrderSummary } from '@outgrown/rules/api/orders';
import { dollars } from '@outgrown/rules/money';
import { totalOf } from '@outgrown/rules/orders';
import type { ReactElement } from 'react';
import { boughtDetail } from '../utils/orderWords';
import { PairSummary } from './PairSummary';

/** An order's pair and its total. */
export function OrderedPair({ order }: { order: Omit<OrderSummary, 'ship_to'> }): ReactElement {
  const { listing } = order;
  return <PairSummary photoId={listing.cover_id} title={listing.title} detail={boughtDetail(listing)} amount={dollars(totalOf(order))} />;
}
