export const LISTING_STATUSES = ['active', 'reserved', 'sold', 'removed'] as const;
export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'countered', 'expired', 'withdrawn'] as const;
export const ORDER_STATUSES = ['paid', 'shipped', 'delivered', 'completed', 'claimed', 'refunded', 'credited', 'cancelled'] as const;
export const CLAIM_REASONS = ['not_shipped', 'not_as_described'] as const;
export const CLAIM_STATUSES = ['open', 'refund', 'credit', 'rejected'] as const;
export const NOTIFICATION_KINDS = ['size_match', 'offer', 'order', 'claim', 'price_change'] as const;
export const PHOTO_PURPOSES = ['listing', 'claim', 'avatar'] as const;
export const SIDES = ['buyer', 'seller'] as const;

export type ListingStatus = (typeof LISTING_STATUSES)[number];
export type OfferStatus = (typeof OFFER_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type ClaimReason = (typeof CLAIM_REASONS)[number];
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];
export type Side = (typeof SIDES)[number];
