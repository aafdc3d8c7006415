import { dollars } from '@outgrown/rules/money';
import { type EndReason, OFFER_HOURS, offerBounds } from '@outgrown/rules/offers';
import type { Side } from '@outgrown/rules/states';
import type { StoredListing } from '../../repositories/ListingRepository';
import type { StoredOffer } from '../../repositories/OfferRepository';

type Words = [title: string, body: string];
export type Told = Partial<Record<Side, Words>>;

const WHY: Record<EndReason, string> = {
  unanswered: `it had no answer within ${OFFER_HOURS} hours`,
  unpaid: `it wasn’t paid within ${OFFER_HOURS} hours`,
  given_up: 'the buyer gave up the pair',
  other_accepted: 'the pair was reserved for another buyer',
  sold: 'the pair was sold',
  removed: 'the seller removed the pair',
  pair_changed: 'the seller changed the pair’s size, width, brand, condition or shipping price',
  price_changed: 'the seller changed the price',
  account_closed: 'the other person closed their account',
};

/** The answer to an action on an offer that has moved on. */
export function whatHappened({ status, end_reason, order_id }: StoredOffer): string {
  if (order_id) return 'This offer has already been paid.';
  if (end_reason) return `This offer ended because ${WHY[end_reason]}.`;
  return status === 'countered' ? 'This offer was answered with a counter.' : `This offer was already ${status}.`;
}

function pendingWords(offer: StoredOffer, { title, shipping_cents }: StoredListing): Told {
  const amount = dollars(offer.amount_cents);
  const total = dollars(offer.amount_cents + shipping_cents);
  const answerBy = `Answer within ${OFFER_HOURS} hours.`;
  if (offer.from_role === 'seller')
    return { buyer: [`The seller countered with ${amount}`, `You would pay ${total} with shipping for “${title}”. ${answerBy}`] };
  const headline = offer.step === 0 ? `New offer: ${amount}` : `The buyer countered with ${amount}`;
  return { seller: [headline, `You would get ${total} with shipping for “${title}”. ${answerBy}`] };
}

function acceptedWords(offer: StoredOffer, { title }: StoredListing): Told {
  const amount = dollars(offer.amount_cents);
  const held = `“${title}” is held for the buyer, who has ${OFFER_HOURS} hours to pay.`;
  if (offer.from_role === 'seller') return { seller: [`Your ${amount} counter was accepted`, held] };
  return {
    buyer: [`Your ${amount} offer was accepted`, `“${title}” is held for you. Pay within ${OFFER_HOURS} hours.`],
    ...(offer.automatic && { seller: [`A ${amount} offer was accepted for you`, held] }),
  };
}

function expiredWords(offer: StoredOffer, reason: EndReason, listing: StoredListing): Told {
  const ended = `The ${dollars(offer.amount_cents)} offer on “${listing.title}” ended because ${WHY[reason]}.`;
  const onSale: Words = ['Your pair is back on sale', ended];
  if (reason === 'given_up') return { seller: onSale };
  if (reason === 'unpaid') return { buyer: ['Your hold ended', ended], seller: onSale };
  if (reason === 'unanswered') return { buyer: ['An offer expired', ended], seller: ['An offer expired', ended] };
  if (reason === 'account_closed') return { buyer: ['An offer ended', ended], seller: ['An offer ended', ended] };
  if (reason !== 'price_changed') return { buyer: ['Your offer ended', ended] };
  const cheaper = offer.amount_cents > offerBounds(listing.price_cents).most;
  return { buyer: [cheaper ? 'The price dropped' : 'Your offer ended', `${ended} It is now ${dollars(listing.price_cents)}.`] };
}

/** Who hears of the state that an offer has just reached. Whoever acted is looking at the result already. */
export function newsOf(offer: StoredOffer, listing: StoredListing): Told {
  if (offer.end_reason) return expiredWords(offer, offer.end_reason, listing);
  if (offer.status === 'pending') return pendingWords(offer, listing);
  if (offer.status === 'accepted') return offer.order_id ? {} : acceptedWords(offer, listing);
  const what = `${dollars(offer.amount_cents)} ${offer.step === 0 ? 'offer' : 'counter'}`;
  const pair = `“${listing.title}”`;
  if (offer.status === 'declined')
    return offer.from_role === 'buyer'
      ? { buyer: [`Your ${what} was declined`, `You can make another offer on ${pair}, or buy it for ${dollars(listing.price_cents)}.`] }
      : { seller: [`Your ${what} was declined`, `The buyer said no to that amount for ${pair}.`] };
  if (offer.status === 'withdrawn')
    return offer.from_role === 'buyer'
      ? { seller: ['An offer was withdrawn', `The buyer took back their ${what} on ${pair}.`] }
      : { buyer: ['A counter was withdrawn', `The seller took back their ${what} on ${pair}.`] };
  return {};
}

export const reminderOf = (offer: StoredOffer, { title }: StoredListing): Told => ({
  buyer: ['Your hold ends soon', `Pay now to get “${title}” for the agreed ${dollars(offer.amount_cents)}.`],
});

export const backOnSale = ({ title, price_cents }: StoredListing): Words => [
  'A pair you wanted is available again',
  `“${title}” is back on sale at ${dollars(price_cents)}.`,
];
