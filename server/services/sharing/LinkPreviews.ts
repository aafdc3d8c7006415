import { dollars } from '@outgrown/rules/money';
import { sizeName } from '@outgrown/rules/sizes';
import type { SaveRepository } from '../../repositories/SaveRepository';

export interface LinkPreview {
  status: 200 | 404 | 410;
  title: string;
  description: string;
  url?: string;
  image?: string;
}

const GONE = { title: 'No longer available', description: "Find more children's shoes on Outgrown." };

/** What a chat app shows for a shared link. Anyone may read it, so it says nothing of the seller. */
export class LinkPreviews {
  constructor(
    private readonly pairs: Pick<SaveRepository, 'card'>,
    private readonly publicUrl: string
  ) {}

  async of(listingId: string | undefined): Promise<LinkPreview> {
    const pair = listingId && (await this.pairs.card(listingId));
    if (!pair) return { status: 404, ...GONE };
    if (pair.status === 'removed') return { status: 410, ...GONE };
    return {
      status: 200,
      title: pair.title,
      description: [pair.status === 'sold' ? 'Sold' : dollars(pair.price_cents), sizeName(pair), pair.brand].join(' · '),
      url: `${this.publicUrl}/l/${pair.id}`,
      image: pair.cover_id ? `${this.publicUrl}/media/${pair.cover_id}` : undefined,
    };
  }
}
