import type { z } from 'zod';
import type { listing as listingReply } from '@outgrown/rules/api/listings';
import type { ListingStatus } from '@outgrown/rules/states';
import type { ListingView, ListingViews } from '../../repositories/ListingViews';
import type { Clock } from '../../utils/Clock';
import { mapPage, type Page, type PageRequest } from '../../utils/paging';
import { notFound } from '../../utils/Refusal';
import type { OfferDeadlines } from '../offers/OfferDeadlines';
import { describePair } from './describePair';
import { noLongerAvailable } from './listingRefusals';

export type ListingReply = z.output<typeof listingReply>;

function toReply({ listing, seller, saved_at, offer, order_id, pending_offers }: ListingView, viewerId: string): ListingReply {
  const { status, created_at, updated_at, auto_accept_cents, auto_decline_below_cents } = listing;
  return {
    ...describePair(listing),
    ...(listing.seller_id === viewerId && { auto_accept_cents, auto_decline_below_cents }),
    status,
    created_at,
    updated_at,
    seller,
    saved: saved_at !== null,
    standing: { offer, order_id, pending_offers, held_for_you: listing.reserved_by === viewerId },
  };
}

export class ListingReader {
  constructor(
    private readonly views: ListingViews,
    private readonly deadlines: OfferDeadlines,
    private readonly clock: Clock
  ) {}

  async read(id: string, viewerId: string): Promise<ListingReply> {
    const reply = await this.current(id, viewerId);
    if (reply.status === 'removed') throw noLongerAvailable();
    return reply;
  }

  /** In any state, so that a removed pair can be listed again. */
  async readOwn(id: string, sellerId: string): Promise<ListingReply> {
    const reply = await this.current(id, sellerId);
    if (reply.seller_id !== sellerId) throw notFound('pair');
    return reply;
  }

  async listOwn(sellerId: string, { status, ...page }: PageRequest & { status?: ListingStatus | undefined }): Promise<Page<ListingReply>> {
    await this.deadlines.applyDue(sellerId);
    return mapPage(await this.views.ofSeller(sellerId, status, page, this.clock.now()), view => toReply(view, sellerId));
  }

  async listSaved(viewerId: string, page: PageRequest): Promise<Page<ListingReply>> {
    return mapPage(await this.views.savedBy(viewerId, page, this.clock.now()), view => toReply(view, viewerId));
  }

  private async current(id: string, viewerId: string): Promise<ListingReply> {
    return toReply(await this.deadlines.readCurrent(id, now => this.views.one(id, viewerId, now)), viewerId);
  }
}
