import type { PairCard } from '@outgrown/rules/api/listings';
import type { Negotiation, Offer, OfferStep } from '@outgrown/rules/api/offers';
import { dollars } from '@outgrown/rules/money';
import type { EndReason } from '@outgrown/rules/offers';
import type { Side } from '@outgrown/rules/states';
import { t } from 'i18next';
import { momentText } from './moments';
import type { Tone } from './theme';

type ByWhom = `${'countered' | 'declined' | 'withdrawn' | 'unanswered'}_by_${'you' | 'them'}`;

/** Where an offer stands, as one of its two people sees it. */
type OfferPhase = 'your_turn' | 'their_turn' | 'held' | 'paid' | 'declined_automatically' | ByWhom | Exclude<EndReason, 'unanswered'>;

function phaseOf({ status, end_reason, order_id, from_role, your_side, automatic }: Offer): OfferPhase {
  const wrote = from_role === your_side;
  const recipient = wrote ? 'them' : 'you';
  if (end_reason && end_reason !== 'unanswered') return end_reason;
  switch (status) {
    case 'pending':
      return wrote ? 'their_turn' : 'your_turn';
    case 'accepted':
      return order_id ? 'paid' : 'held';
    case 'withdrawn':
      return wrote ? 'withdrawn_by_you' : 'withdrawn_by_them';
    case 'expired':
      return `unanswered_by_${recipient}`;
    case 'declined':
      return automatic ? 'declined_automatically' : `declined_by_${recipient}`;
    case 'countered':
      return `countered_by_${recipient}`;
  }
}

/** Picks a text's `_seller` wording where it has one. Untyped, since i18next's types would demand one of every text. */
export const wordedFor = (side: Side): { context: unknown } => ({ context: side });

const TONES: Partial<Record<OfferPhase, Tone>> = { your_turn: 'warning', their_turn: 'info', held: 'success', paid: 'success' };

/** The state in a word or two, and a sentence that explains it. */
export function describeOffer(offer: Offer, now: number): { label: string; tone: Tone; why: string } {
  const phase = phaseOf(offer);
  const side = offer.your_side;
  return {
    label: phase === 'held' || phase === 'paid' ? t(`offers:label.${phase}.${side}`) : t(`offers:label.${phase}`),
    tone: TONES[phase] ?? 'neutral',
    why: t(`offers:why.${phase}`, { ...wordedFor(side), name: offer.other_person.display_name, until: momentText(offer.expires_at, now) }),
  };
}

/** "You offered", "Sam countered". */
export function stepHeadline(step: OfferStep, viewer: Side, otherName: string): string {
  const verb = step.parent_offer_id ? 'countered' : 'offered';
  return t(`offers:step.${verb}.${step.from_role === viewer ? 'you' : 'them'}`, { name: otherName });
}

/** "Their offer", "Your counter". */
export const whoseAmount = (step: OfferStep, viewer: Side): string =>
  t(`offers:whose.${step.parent_offer_id ? 'counter' : 'offer'}.${step.from_role === viewer ? 'yours' : 'theirs'}`);

/** "Listed at $40 + $6 shipping", or for its seller "Your price: $40 + $6 shipping". */
export const askingText = ({ price_cents, shipping_cents }: PairCard, side: Side): string =>
  t(`offers:listed.${shipping_cents > 0 ? 'withShipping' : 'freeShipping'}`, {
    ...wordedFor(side),
    price: dollars(price_cents),
    shipping: dollars(shipping_cents),
  });

/** "You pay $41 with shipping." */
export const takeHomeText = (side: Side, amountCents: number, shippingCents: number): string =>
  t(`offers:money.${side}.${shippingCents > 0 ? 'withShipping' : 'freeShipping'}`, { total: dollars(amountCents + shippingCents) });

/** The step to act on, whichever step the link or the inbox item named. */
export function newestStep(negotiation: Negotiation): Offer {
  const newest = negotiation.history.at(-1);
  return !newest || newest.id === negotiation.id ? negotiation : { ...negotiation, automatic: undefined, ...newest };
}
