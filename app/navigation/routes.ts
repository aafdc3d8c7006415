import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Free text parameters, which the web app keeps in its address. */
export type FreeParams = Record<string, string | undefined>;

export type TabRoutes = {
  Home: FreeParams | undefined;
  Search: FreeParams | undefined;
  Sell: undefined;
  Offers: FreeParams | undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Listing: { id: string };
  EditListing: { id: string };
  Relist: { id: string };
  Negotiation: { id: string };
  Checkout: { listingId: string };
  Orders: { role?: 'buying' | 'selling' } | undefined;
  Order: { id: string };
  Claim: { orderId: string };
  Notifications: undefined;
  SavedPairs: undefined;
  SizeAlerts: FreeParams | undefined;
  MyListings: undefined;
  PayoutDetails: undefined;
  Addresses: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<BottomTabScreenProps<TabRoutes, Name>, StackProps<'Tabs'>>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
