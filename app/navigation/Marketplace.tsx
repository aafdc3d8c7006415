import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import { lazy, Suspense, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Loading } from '../components/Loading';
import { useTheme } from '../contexts/theme';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { lazyScreen } from './lazyScreen';
import { links } from './links';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const Listing = lazyScreen(() => import('../screens/ListingScreen'), 'ListingScreen');
const EditListing = lazyScreen(() => import('../screens/EditListingScreen'), 'EditListingScreen');
const Relist = lazyScreen(() => import('../screens/RelistScreen'), 'RelistScreen');
const Negotiation = lazyScreen(() => import('../screens/NegotiationScreen'), 'NegotiationScreen');
const Checkout = lazyScreen(() => import('../screens/CheckoutScreen'), 'CheckoutScreen');
const Orders = lazyScreen(() => import('../screens/OrdersScreen'), 'OrdersScreen');
const Order = lazyScreen(() => import('../screens/OrderScreen'), 'OrderScreen');
const Claim = lazyScreen(() => import('../screens/ClaimScreen'), 'ClaimScreen');
const Notifications = lazyScreen(() => import('../screens/NotificationsScreen'), 'NotificationsScreen');
const SavedPairs = lazyScreen(() => import('../screens/SavedPairsScreen'), 'SavedPairsScreen');
const SizeAlerts = lazyScreen(() => import('../screens/SizeAlertsScreen'), 'SizeAlertsScreen');
const MyListings = lazyScreen(() => import('../screens/MyListingsScreen'), 'MyListingsScreen');
const PayoutDetails = lazyScreen(() => import('../screens/PayoutDetailsScreen'), 'PayoutDetailsScreen');
const Addresses = lazyScreen(() => import('../screens/AddressesScreen'), 'AddressesScreen');

// If its code cannot be fetched the app still works, without live banners.
const LiveUpdates = lazy(() =>
  import('../screens/live/LiveUpdates').then(
    (module): { default: () => ReactElement | null } => ({ default: module.LiveUpdates }),
    () => ({ default: () => null })
  )
);

const stackHeader = ({ options, navigation, back }: NativeStackHeaderProps): ReactElement => (
  <Header title={options.title ?? ''} onBack={back && navigation.goBack} right={options.headerRight?.({ canGoBack: !!back })} />
);

export function Marketplace(): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const incoming = useIncomingLinks();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...colors, background: colors.page, border: colors.line, notification: colors.accent },
    }),
    [dark, colors]
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={{ ...links, ...incoming }}
      fallback={<Loading />}
      documentTitle={{ formatter: options => (options?.title ? t('pageTitle', { title: options.title }) : t('appName')) }}
    >
      <Stack.Navigator
        screenOptions={({ route }) =>
          route.name === 'Tabs' ? { headerShown: false } : { title: t(`screens.${route.name}`), header: stackHeader }
        }
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Listing" component={Listing} />
        <Stack.Screen name="EditListing" component={EditListing} />
        <Stack.Screen name="Relist" component={Relist} />
        <Stack.Screen name="Negotiation" component={Negotiation} />
        <Stack.Screen name="Checkout" component={Checkout} />
        <Stack.Screen name="Orders" component={Orders} />
        <Stack.Screen name="Order" component={Order} />
        <Stack.Screen name="Claim" component={Claim} />
        <Stack.Screen name="Notifications" component={Notifications} />
        <Stack.Screen name="SavedPairs" component={SavedPairs} />
        <Stack.Screen name="SizeAlerts" component={SizeAlerts} />
        <Stack.Screen name="MyListings" component={MyListings} />
        <Stack.Screen name="PayoutDetails" component={PayoutDetails} />
        <Stack.Screen name="Addresses" component={Addresses} />
      </Stack.Navigator>
      <Suspense>
        <LiveUpdates />
      </Suspense>
    </NavigationContainer>
  );
}
