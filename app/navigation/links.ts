import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackRoutes } from './routes';

export const links: LinkingOptions<StackRoutes> = {
  // The system hands over only web links for the host that the app was built for.
  prefixes: [createURL('/'), 'outgrown://', 'https://*', 'http://*'],
  config: {
    // Home lies under whatever a link opens, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Search: 'app/search', Sell: 'app/sell', Offers: 'app/offers', Profile: 'app/profile' } },
      Listing: 'l/:id',
      EditListing: 'app/listings/:id/edit',
      Relist: 'app/listings/:id/again',
      Negotiation: 'app/offers/:id',
      Checkout: 'app/checkout/:listingId',
      Orders: 'app/orders',
      Order: 'app/orders/:id',
      Claim: 'app/orders/:orderId/claim',
      Notifications: 'app/notifications',
      SavedPairs: 'app/saved',
      SizeAlerts: 'app/size-alerts',
      MyListings: 'app/listings',
      PayoutDetails: 'app/payouts',
      Addresses: 'app/addresses',
    },
  },
};
