import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import { lazy, Suspense, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Loading } from '../components/Loading';
import { useTheme } from '../contexts/theme';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { laterScreen, loadLater } from './lazyScreen';
import { CoveredScreens } from './CoveredScreens';
import { links } from './links';
import type { StackRoutes } from './routes';
import { stackLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const Listing = laterScreen('ListingScreen');
const EditListing = laterScreen('EditListingScreen');
const Relist = laterScreen('RelistScreen');
const Negotiation = laterScreen('NegotiationScreen');
const Checkout = laterScreen('CheckoutScreen');
const Orders = laterScreen('OrdersScreen');
const Order = laterScreen('OrderScreen');
const Claim = laterScreen('ClaimScreen');
const Notifications = laterScreen('NotificationsScreen');
const SavedPairs = laterScreen('SavedPairsScreen');
const SizeAlerts = laterScreen('SizeAlertsScreen');
const MyListings = laterScreen('MyListingsScreen');
const PayoutDetails = laterScreen('PayoutDetailsScreen');
const Addresses = laterScreen('AddressesScreen');

// If its code cannot be fetched the app still works, without live banners.
const LiveUpdates = lazy(() =>
  loadLater().then(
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
      <CoveredScreens />
      <Stack.Navigator
        screenLayout={stackLayout}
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
