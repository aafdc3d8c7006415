import { PairFeedRepository } from '../repositories/PairFeedRepository';
import { SalePriceRepository } from '../repositories/SalePriceRepository';
import { Browsing } from '../services/browse/Browsing';
import { IndexFollower } from '../services/browse/IndexFollower';
import { PriceGuidance } from '../services/browse/PriceGuidance';
import type { Core } from './Core';

export interface BrowseServices {
  browsing: Browsing;
  priceGuidance: PriceGuidance;
  /** Call it wherever a listing row is written, inside the transaction or after it, so that this server's next page shows the change. */
  listingsChanged(): void;
}

export function wireBrowse({ database, background, onStart }: Core): BrowseServices {
  const follower = new IndexFollower(new PairFeedRepository(database));
  onStart(() => follower.catchUp());
  background.add('browse index', () => follower.catchUp(), { everySeconds: 0.5 });

  return {
    browsing: new Browsing(follower),
    priceGuidance: new PriceGuidance(new SalePriceRepository(database)),
    listingsChanged: () => database.afterCommit(() => follower.noteWrite()),
  };
}
