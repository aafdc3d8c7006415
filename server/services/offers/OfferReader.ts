import type { z } from 'zod';
import type { negotiation, offer as offerReply, OffersWaiting } from '@outgrown/rules/api/offers';
import { whoseTurn } from '@outgrown/rules/offers';
import { LIST_PARTS, type OfferFilter, type OfferView, type OfferViews } from '../../repositories/OfferViews';
import { type Page, type PageRequest, toPage } from '../../utils/paging';
import { notFound } from '../../utils/Refusal';
import type { OfferDeadlines } from './OfferDeadlines';

export type OfferReply = z.output<typeof offerReply>;

const RIVALS_SHOWN = 20;

function toReply({ offer: { automatic, ...offer }, pair, other_person, rival_count }: OfferView, viewerId: string): OfferReply {
  const shared = { ...offer, pair, other_person };
  return offer.seller_id === viewerId ? { ...shared, your_side: 'seller', automatic, rival_count } : { ...shared, your_side: 'buyer' };
}

/** Offers as their buyer or seller may see them. */
export class OfferReader {
  constructor(
    private readonly views: OfferViews,
    private readonly deadlines: OfferDeadlines
  ) {}

  /** For the reply to a command, which has just applied the deadlines. */
  async read(id: string, viewerId: string): Promise<OfferReply> {
    return toReply(await this.view(id, viewerId), viewerId);
  }

  async negotiation(id: string, viewerId: string): Promise<z.output<typeof negotiation>> {
    await this.deadlines.applyDue(viewerId);
    const view = await this.view(id, viewerId);
    const history = await this.views.history(view.offer);
    const rivals = view.offer.seller_id === viewerId ? await this.views.rivals(view.offer, RIVALS_SHOWN) : undefined;
    return { ...toReply(view, viewerId), history, rivals };
  }

  /** A cursor is the number of the part that it is in, then a place in that part. */
  async list(viewerId: string, { cursor, limit, ...filter }: OfferFilter & PageRequest): Promise<Page<OfferReply>> {
    await this.deadlines.applyDue(viewerId);
    const [, first = '0', place = cursor && 'unknown'] = /^([0-2])\.(.+)$/.exec(cursor ?? '') ?? [];
    const rows: { part: number; view: OfferView }[] = [];
    for (let part = Number(first); part < LIST_PARTS.length && rows.length <= limit; part++) {
      const page = { cursor: part === Number(first) ? place : undefined, limit: limit - rows.length };
      const views = await this.views.part(viewerId, LIST_PARTS[part]!, filter, page);
      // An offer can move on between two parts' queries.
      rows.push(...views.filter(view => !rows.some(row => row.view.offer.id === view.offer.id)).map(view => ({ part, view })));
    }
    const { items, next_cursor } = toPage(rows, { limit }, ({ view }) => ({ at: view.offer.created_at, id: view.offer.id }));
    return { items: items.map(({ view }) => toReply(view, viewerId)), next_cursor: next_cursor && `${items.at(-1)!.part}.${next_cursor}` };
  }

  async waiting(viewerId: string): Promise<OffersWaiting> {
    await this.deadlines.applyDue(viewerId);
    const counts = { total: 0, sent: 0, received: 0, buying: 0, selling: 0 };
    for (const { buying, count, ...state } of await this.views.tally(viewerId)) {
      const side = buying ? 'buyer' : 'seller';
      if (whoseTurn({ ...state, order_id: null }) !== side) continue;
      counts.total += count;
      counts[buying ? 'buying' : 'selling'] += count;
      counts[state.from_role === side ? 'sent' : 'received'] += count;
    }
    return counts;
  }

  private async view(id: string, viewerId: string): Promise<OfferView> {
    const view = await this.views.one(id, viewerId);
    if (!view) throw notFound('offer');
    return view;
  }
}
