import { describedPair, type DescribedPair } from '@outgrown/rules/api/listings';
import type { StoredListing } from '../../repositories/ListingRepository';

/** The schema leaves out all that is the seller's alone. */
export const describePair = (listing: StoredListing): DescribedPair =>
  describedPair.parse({ ...listing, cover_id: listing.photo_ids[0] ?? null });
