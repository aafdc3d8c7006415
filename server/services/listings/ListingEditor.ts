import { isDeepStrictEqual } from 'node:util';
import type { ListingChange, NewListing } from '@outgrown/rules/api/listings';
import { brandKey } from '@outgrown/rules/brands';
import { thresholdProblems } from '@outgrown/rules/listing';
import { dollars } from '@outgrown/rules/money';
import { offerBounds } from '@outgrown/rules/offers';
import { sizeName, sizeProblem } from '@outgrown/rules/sizes';
import type { Transactions } from '../../database/Database';
import type { ListingRepository, StoredListing } from '../../repositories/ListingRepository';
import type { Clock } from '../../utils/Clock';
import { badField, notAllowed, wrongState } from '../../utils/Refusal';
import type { Accounts } from '../accounts/Accounts';
import type { SizeMatching } from '../alerts/SizeMatching';
import type { Notifier } from '../inbox/Notifier';
import type { PhotoLibrary } from '../media/PhotoLibrary';
import type { OfferDeadlines } from '../offers/OfferDeadlines';
import type { OfferEndings } from '../offers/OfferEndings';
import { noLongerAvailable } from './listingRefusals';

const ALERT_TERMS = ['size_system', 'size_value', 'width', 'brand_key'] as const;
/** What an offer was made on, besides the price. */
const OFFER_TERMS = [...ALERT_TERMS, 'condition', 'shipping_cents'] as const;

function checkWhole({ auto_accept_cents = null, auto_decline_below_cents = null, ...pair }: NewListing): void {
  const problems = {
    size_value: sizeProblem(pair),
    ...thresholdProblems(pair.price_cents, { auto_accept_cents, auto_decline_below_cents }),
  };
  for (const [field, problem] of Object.entries(problems)) if (problem) throw badField(field, problem);
}

/** What a seller does to a listing. */
export class ListingEditor {
  constructor(
    private readonly transactions: Transactions,
    private readonly pairs: ListingRepository,
    private readonly deadlines: OfferDeadlines,
    private readonly endings: OfferEndings,
    private readonly others: { accounts: Accounts; photos: PhotoLibrary; notifier: Notifier; sizeMatching: SizeMatching },
    private readonly clock: Clock
  ) {}

  async publish(seller_id: string, pair: NewListing): Promise<string> {
    checkWhole(pair);
    const { accounts, photos, sizeMatching } = this.others;
    return this.transactions.run(async () => {
      await accounts.hold(seller_id);
      await photos.attach(seller_id, 'listing', pair.photo_ids);
      const now = this.clock.now();
      const brand_key = brandKey(pair.brand);
      const id = await this.pairs.add({ ...pair, seller_id, brand_key, alerts_pending: true, created_at: now, updated_at: now });
      sizeMatching.wake();
      return id;
    });
  }

  edit(id: string, sellerId: string, change: ListingChange): Promise<void> {
    return this.transactions.run(async () => {
      const before = await this.lockEditable(id, sellerId, 'edited');
      const values = { ...change, brand_key: brandKey(change.brand ?? before.brand) };
      const after = { ...before, ...values };
      if (isDeepStrictEqual(before, after)) return;
      checkWhole(after);
      if (change.photo_ids) {
        await this.others.photos.attach(sellerId, 'listing', change.photo_ids);
        await this.others.photos.release(before.photo_ids.filter(photo => !after.photo_ids.includes(photo)));
      }
      const differs = (term: keyof StoredListing): boolean => after[term] !== before[term];
      // A corrected size finds the parents who wait for it; no one hears of a pair twice.
      const alerts_pending = before.alerts_pending || ALERT_TERMS.some(differs);
      await this.pairs.change(id, { ...values, alerts_pending, version: before.version + 1, updated_at: this.clock.now() });
      if (alerts_pending) this.others.sizeMatching.wake();

      const repriced = differs('price_cents');
      if (OFFER_TERMS.some(differs)) await this.endings.expirePending(after, 'pair_changed');
      else if (repriced) await this.endings.expirePending(after, 'price_changed', { keep: offerBounds(after.price_cents) });
      if (repriced) await this.tellSavers(after, before.price_cents);
    });
  }

  remove(id: string, sellerId: string): Promise<void> {
    return this.transactions.run(async () => {
      const listing = await this.lockEditable(id, sellerId, 'removed');
      await this.pairs.setStatus(id, 'removed');
      await this.endings.expirePending(listing, 'removed');
    });
  }

  private async lockEditable(id: string, sellerId: string, done: 'edited' | 'removed'): Promise<StoredListing> {
    const { listing } = await this.deadlines.lockPair(id);
    if (listing.seller_id !== sellerId) throw notAllowed('Only its seller can change this pair.');
    if (listing.status === 'reserved') throw wrongState('reserved', `This pair is held for a buyer, so it can’t be ${done} now.`);
    if (listing.status === 'sold') throw wrongState('sold', `This pair is sold, so it can’t be ${done}.`);
    if (listing.status === 'removed' && done === 'edited') throw noLongerAvailable();
    return listing;
  }

  private tellSavers(listing: StoredListing, oldCents: number): Promise<void> {
    return this.others.notifier.tellSavers({
      kind: 'price_change',
      target_id: listing.id,
      title: listing.price_cents < oldCents ? 'A saved pair dropped in price' : 'A saved pair has a new price',
      body: `“${listing.title}”, ${sizeName(listing)}, is now ${dollars(listing.price_cents)}. It was ${dollars(oldCents)}.`,
    });
  }
}
