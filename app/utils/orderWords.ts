import type { PostalAddress } from '@outgrown/rules/address';
import type { DescribedPair } from '@outgrown/rules/api/listings';
import type { Claim, OrderSummary } from '@outgrown/rules/api/orders';
import { dollars } from '@outgrown/rules/money';
import { ORDER_DAYS, totalOf } from '@outgrown/rules/orders';
import type { Side } from '@outgrown/rules/states';
import { KNOWN_CARRIERS, type Carrier } from '@outgrown/rules/tracking';
import { t } from 'i18next';
import { momentText } from './moments';
import { conditionName, fitLabel } from './pairWords';

export const sideIn = (order: OrderSummary, userId: string | undefined): Side => (order.seller_id === userId ? 'seller' : 'buyer');

/** What any sentence about an order may mention. */
export type OrderFacts = { total: string; when: string; days: number };

export const orderFacts = (order: OrderSummary, now: number): OrderFacts => ({
  total: dollars(totalOf(order)),
  when: order.deadline ? momentText(order.deadline, now) : '',
  days: ORDER_DAYS.toClaim,
});

export const otherParty = (order: OrderSummary, side: Side): string =>
  t(`orders:with.${side}`, { name: (side === 'buyer' ? order.seller : order.buyer).display_name });

/** The size on one line, then the brand and the condition: all that a claim may turn on. */
export const boughtDetail = (pair: DescribedPair): string => `${fitLabel(pair)}\n${pair.brand} · ${conditionName(pair.condition)}`;

export const orderNumber = ({ id }: { id: string }): string => t('orders:number', { number: id.slice(0, 8).toUpperCase() });

/** An address's lines, less the name. */
export const addressParts = ({ line1, line2, city, region, postal_code }: PostalAddress): string[] =>
  [line1, line2 ?? '', `${city}, ${region} ${postal_code}`].filter(Boolean);

export const carrierName = (carrier: Carrier): string =>
  carrier === 'other' ? t('orders:shipping.otherCarrier') : KNOWN_CARRIERS[carrier].name;

export function claimHeadline(claim: Claim): string {
  if (!claim.automatic) return t(`orders:claim.reason.${claim.reason}`);
  return t(claim.status === 'refund' && !claim.decided_by ? 'orders:claim.automatic.unshipped' : 'orders:claim.automatic.silent');
}
