import type { BrowseQuery, PairFilters, PriceCounts } from '@outgrown/rules/api/browse';
import { countByPrice } from './countByPrice';
import { countsJson } from './countsJson';
import { cursorAt, standingAt } from './cursor';
import { findPairs } from './findPairs';
import type { IndexFollower } from './IndexFollower';
import type { PairIndex } from './pairIndex/PairIndex';
import { chipsOf } from './search/chipsOf';
import { runSearch, type Search } from './search/runSearch';
import { select } from './Selection';
import { tally } from './tally';
import { waysOut } from './waysOut';

const searchOf = ({ vocabulary }: PairIndex, { q }: PairFilters): Search | undefined => (q?.trim() ? runSearch(vocabulary, q) : undefined);

export class Browsing {
  constructor(private readonly follower: IndexFollower) {}

  /** A `browsePage`, as JSON: the cards are stored as text, and making objects of them would cost more than finding them. */
  async pageJson({ sort, cursor, limit, counts, ...filters }: BrowseQuery): Promise<string> {
    const after = cursor === undefined ? undefined : standingAt(sort, cursor);
    const index = await this.follower.current();
    const search = searchOf(index, filters);
    const selection = select(index, filters, search);
    const counted = counts === 'true' ? tally(index, selection) : undefined;

    // One more than the page tells whether another follows.
    const slots = findPairs(index, selection, { sort, after, most: limit + 1, total: counted?.total });
    const next = slots.length > limit ? `"${cursorAt(sort, index.standingOf(slots[limit - 1]!))}"` : 'null';
    let items = '';
    for (const slot of slots.slice(0, limit)) items += (items && ',') + index.cardJson(slot);

    let json = `{"items":[${items}],"next_cursor":${next}`;
    if (counted) json += `,"counts":${countsJson(counted, index.brands)}`;
    if (search) json += `,"understood":${JSON.stringify(chipsOf(search))}`;
    if (counted?.total === 0) json += `,"ways_out":${JSON.stringify(waysOut(index, filters, search))}`;
    return `${json}}`;
  }

  /** Apart from a page's counts, since they take a pass of their own and only the open price filter shows them. */
  async priceCounts(filters: PairFilters): Promise<PriceCounts> {
    const index = await this.follower.current();
    return countByPrice(index, filters, searchOf(index, filters));
  }
}
