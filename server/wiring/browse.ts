import type { AccountServices } from './accounts';
import type { Core } from './Core';

export interface BrowseServices {
  /** Call it wherever a listing row is written, inside the transaction or after it, so that this server's next page shows the change. */
  listingsChanged(): void;
}

export function wireBrowse(_core: Core, _earlier: AccountServices): BrowseServices {
  return { listingsChanged: () => undefined };
}
