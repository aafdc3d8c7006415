/** The root of each domain's query keys. Extend one (`[...queryKeys.listing, id]`), so that invalidating the root reaches it. */
export const queryKeys = {
  me: ['me'],
  addresses: ['addresses'],
  browse: ['browse'],
  listing: ['listing'],
  myListings: ['myListings'],
  saves: ['saves'],
  sizeAlerts: ['sizeAlerts'],
  offers: ['offers'],
  orders: ['orders'],
  quote: ['quote'],
  inbox: ['inbox'],
  payouts: ['payouts'],
} as const;
