// The way to every screen and sheet. A new one belongs here, so that the accessibility test inspects it.
import { beginSignIn, type Member } from '../../support/accounts';
import type { BusyMarket } from './busyMarket';

interface Typing {
  field: string;
  text: string;
  /** Words to wait for, where the page answers only after a pause. */
  brings?: string;
}

/** Presses the control with this name, or types into a field; what shows next is inspected. `CLOSE` leaves the sheet or screen in front. */
export type Step = string | RegExp | Typing | typeof CLOSE;
export const CLOSE = Symbol('close');

export interface Walk {
  who: (Member & { needsOnboarding?: boolean }) | null;
  /** Each visit is a path, and the steps to take from there. */
  visits: [path: string, ...steps: Step[]][];
}

const signInQuery = `?${beginSignIn().query}`;
const glance = (...openers: Step[]): Step[] => openers.flatMap(opener => [opener, CLOSE]);

export const TOUR: Record<string, (market: BusyMarket) => Walk> = {
  'signing in': () => ({
    who: null,
    visits: [
      ['/'],
      [`/auth/authorize${signInQuery}`, { field: 'Email', text: 'no@example.com' }, { field: 'Password', text: 'wrong' }, 'Sign in'],
      [`/auth/register${signInQuery}`],
      [`/auth/forgot${signInQuery}`],
      ['/auth/reset?token=stale'],
    ],
  }),

  onboarding: ({ newcomer }) => ({
    who: { ...newcomer, needsOnboarding: true },
    visits: [['/', { field: 'Display name', text: 'Noor' }, 'Continue', ...glance('Add a child’s size'), 'Continue']],
  }),

  'empty screens': ({ newcomer, pairs }) => ({
    who: newcomer,
    visits: [
      ['/app/profile', ...glance('Saved pairs', 'Orders', 'Size alerts', 'Addresses'), 'My listings'],
      ['/app/payouts', 'Add payout account'],
      ['/app/offers'],
      [`/app/checkout/${pairs.fresh}`],
      ['/support'],
    ],
  }),

  browsing: ({ buyer, pairs, orders }) => ({
    who: buyer,
    visits: [
      ['/', ...glance('Brand', 'Condition', 'Price', 'Type', 'Width', /^Sort/), /^Maximilian/, ...glance('They’ve grown'), 'Next size up'],
      ['/', 'Size', /^Little kid,/, /Find the size/, { field: 'Foot length in inches', text: '6.5' }, CLOSE, CLOSE, /^Notifications/],
      [
        '/app/search',
        { field: 'Search pairs', text: 'wide stride rite 10.5c under $200', brings: 'Up to $200' },
        { field: 'Search pairs', text: 'size 4', brings: 'Which size do you mean' },
      ],
      [`/l/${pairs.fresh}`, ...glance(/^Enlarge photo 1/), 'Make offer', { field: 'Your offer', text: '5' }, 'Send offer'],
      [`/l/${orders.paid.listing_id}`],
      [`/l/${pairs.removed}`],
    ],
  }),

  'a buyer’s deals': ({ buyer, pairs, offers }) => ({
    who: buyer,
    visits: [
      ['/app/offers', /^Sent/, ...glance('Withdraw', 'Give up')],
      [`/app/offers/${offers.countered}`, ...glance(/^Accept/, 'Counter', 'Decline')],
      [`/l/${pairs.held}`, /^Pay now/, 'Change address', /^Continue to pay/],
      [`/l/${pairs.countered}`],
    ],
  }),

  'a buyer’s orders': ({ buyer, orders }) => ({
    who: buyer,
    visits: [
      ['/app/orders'],
      [`/app/orders/${orders.shipped.id}`, ...glance('Confirm received'), /^See the listing/, 'Listing photo 1'],
      [
        `/app/orders/${orders.delivered.id}`,
        ...glance(/^All good/),
        'Report a problem',
        'Send to support',
        { field: 'What happened?', text: 'Two left shoes' },
        'Back',
      ],
      [`/app/orders/${orders.completed.id}`],
      [`/app/orders/${orders.claimed.id}`],
    ],
  }),

  'a profile': ({ buyer }) => ({
    who: buyer,
    visits: [
      ['/app/profile', ...glance('Edit profile', 'Sign out', 'Delete account'), 'Saved pairs'],
      ['/app/size-alerts', ...glance(/^Delete Max/), /^Edit Max/, /^Size:/],
      ['/app/addresses', ...glance(/^Delete 12/), 'Add an address', { field: 'ZIP code', text: '12' }, 'Save address', 'Close'],
    ],
  }),

  selling: ({ seller, pairs, offers, orders }) => ({
    who: seller,
    visits: [
      ['/app/sell', ...glance(/^Brand:/), 'Answer offers for me', 'Publish', { field: 'Title', text: 'Boots' }, 'Start over'],
      ['/app/listings', /^Remove /],
      [`/l/${pairs.offered}`, /^Edit/],
      [`/app/listings/${pairs.removed}/again`],
      [`/app/offers/${offers.pending}`],
      [`/app/orders/${orders.paid.id}`, ...glance('Cancel order'), 'Add tracking', 'Mark as shipped'],
      ['/app/payouts'],
    ],
  }),

  'the support console': ({ agent }) => ({
    who: agent,
    visits: [['/support', /not as described/, 'Decide claim', /^Refund the buyer/, 'Decide claim']],
  }),
};
